import { fullName, type Group, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { endMembership, setMembership } from '@/api/editors';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { rowsOfPerson } from '@/stores/copy/lookups';
import { useTextShare } from '../useTextShare';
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
  const share = useTextShare(130);
  return (
    <Row wrap style={styles.row}>
      <Pressable onPress={onOpen} style={[share, styles.name]}>
        <Text look="title">{title}</Text>
      </Pressable>
      <Row>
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
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, name: { justifyContent: 'center' } });
