import { findGroups, fullName, type Group } from '@church-directory/core';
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
import { rowsOfGroup } from '@/stores/copy/lookups';
import { findActivePerson, sizeOfGroup } from '@/stores/copy/rosters';
import { NEW } from '../editing/EditorPage';
import { RecordTable } from '../editing/RecordTable';

export function ManageGroupsScreen({ navigation }: ScreenProps<'ManageGroups'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const copy = useCopy((whole) => whole);
  const groups = useListed(text, findGroups(useSearchIndex(), text));
  const open = (id: string) => navigation.navigate('EditGroup', { id });
  const leadersOf = ({ id }: Group) =>
    rowsOfGroup(copy.groupMembers, id)
      .flatMap(
        ({ isLeader, personId }) => (isLeader && findActivePerson(copy.people, personId)) || [],
      )
      .map(fullName)
      .join(', ');
  return (
    <Page
      title={t('screens.ManageGroups')}
      width="wide"
      holdsList
      actions={<Button icon="plus" label={t('editors.group.add')} onPress={() => open(NEW)} />}
    >
      <SearchBox label={t('directory.searchGroups')} value={text} onChangeText={setText} />
      {groups.rows.length > 0 ? (
        <RecordTable
          items={groups}
          query={text}
          pictureOf={() => <IconDisc icon="users" />}
          onOpen={({ id }) => open(id)}
          columns={[
            { heading: t('editors.name'), flex: 3, textOf: ({ name }) => name },
            {
              heading: t('editors.group.type'),
              flex: 2,
              textOf: ({ type }) => t(`common.groupType.${type}`),
            },
            {
              heading: t('editors.members'),
              flex: 2,
              textOf: ({ id }) => t('directory.people', { count: sizeOfGroup(copy, id) }),
            },
            { heading: t('editors.group.leaders'), flex: 3, textOf: leadersOf, isWideOnly: true },
          ]}
        />
      ) : text ? (
        <Placeholder icon="search" title={t('directory.nothingFound')} />
      ) : (
        <Placeholder
          icon="users"
          title={t('editors.group.none')}
          message={t('editors.group.noneHint')}
        />
      )}
    </Page>
  );
}
