import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function DirectoryScreen(): ReactElement {
  return (
    <Page title="Directory" isTab>
      {null}
    </Page>
  );
}
