import type { Person } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { HistoryButton } from '@/components/directory/HistoryButton';
import { PersonRow } from '@/components/directory/PersonRow';
import { useCopy } from '@/hooks/useCopy';
import { formatDate } from '@/i18n/dates';
import { findById, rowsOfPerson } from '@/stores/copy/lookups';
import { noteOpened } from '@/stores/copy/recents';
import { familyTitle } from '../families/familyLabel';
import { householdOf, relativesOf } from '../families/kinship';
import { ContactCard } from './ContactCard';
import { IconFact } from './IconFact';
import { isPrivate } from './PrivateMark';

interface PersonDetailsProps {
  person: Person;
  onOpenPerson: (id: string) => void;
}

function Kin({ person, onOpenPerson }: PersonDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copy = useCopy((whole) => whole);
  const family = findById(copy.families, person.familyId);
  const relatives = relativesOf(copy, person.id);
  const household = family ? householdOf(copy, family.id) : [];
  const elsewhere = relatives.filter((relative) => !household.includes(relative.person));

  const rowOf = (other: Person) => {
    const kind = relatives.find((relative) => relative.person === other)?.kind;
    return (
      <PersonRow
        key={other.id}
        person={other}
        detail={[kind && t(`common.relation.${kind}`), other.unlisted && t('person.unlisted')]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => onOpenPerson(other.id)}
      />
    );
  };
  return (
    <>
      {family && (
        <Card title={t('screens.Family')}>
          <ListRow
            title={familyTitle(family, t)}
            start={<IconDisc icon="home" />}
            onPress={() => navigation.navigate('Family', { id: family.id })}
          />
          {household.filter(({ id }) => id !== person.id).map(rowOf)}
        </Card>
      )}
      {elsewhere.length > 0 && (
        <Card title={t('directory.relatives')}>
          {elsewhere.map((relative) => rowOf(relative.person))}
        </Card>
      )}
    </>
  );
}

function Groups({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useCopy((copy) => copy.groups);
  const seats = useCopy(({ groupMembers }) => rowsOfPerson(groupMembers, person.id))
    .flatMap(({ groupId, isLeader }) => {
      const group = findById(groups, groupId);
      return group ? [{ ...group, isLeader }] : [];
    })
    .sort((left, right) => left.name.localeCompare(right.name));
  return seats.length === 0 ? null : (
    <Card title={t('screens.Groups')}>
      {seats.map(({ id, name, type, isLeader }) => (
        <ListRow
          key={id}
          title={name}
          detail={t(`common.groupType.${type}`) + (isLeader ? ` · ${t('directory.leader')}` : '')}
          start={<IconDisc icon="users" />}
          onPress={() => navigation.navigate('Group', { id })}
        />
      ))}
    </Card>
  );
}

function Milestones({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const recorded = useCopy(({ milestones }) => rowsOfPerson(milestones, person.id));
  const derived = (['baptismDate', 'joinDate'] as const).flatMap((id) => {
    const date = person[id];
    const label = t(`directory.milestone.${id}`);
    return date ? [{ id, date, label, isPrivate: isPrivate(person, id) }] : [];
  });
  const all = [...derived, ...recorded].sort((left, right) => left.date.localeCompare(right.date));
  return all.length === 0 ? null : (
    <Card title={t('directory.milestones')}>
      {all.map((milestone) => (
        <IconFact
          key={milestone.id}
          icon="flag"
          label={milestone.label}
          value={formatDate(milestone.date)}
          isPrivate={'isPrivate' in milestone && milestone.isPrivate}
        />
      ))}
    </Card>
  );
}

/** All that the viewer may see of a person, on their own screen or beside the Directory. */
export function PersonDetails({ person, onOpenPerson }: PersonDetailsProps): ReactElement {
  useEffect(() => noteOpened(person.id), [person.id]);
  return (
    <>
      <ContactCard person={person} />
      <Kin person={person} onOpenPerson={onOpenPerson} />
      <Groups person={person} />
      <Milestones person={person} />
      <HistoryButton personId={person.id} />
    </>
  );
}
