import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function InboxScreen(): ReactElement {
  return <Page title="Inbox">{null}</Page>;
}
