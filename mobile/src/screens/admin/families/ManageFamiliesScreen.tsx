import { findFamilies } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListed } from '@/components/directory/listed';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routes';
import { firstNamesOfFamily } from '@/stores/copy/rosters';
import { NEW } from '../editing/EditorPage';
import { RecordTable } from '../editing/RecordTable';

export function ManageFamiliesScreen({ navigation }: ScreenProps<'ManageFamilies'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const people = useCopy((copy) => copy.people);
  const families = useListed(text, findFamilies(useSearchIndex(), text));
  const open = (id: string) => navigation.navigate('EditFamily', { id });
  return (
    <Page
      title={t('screens.ManageFamilies')}
      width="wide"
      holdsList
      actions={<Button icon="plus" label={t('editors.family.add')} onPress={() => open(NEW)} />}
    >
      <SearchBox label={t('directory.searchFamilies')} value={text} onChangeText={setText} />
      {families.rows.length > 0 ? (
        <RecordTable
          items={families}
          query={text}
          pictureOf={() => <IconDisc icon="home" />}
          onOpen={({ id }) => open(id)}
          columns={[
            { heading: t('editors.name'), flex: 1, textOf: ({ name }) => name },
            {
              heading: t('editors.members'),
              flex: 2,
              textOf: ({ id }) => firstNamesOfFamily(people, id) || t('editors.noMembers'),
            },
          ]}
        />
      ) : text ? (
        <Placeholder icon="search" title={t('directory.nothingFound')} />
      ) : (
        <Placeholder
          icon="home"
          title={t('editors.family.none')}
          message={t('editors.family.noneHint')}
        />
      )}
    </Page>
  );
}
