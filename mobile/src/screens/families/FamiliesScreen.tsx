import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function FamiliesScreen(): ReactElement {
  return <Page title="Families">{null}</Page>;
}
