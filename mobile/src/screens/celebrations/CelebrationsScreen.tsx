import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function CelebrationsScreen(): ReactElement {
  return (
    <Page title="Celebrations" isTab>
      {null}
    </Page>
  );
}
