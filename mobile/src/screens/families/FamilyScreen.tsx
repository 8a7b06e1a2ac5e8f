import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function FamilyScreen(): ReactElement {
  return <Page title="Family">{null}</Page>;
}
