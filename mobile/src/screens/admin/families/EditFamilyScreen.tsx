import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function EditFamilyScreen(): ReactElement {
  return <Page title="EditFamily">{null}</Page>;
}
