import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function UsersScreen(): ReactElement {
  return <Page title="Users">{null}</Page>;
}
