import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function ActionLogScreen(): ReactElement {
  return <Page title="ActionLog">{null}</Page>;
}
