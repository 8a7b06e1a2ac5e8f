import { groupDetails, groupTypes, type Group, type GroupType } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createGroup, editGroup } from '@/api/editors';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/form/Choice';
import { FormText } from '@/components/form/FormFields';
import { toast } from '@/components/ui/Toasts';
import { findById } from '@/stores/copy/lookups';
import { confirmGroupName } from '../editing/duplicates';
import { SaveRecord } from '../editing/SaveRecord';
import { useRecordForm } from '../editing/useRecordForm';

function valuesOf(group: Group | undefined): Omit<Group, 'id'> {
  const { name = '', type = 'small_group', description = '' } = group ?? {};
  return { name, type, description };
}

export function GroupDetailsCard({
  group,
  onCreated,
}: {
  group: Group | undefined;
  onCreated: (group: Group) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    record: group,
    findIn: ({ groups }) => findById(groups, group?.id),
    schema: groupDetails,
    valuesOf,
    confirm: async (_details, { name }) => !name || confirmGroupName(name, group?.id),
    create: createGroup,
    onCreated(created) {
      onCreated(created);
      toast(t('editors.group.added'));
    },
    save: (changes, base) => editGroup(base.id, { ...changes, was: valuesOf(base) }),
  });
  const type = useController({ control: form.fields.control, name: 'type' }).field;
  const typeName = (value: GroupType) => t(`common.groupType.${value}`);
  return (
    <Card title={t('editors.details')}>
      <FormText form={form} name="name" label={t('editors.group.name')} />
      <Choice
        label={t('editors.group.type')}
        options={groupTypes.map((value) => ({ value, label: typeName(value) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <FormText
        form={form}
        name="description"
        label={t('editors.group.description')}
        hint={t('editors.group.descriptionHint')}
        multiline
      />
      <SaveRecord
        form={form}
        label={t(group ? 'common.save' : 'editors.group.add')}
        describe={(field, value) => [
          t(`editors.group.${field}`),
          field === 'type' ? typeName(value as GroupType) : value,
        ]}
      />
    </Card>
  );
}
