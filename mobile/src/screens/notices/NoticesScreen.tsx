import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function NoticesScreen(): ReactElement {
  return <Page title="Notices">{null}</Page>;
}
