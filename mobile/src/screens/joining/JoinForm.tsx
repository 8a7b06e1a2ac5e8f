import { newApplication, type Application } from '@church-directory/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { Banner } from '@/components/ui/Banner';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { Text } from '@/components/ui/Text';
import type { Queued } from '@/hooks/useQueued';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { submitWrite } from '@/stores/queue/queue';

interface JoinFormProps {
  /** One that was made offline and then refused. */
  refused: Queued<'application'> | undefined;
  /** One that an admin rejected. */
  earlier: Application | null | undefined;
  /** From the church's join link. */
  linkedCode: string | undefined;
}

const WRONG_CODE = 'unknown_join_code';

/** A refusal of the code goes beside its field, which the form then brings into view. */
function refuseAtField(error: unknown): never {
  if (!(error instanceof ApiError && error.code === WRONG_CODE)) throw error;
  const { status, code, message } = error;
  throw new ApiError(status, { code, message, fields: { joinCode: message } });
}

export function JoinForm({ refused, earlier, linkedCode }: JoinFormProps): ReactElement {
  const { t } = useTranslation();
  const draft = refused?.write ?? earlier;
  const form = useSchemaForm({
    schema: newApplication,
    defaults: {
      joinCode: refused?.write.joinCode ?? '',
      name: draft?.name ?? '',
      phone: draft?.phone ?? '',
      message: draft?.message ?? '',
    },
    onSubmit: (application) =>
      submitWrite({ kind: 'application', ...application }).catch(refuseAtField),
  });

  const { setError, setValue } = form.fields;
  const wasCodeWrong = refused?.refusal?.code === WRONG_CODE;
  // On a phone the link may be opened while the form is showing.
  useEffect(() => {
    if (linkedCode) setValue('joinCode', linkedCode);
  }, [linkedCode, setValue]);
  useEffect(() => {
    if (wasCodeWrong) setError('joinCode', { message: t('joining.checkCode') });
  }, [wasCodeWrong, setError, t]);

  return (
    <>
      {refused?.refusal ? (
        <Banner
          mood="danger"
          message={t('queue.notSentBecause', { reason: refused.refusal.message })}
        />
      ) : (
        <Text>{t('joining.intro')}</Text>
      )}
      <FormText
        form={form}
        name="joinCode"
        label={t('joining.joinCode')}
        hint={t('joining.joinCodeHint')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        form={form}
        name="name"
        label={t('joining.name')}
        autoComplete="name"
        {...keypads.name}
      />
      <FormText
        form={form}
        name="phone"
        label={t('common.field.phone')}
        autoComplete="tel"
        {...keypads.phone}
      />
      <FormText form={form} name="message" label={t('joining.optionalMessage')} multiline />
      <FormSubmit form={form} label={t('joining.apply')} />
    </>
  );
}
