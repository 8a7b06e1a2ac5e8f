import { fullName, type Family, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFamily, leaveFamily } from '@/api/editors';
import { Avatar } from '@/components/directory/Avatar';
import { askFirst } from '@/components/ui/Confirmations';
import { ListRow } from '@/components/ui/ListRow';
import { PersonPicker } from '@/components/directory/pickers/PersonPicker';
import { useCopy } from '@/hooks/useCopy';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { findById } from '@/stores/copy/lookups';
import { ListCard } from '../editing/ListCard';
import { PickButton } from '../editing/PickButton';
import { RemoveButton } from '../editing/RemoveButton';

export function FamilyMembersCard({
  family,
  onOpen,
}: {
  family: Family;
  onOpen: (personId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const families = useCopy((copy) => copy.families);
  const members = [useSearchIndex('active'), useSearchIndex('archived')].flatMap(
    (index) => index.search('', { familyId: family.id }).byName,
  );

  async function add(person: Person): Promise<void> {
    const former = findById(families, person.familyId);
    const name = fullName(person);
    const mayJoin =
      !former ||
      (await askFirst({
        title: t('editors.family.moveQuestion', { name }),
        message: t('editors.family.moveConsequence', { name, family: former.name }),
        action: t('editors.family.move'),
        isHarmless: true,
      }));
    if (mayJoin) await joinFamily(family.id, person.id);
  }

  return (
    <ListCard
      title={t('editors.members')}
      items={members}
      whenEmpty={t('editors.noMembers')}
      renderItem={(person) => {
        const name = fullName(person);
        return (
          <ListRow
            key={person.id}
            title={name}
            detail={person.status === 'archived' ? t('editors.person.archived') : undefined}
            start={<Avatar person={person} />}
            onPress={() => onOpen(person.id)}
            end={
              <RemoveButton
                isIcon
                label={t('editors.removeNamed', { name })}
                question={t('editors.family.leaveQuestion', { name, family: family.name })}
                consequence={t('editors.staysInDirectory', { name })}
                remove={() => leaveFamily(family.id, person.id)}
              />
            }
          />
        );
      }}
    >
      <PickButton
        label={t('editors.addMember')}
        picker={PersonPicker}
        exclude={members.map(({ id }) => id)}
        onPick={add}
      />
    </ListCard>
  );
}
