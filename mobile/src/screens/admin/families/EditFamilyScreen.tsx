import { familyDetails, type Family } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createFamily, editFamily, removeFamily } from '@/api/editors';
import { Card } from '@/components/ui/Card';
import { FormText, keypads } from '@/components/form/FormFields';
import { Photo } from '@/components/directory/Photo';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { useCopy } from '@/hooks/useCopy';
import type { ScreenProps } from '@/navigation/routes';
import { findById } from '@/stores/copy/lookups';
import { EditorPage, MissingRecord, NEW } from '../editing/EditorPage';
import { PhotoButtons } from '../editing/PhotoButtons';
import { RemoveButton } from '../editing/RemoveButton';
import { SaveRecord } from '../editing/SaveRecord';
import { useRecordForm } from '../editing/useRecordForm';
import { FamilyMembersCard } from './FamilyMembersCard';

function NameCard({
  family,
  onCreated,
}: {
  family: Family | undefined;
  onCreated: (family: Family) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useRecordForm({
    record: family,
    findIn: ({ families }) => findById(families, family?.id),
    schema: familyDetails,
    valuesOf: (family) => ({ name: family?.name ?? '' }),
    create: createFamily,
    onCreated(created) {
      onCreated(created);
      toast(t('editors.family.added'));
    },
    save: (changes, { id, name }) => editFamily(id, { ...changes, was: { name } }),
  });
  const label = t('editors.family.name');
  return (
    <Card title={t('editors.details')}>
      <FormText form={form} name="name" label={label} {...keypads.name} />
      <SaveRecord
        form={form}
        label={t(family ? 'common.save' : 'editors.family.add')}
        describe={(_field, name) => [label, name]}
      />
    </Card>
  );
}

export function EditFamilyScreen({ route, navigation }: ScreenProps<'EditFamily'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const family = useCopy(({ families }) => findById(families, id));
  const toList = () => navigation.popTo('ManageFamilies');
  if (!family && id !== NEW)
    return <MissingRecord title={t('screens.EditFamily')} onLeave={toList} />;

  return (
    <EditorPage
      key={id}
      title={family?.name ?? t('editors.family.new')}
      aside={
        family && (
          <>
            <FamilyMembersCard
              family={family}
              onOpen={(id) => navigation.push('EditPerson', { id })}
            />
            <Row>
              <RemoveButton
                label={t('editors.family.remove')}
                question={t('editors.removeQuestion', { name: family.name })}
                consequence={t('editors.family.removeConsequence')}
                remove={() => removeFamily(id).then(toList)}
              />
            </Row>
          </>
        )
      }
    >
      <NameCard family={family} onCreated={({ id }) => navigation.setParams({ id })} />
      {family && (
        <Card title={t('editors.photo.title')}>
          {family.photoUrl ? (
            <Photo
              label={t('editors.photo.of', { name: family.name })}
              photoUrl={family.photoUrl}
            />
          ) : null}
          <PhotoButtons owner={{ kind: 'families', id: id }} hasPhoto={family.photoUrl !== null} />
        </Card>
      )}
    </EditorPage>
  );
}
