import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function GroupsScreen(): ReactElement {
  return (
    <Page title="Groups" isTab>
      {null}
    </Page>
  );
}
