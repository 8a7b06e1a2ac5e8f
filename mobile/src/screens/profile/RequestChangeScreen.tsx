import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function RequestChangeScreen(): ReactElement {
  return <Page title="RequestChange">{null}</Page>;
}
