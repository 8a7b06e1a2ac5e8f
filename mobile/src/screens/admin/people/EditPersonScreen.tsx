import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function EditPersonScreen(): ReactElement {
  return <Page title="EditPerson">{null}</Page>;
}
