import { fullName, type Person } from '@church-directory/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/directory/Avatar';
import { findByNameOrContact } from '@/components/directory/findByNameOrContact';
import { useListed, type Listed } from '@/components/directory/listed';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/form/Choice';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routes';
import { findById } from '@/stores/copy/lookups';
import { NEW } from '../editing/EditorPage';
import { RecordTable } from '../editing/RecordTable';

const statuses = ['active', 'archived'] as const;

function useMatches(status: Person['status'], text: string): Listed<Person> {
  const index = useSearchIndex(status);
  return useListed(
    text,
    useMemo(() => findByNameOrContact(index, text), [index, text]),
  );
}

export function ManagePeopleScreen({ navigation }: ScreenProps<'ManagePeople'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<Person['status']>('active');
  const families = useCopy((copy) => copy.families);
  const matches = { active: useMatches('active', text), archived: useMatches('archived', text) };
  const otherStatus = status === 'active' ? 'archived' : 'active';
  const open = (id: string) => navigation.navigate('EditPerson', { id });

  return (
    <Page
      title={t('screens.ManagePeople')}
      width="wide"
      holdsList
      actions={<Button icon="plus" label={t('editors.person.add')} onPress={() => open(NEW)} />}
    >
      <SearchBox
        label={t('directory.searchPeople')}
        placeholder={t('directory.searchPeopleHint')}
        value={text}
        onChangeText={setText}
      />
      <Choice
        label={t('editors.person.status')}
        isLabelHidden
        value={status}
        onChange={setStatus}
        options={statuses.map((value) => ({
          value,
          label: t(`editors.person.${value}Count`, { total: matches[value].rows.length }),
        }))}
      />
      {matches[status].rows.length > 0 ? (
        <RecordTable
          items={matches[status]}
          query={`${status} ${text}`}
          pictureOf={(person) => <Avatar person={person} />}
          markOf={({ unlisted }) =>
            unlisted && <Badge icon="lock" label={t('directory.unlisted')} />
          }
          onOpen={({ id }) => open(id)}
          columns={[
            { heading: t('editors.name'), flex: 3, textOf: fullName },
            {
              heading: t('screens.Family'),
              flex: 2,
              textOf: ({ familyId }) => findById(families, familyId)?.name,
            },
            { heading: t('common.field.phone'), flex: 2, textOf: ({ phone }) => phone },
            {
              heading: t('common.field.email'),
              flex: 4,
              textOf: ({ email }) => email,
              isWideOnly: true,
            },
          ]}
        />
      ) : text ? (
        <Placeholder icon="search" title={t('directory.nothingFound')}>
          {matches[otherStatus].rows.length > 0 && (
            <Button
              kind="secondary"
              label={t(`editors.person.${otherStatus}Matches`)}
              onPress={() => setStatus(otherStatus)}
            />
          )}
        </Placeholder>
      ) : (
        <Placeholder
          icon={status === 'active' ? 'user-plus' : 'archive'}
          title={t(`editors.person.${status}None`)}
          message={t(`editors.person.${status}NoneHint`)}
        />
      )}
    </Page>
  );
}
