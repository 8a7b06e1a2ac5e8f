import { rejection } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { FormSubmit, FormText } from '@/components/form/FormFields';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { reject } from './decide';

export function RejectDialog({
  id,
  name,
  onClose,
}: {
  id: string;
  name: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: rejection,
    defaults: { reason: '' },
    onSubmit: ({ reason }) => reject(id, reason).then(onClose),
  });
  return (
    <Dialog title={t('inbox.rejectTitle')} onClose={onClose}>
      <FormText
        form={form}
        name="reason"
        label={t('inbox.reason')}
        hint={t('inbox.reasonHint', { name })}
        multiline
        autoFocus
      />
      <FormSubmit form={form} label={t('inbox.reject')} />
    </Dialog>
  );
}
