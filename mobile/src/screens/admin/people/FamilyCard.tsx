import {
  familyDetails,
  fullName,
  type Family,
  type FamilyEdit,
  type Person,
} from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createFamily, editFamily, joinFamily, leaveFamily } from '@/api/editors';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FamilyRow } from '@/components/directory/FamilyRow';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { FamilyPicker } from '@/components/directory/pickers/FamilyPicker';
import { Column, Row } from '@/components/ui/Stack';
import { useCopy } from '@/hooks/useCopy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { findById } from '@/stores/copy/lookups';
import { ListCard } from '../editing/ListCard';
import { PickButton } from '../editing/PickButton';
import { RemoveButton } from '../editing/RemoveButton';
import { useCreateOnce } from '../editing/useCreateOnce';

function NewFamilyDialog({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const creation = useCreateOnce<FamilyEdit>();
  const form = useSchemaForm({
    schema: familyDetails,
    defaults: { name: person.lastName },
    async onSubmit(details) {
      await creation.send(details, {
        create: (key) => createFamily({ ...details, personId: person.id }, key),
        amend: (changes, { id }) => editFamily(id, changes),
      });
      onClose();
    },
  });
  return (
    <Dialog title={t('editors.family.new')} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label={t('editors.family.name')}
        autoFocus
        {...keypads.name}
      />
      <FormSubmit form={form} label={t('editors.family.add')} />
    </Dialog>
  );
}

export function FamilyCard({
  person,
  onOpen,
}: {
  person: Person;
  onOpen: (familyId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isNaming, setNaming] = useState(false);
  const family = useCopy(({ families }) => findById(families, person.familyId));
  const name = fullName(person);
  return (
    <ListCard
      title={t('screens.Family')}
      items={family ? [family] : []}
      whenEmpty={t('editors.family.notInOne')}
      renderItem={(family) => (
        <Row key={family.id}>
          <Column grow>
            <FamilyRow family={family} onPress={() => onOpen(family.id)} />
          </Column>
          <RemoveButton
            isIcon
            label={t('editors.family.leave')}
            question={t('editors.family.leaveQuestion', { name, family: family.name })}
            consequence={t('editors.staysInDirectory', { name })}
            remove={() => leaveFamily(family.id, person.id)}
          />
        </Row>
      )}
    >
      <PickButton<Family>
        label={t(family ? 'editors.family.change' : 'editors.family.choose')}
        icon="home"
        picker={FamilyPicker}
        exclude={family ? [family.id] : []}
        onPick={({ id }) => joinFamily(id, person.id)}
      />
      <Button
        kind="secondary"
        icon="plus"
        label={t('editors.family.new')}
        onPress={() => setNaming(true)}
      />
      {isNaming && <NewFamilyDialog person={person} onClose={() => setNaming(false)} />}
    </ListCard>
  );
}
