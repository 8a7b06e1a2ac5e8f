import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function ManageGroupsScreen(): ReactElement {
  return <Page title="ManageGroups">{null}</Page>;
}
