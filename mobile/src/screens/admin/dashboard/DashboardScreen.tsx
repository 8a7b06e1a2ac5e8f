import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function DashboardScreen(): ReactElement {
  return <Page title="Dashboard">{null}</Page>;
}
