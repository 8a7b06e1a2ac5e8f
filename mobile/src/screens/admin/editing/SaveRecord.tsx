import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { FormSubmit } from '@/components/form/FormFields';
import type { RecordForm } from './useRecordForm';

interface SaveRecordProps<Values extends object, Parsed> {
  form: RecordForm<Values, Parsed>;
  label: string;
  /** A field's label and its value, as they are read. */
  describe: (field: keyof Values, value: string) => [string, string | null];
}

/** The form's button, under what another admin wrote if their save came first. */
export function SaveRecord<Values extends object, Parsed>({
  form,
  label,
  describe,
}: SaveRecordProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const { conflict } = form;
  const theirs = Object.entries(conflict ?? {}).map(([field, value]) => {
    const [name, text] = describe(field as keyof Values, String(value));
    return `• ${name}: ${text || t('editors.emptied')}`;
  });
  return (
    <>
      {conflict && (
        <Banner
          mood="danger"
          message={[t('editors.conflict'), ...theirs, t('editors.conflictNext')].join('\n')}
        />
      )}
      <FormSubmit form={form} label={conflict ? t('editors.saveAgain') : label} />
    </>
  );
}
