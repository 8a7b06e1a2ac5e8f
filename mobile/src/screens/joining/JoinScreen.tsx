import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function JoinScreen(): ReactElement {
  return (
    <Page title="Join" isTab>
      {null}
    </Page>
  );
}
