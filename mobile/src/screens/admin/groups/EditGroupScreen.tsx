import { fullName, type Group } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeGroup } from '@/api/editors';
import { Row } from '@/components/ui/Stack';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routes';
import { findById, rowsOfGroup } from '@/stores/copy/lookups';
import { EditorPage, MissingRecord, NEW } from '../editing/EditorPage';
import { ListCard } from '../editing/ListCard';
import { MembershipRow } from '../editing/MembershipRow';
import { RemoveButton } from '../editing/RemoveButton';
import { AddMembersButton } from './AddMembersButton';
import { GroupDetailsCard } from './GroupDetailsCard';

function RosterCard({
  group,
  onOpen,
}: {
  group: Group;
  onOpen: (personId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const memberships = useCopy(({ groupMembers }) => rowsOfGroup(groupMembers, group.id));
  // Leaders come first as of opening, so that a row does not jump away from the finger that ticks it.
  const [leaderIds] = useState(
    () => new Set(memberships.filter(({ isLeader }) => isLeader).map(({ personId }) => personId)),
  );
  const { byName } = useSearchIndex().search('', { groupId: group.id });
  const members = [true, false].flatMap((leads) =>
    byName.filter(({ id }) => leaderIds.has(id) === leads),
  );
  return (
    <ListCard
      title={t('editors.members')}
      items={members}
      whenEmpty={t('editors.noMembers')}
      renderItem={(person) => (
        <MembershipRow
          key={person.id}
          person={person}
          group={group}
          title={fullName(person)}
          onOpen={() => onOpen(person.id)}
        />
      )}
    >
      <AddMembersButton groupId={group.id} memberIds={members.map(({ id }) => id)} />
    </ListCard>
  );
}

export function EditGroupScreen({ route, navigation }: ScreenProps<'EditGroup'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const group = useCopy(({ groups }) => findById(groups, id));
  const toList = () => navigation.popTo('ManageGroups');
  if (!group && id !== NEW)
    return <MissingRecord title={t('screens.EditGroup')} onLeave={toList} />;

  return (
    <EditorPage
      key={id}
      title={group?.name ?? t('editors.group.new')}
      aside={
        group && (
          <>
            <RosterCard group={group} onOpen={(id) => navigation.push('EditPerson', { id })} />
            <Row>
              <RemoveButton
                label={t('editors.group.remove')}
                question={t('editors.removeQuestion', { name: group.name })}
                consequence={t('editors.group.removeConsequence')}
                remove={() => removeGroup(id).then(toList)}
              />
            </Row>
          </>
        )
      }
    >
      <GroupDetailsCard group={group} onCreated={({ id }) => navigation.setParams({ id })} />
    </EditorPage>
  );
}
