import { fullName, type Group, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { endMembership, setMembership } from '@/api/editors';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { rowsOfPerson } from '@/stores/lookups';
import { RemoveButton } from './RemoveButton';

interface MembershipRowProps {
  person: Person;
  group: Group;
  /** The name of whichever of the two the page is not about. */
  title: string;
  onOpen: () => void;
}

export function MembershipRow({ person, group, title, onOpen }: MembershipRowProps): ReactElement {
  const { t } = useTranslation();
  const isLeader = useCopy(({ groupMembers }) =>
    rowsOfPerson(groupMembers, person.id).some((row) => row.groupId === group.id && row.isLeader),
  );
  const toggle = useAction(() => setMembership(group.id, person.id, { isLeader: !isLeader }));
  const names = { name: fullName(person), group: group.name };
  return (
    <ListRow
      title={title}
      onPress={onOpen}
      end={
        <>
          <Chip
            role="checkbox"
            label={t('editors.membership.leader')}
            icon={isLeader ? 'check-square' : 'square'}
            aria-label={t('editors.membership.leaderOf', { title })}
            aria-checked={isLeader}
            aria-busy={toggle.isBusy}
            isChosen={isLeader}
            onPress={toggle.run}
          />
          <RemoveButton
            isIcon
            label={t('editors.removeNamed', { name: title })}
            question={t('editors.membership.removeQuestion', names)}
            consequence={t('editors.staysInDirectory', names)}
            remove={() => endMembership(group.id, person.id)}
          />
        </>
      }
    />
  );
}
