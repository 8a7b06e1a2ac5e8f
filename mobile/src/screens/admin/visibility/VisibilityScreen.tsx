import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function VisibilityScreen(): ReactElement {
  return <Page title="Visibility">{null}</Page>;
}
