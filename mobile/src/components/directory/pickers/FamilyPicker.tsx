import { findFamilies, type Family } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { FamilyRow } from '@/components/directory/FamilyRow';
import { Picker, type PickerProps } from './Picker';

export function FamilyPicker(props: PickerProps<Family>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  return (
    <Picker
      {...props}
      label={t('directory.searchFamilies')}
      find={(text) => findFamilies(index, text)}
      renderRow={(family, onPress) => <FamilyRow family={family} onPress={onPress} />}
    />
  );
}
