import type { Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { findById } from '@/stores/copy/lookups';
import { PersonRow } from '@/components/directory/PersonRow';
import { Picker, type PickerProps } from './Picker';

export function PersonPicker(props: PickerProps<Person>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const families = useCopy((copy) => copy.families);
  const find = (text: string) => {
    const { byName, byFamily, byGroup } = index.search(text);
    const matches = byName.concat(byFamily, byGroup);
    return matches.length > 0 ? matches : index.closeMatches(text);
  };
  return (
    <Picker
      {...props}
      label={t('directory.searchPeople')}
      find={find}
      renderRow={(person, onPress) => (
        <PersonRow
          person={person}
          detail={[findById(families, person.familyId)?.name, person.email]
            .filter(Boolean)
            .join(' · ')}
          onPress={onPress}
        />
      )}
    />
  );
}
