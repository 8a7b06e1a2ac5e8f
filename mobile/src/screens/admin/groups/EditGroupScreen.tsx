import type { ReactElement } from 'react';
import { Page } from '@/components/Page';

export function EditGroupScreen(): ReactElement {
  return <Page title="EditGroup">{null}</Page>;
}
