import { codeAnswer, codeRequest } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { requestCode, verifyCode } from '@/api/signIn';
import { Button } from '@/components/ui/Button';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { toast } from '@/components/ui/Toasts';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { signIn } from '@/stores/session/session';

export function EmailStep({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeRequest,
    defaults: { email: '' },
    async onSubmit({ email }) {
      await requestCode(email).catch((error: unknown) => {
        // The newest of the codes already sent still works, so its box must be reachable.
        if (!(error instanceof ApiError && error.code === 'too_many_codes')) throw error;
        toast(error.message, 'warning');
      });
      onSent(email);
    },
  });
  return (
    <>
      <Text>{t('signIn.emailIntro')}</Text>
      <FormText
        form={form}
        name="email"
        label={t('common.field.email')}
        autoComplete="email"
        {...keypads.email}
      />
      <FormSubmit form={form} label={t('signIn.sendCode')} />
    </>
  );
}

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeAnswer,
    defaults: { email, code: '' },
    onSubmit: async ({ code }) => signIn(await verifyCode(email, code)),
  });
  const sendAgain = useAction(async () => {
    await requestCode(email);
    toast(t('signIn.sentAgain'));
  });
  return (
    <>
      <Text>{t('signIn.codeIntro', { email })}</Text>
      <FormText
        form={form}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormSubmit form={form} label={t('signIn.submit')} />
      <Button
        kind="secondary"
        label={t('signIn.sendAgain')}
        isBusy={sendAgain.isBusy}
        onPress={sendAgain.run}
      />
      <Button kind="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
