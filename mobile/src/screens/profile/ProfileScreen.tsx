import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function ProfileScreen(): ReactElement {
  return (
    <Page title="Profile" isTab>
      {null}
    </Page>
  );
}
