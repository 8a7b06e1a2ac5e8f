import { findPeople, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { findById } from '@/stores/copy/lookups';
import { joinFound } from '@/components/directory/listed';
import { PersonRow } from '@/components/directory/PersonRow';
import { Picker, type PickerProps } from './Picker';

export function PersonPicker({
  includesArchived,
  ...props
}: PickerProps<Person> & { includesArchived?: boolean }): ReactElement {
  const { t } = useTranslation();
  const active = useSearchIndex();
  const archived = useSearchIndex('archived');
  const indexes = includesArchived ? [active, archived] : [active];
  const families = useCopy((copy) => copy.families);
  return (
    <Picker
      {...props}
      label={t('directory.searchPeople')}
      find={(text) => joinFound(indexes.map((index) => findPeople(index, text)))}
      renderRow={(person, onPress) => (
        <PersonRow
          person={person}
          detail={[
            person.status === 'archived' && t('directory.archived'),
            person.otherNames,
            findById(families, person.familyId)?.name,
            person.email,
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={onPress}
        />
      )}
    />
  );
}
