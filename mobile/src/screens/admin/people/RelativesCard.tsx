import { fullName, relationKinds, type Person, type RelationKind } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeRelation, setRelation } from '@/api/editors';
import { Avatar } from '@/components/directory/Avatar';
import { IconButton } from '@/components/ui/Button';
import { Choice } from '@/components/form/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { PersonPicker } from '@/components/directory/pickers/PersonPicker';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCopy } from '@/hooks/useCopy';
import { findById, rowsOfPerson } from '@/stores/copy/lookups';
import { confirmSpouses } from '../editing/duplicates';
import { ListCard } from '../editing/ListCard';
import { PickButton } from '../editing/PickButton';
import { RemoveButton } from '../editing/RemoveButton';

export function RelativesCard({
  person,
  onOpen,
}: {
  person: Person;
  onOpen: (personId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const people = useCopy((copy) => copy.people);
  const relations = useCopy((copy) => rowsOfPerson(copy.relations, person.id));
  const [chosen, setChosen] = useState<Person | null>(null);
  const relate = useAction(async (relative: Person, kind: RelationKind) => {
    setChosen(null);
    if (kind === 'spouse' && !(await confirmSpouses(person, relative))) return;
    await setRelation({ personId: person.id, relatedPersonId: relative.id, kind });
  });
  const name = fullName(person);
  const relatives = relationKinds.flatMap((kind) =>
    relations.flatMap((relation) => {
      const relative = relation.kind === kind && findById(people, relation.relatedPersonId);
      return relative ? [{ relation, relative }] : [];
    }),
  );

  return (
    <ListCard
      title={t('editors.relatives.title')}
      items={relatives}
      whenEmpty={t('editors.relatives.none')}
      renderItem={({ relation, relative }) => {
        const names = { name, relative: fullName(relative) };
        const kind = t(`common.relation.${relation.kind}`);
        return (
          <ListRow
            key={relative.id}
            title={names.relative}
            detail={
              relative.status === 'archived' ? `${kind} · ${t('editors.person.archived')}` : kind
            }
            start={<Avatar person={relative} />}
            onPress={() => onOpen(relative.id)}
            end={
              <>
                <IconButton
                  icon="edit-2"
                  label={t('editors.relatives.change', names)}
                  onPress={() => setChosen(relative)}
                />
                <RemoveButton
                  isIcon
                  label={t('editors.removeNamed', { name: names.relative })}
                  question={t('editors.relatives.removeQuestion')}
                  consequence={t('editors.relatives.removeConsequence', names)}
                  remove={() => removeRelation(relation)}
                />
              </>
            }
          />
        );
      }}
    >
      <PickButton<Person>
        label={t('editors.relatives.add')}
        picker={PersonPicker}
        exclude={[person.id, ...relations.map(({ relatedPersonId }) => relatedPersonId)]}
        onPick={setChosen}
      />
      {chosen && (
        <Dialog title={t('editors.relatives.how')} onClose={() => setChosen(null)}>
          <Choice
            label={t('editors.relatives.kind', { name, relative: fullName(chosen) })}
            options={relationKinds.map((value) => ({
              value,
              label: t(`common.relation.${value}`),
            }))}
            value={relations.find(({ relatedPersonId }) => relatedPersonId === chosen.id)?.kind}
            onChange={(kind) => relate.run(chosen, kind)}
          />
          <Text tone="quiet">{t('editors.relatives.bothWays')}</Text>
        </Dialog>
      )}
    </ListCard>
  );
}
