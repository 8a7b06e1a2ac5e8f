import type { Group, Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setMembership } from '@/api/editors';
import { GroupPicker } from '@/components/directory/pickers/GroupPicker';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { rowsOfPerson } from '@/stores/copy/lookups';
import { ListCard } from '../editing/ListCard';
import { MembershipRow } from '../editing/MembershipRow';
import { PickButton } from '../editing/PickButton';

export function GroupsCard({
  person,
  onOpen,
}: {
  person: Person;
  onOpen: (groupId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const memberships = useCopy(({ groupMembers }) => rowsOfPerson(groupMembers, person.id));
  const groupIds = memberships.map(({ groupId }) => groupId);
  const groups = useSearchIndex()
    .searchGroups('')
    .filter(({ id }) => groupIds.includes(id));
  return (
    <ListCard
      title={t('screens.Groups')}
      items={groups}
      whenEmpty={t('editors.membership.noGroups')}
      renderItem={(group) => (
        <MembershipRow
          key={group.id}
          person={person}
          group={group}
          title={group.name}
          onOpen={() => onOpen(group.id)}
        />
      )}
    >
      <PickButton<Group>
        label={t('editors.membership.addToGroup')}
        picker={GroupPicker}
        exclude={groupIds}
        onPick={({ id }) => setMembership(id, person.id)}
      />
    </ListCard>
  );
}
