import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function GroupScreen(): ReactElement {
  return <Page title="Group">{null}</Page>;
}
