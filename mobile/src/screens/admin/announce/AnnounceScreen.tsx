import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function AnnounceScreen(): ReactElement {
  return <Page title="Announce">{null}</Page>;
}
