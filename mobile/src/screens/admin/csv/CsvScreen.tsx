import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function CsvScreen(): ReactElement {
  return <Page title="Csv">{null}</Page>;
}
