import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function ManagePeopleScreen(): ReactElement {
  return <Page title="ManagePeople">{null}</Page>;
}
