import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function PersonScreen(): ReactElement {
  return <Page title="Person">{null}</Page>;
}
