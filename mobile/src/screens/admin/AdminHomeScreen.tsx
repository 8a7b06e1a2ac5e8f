import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function AdminHomeScreen(): ReactElement {
  return <Page title="AdminHome">{null}</Page>;
}
