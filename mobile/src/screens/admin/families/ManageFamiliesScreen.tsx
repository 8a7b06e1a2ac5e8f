import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function ManageFamiliesScreen(): ReactElement {
  return <Page title="ManageFamilies">{null}</Page>;
}
