import { futureDateProblems, personDetails, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPerson, editPerson } from '@/api/editors';
import { Card } from '@/components/ui/Card';
import { PersonFields, personFormValues } from '@/components/form/PersonFields';
import { toast } from '@/components/ui/Toasts';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useCopy';
import { formatDetail } from '@/i18n/personDetail';
import { findById } from '@/stores/copy/lookups';
import { confirmNamesake } from '../editing/duplicates';
import { SaveRecord } from '../editing/SaveRecord';
import { useHousemateQuestion } from '../editing/useHousemateQuestion';
import { useRecordForm } from '../editing/useRecordForm';
import { FormerNameOffer } from './FormerNameOffer';

export function DetailsCard({
  person,
  onCreated,
}: {
  person: Person | undefined;
  onCreated: (person: Person) => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { askWhoMoves, housematesDialog } = useHousemateQuestion();
  const form = useRecordForm({
    record: person,
    findIn: ({ people }) => findById(people, person?.id),
    schema: personDetails,
    valuesOf: personFormValues,
    moreProblems: (details) => futureDateProblems(details, today),
    confirm: async (details, { firstName, lastName }) =>
      !(firstName ?? lastName) || confirmNamesake(details, person?.id),
    create: createPerson,
    onCreated(created) {
      onCreated(created);
      toast(t('editors.person.added'));
    },
    async save(changes, base) {
      const moving = await askWhoMoves(base, changes.address);
      return moving && editPerson(base.id, { ...changes, ...moving, version: base.version });
    },
  });
  return (
    <Card title={t('editors.details')}>
      {!person && <Text tone="quiet">{t('editors.person.newHint')}</Text>}
      <PersonFields
        form={form}
        privateFields={person?.privateFields}
        below={{ lastName: person && <FormerNameOffer person={person} form={form} /> }}
      />
      <SaveRecord
        form={form}
        label={t(person ? 'common.save' : 'editors.person.add')}
        describe={(field, value) => [t(`common.field.${field}`), formatDetail(field, value)]}
      />
      {housematesDialog}
    </Card>
  );
}
