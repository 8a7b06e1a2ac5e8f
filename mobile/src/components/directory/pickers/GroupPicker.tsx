import { findGroups, type Group } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { GroupRow } from '@/components/directory/GroupRow';
import { Picker, type PickerProps } from './Picker';

export function GroupPicker(props: PickerProps<Group>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  return (
    <Picker
      {...props}
      label={t('directory.searchGroups')}
      find={(text) => findGroups(index, text)}
      renderRow={(group, onPress) => <GroupRow group={group} onPress={onPress} />}
    />
  );
}
