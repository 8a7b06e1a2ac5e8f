import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function ChurchScreen(): ReactElement {
  return <Page title="Church">{null}</Page>;
}
