import { findFamilies } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyRow } from '@/components/directory/FamilyRow';
import { mapFound } from '@/components/directory/listed';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { RowCard } from '@/components/ui/RowCard';
import { SearchableList } from '@/components/directory/SearchableList';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routes';
import { peopleOfFamily } from '@/stores/copy/rosters';

export function FamiliesScreen({ navigation }: ScreenProps<'Families'>): ReactElement {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const people = useCopy((copy) => copy.people);
  const open = ({ id }: { id: string }) => navigation.navigate('Family', { id });
  return (
    <Page title={t('screens.Families')} holdsList>
      <SearchableList
        label={t('directory.searchFamilies')}
        find={(text) =>
          mapFound(findFamilies(index, text), (families) =>
            families.filter(({ id }) => peopleOfFamily(people, id).length > 0),
          )
        }
        renderRow={(family) => (
          <RowCard>
            <FamilyRow family={family} onPress={() => open(family)} />
          </RowCard>
        )}
        onOnlyRow={open}
        whenEmpty={
          <Placeholder
            icon="home"
            title={t('directory.noFamilies')}
            message={t('directory.emptyHint')}
          />
        }
      />
    </Page>
  );
}
