import { codeAnswer, codeRequest, type CodeAnswer } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';
import type { AwaitedCode, CodeWait } from '@/hooks/useAwaitedCode';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface EmailStepProps {
  intro: string;
  action: string;
  suggested?: string;
  onSubmit: (email: string) => Promise<unknown>;
}

export function EmailStep({
  intro,
  action,
  suggested = '',
  onSubmit,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeRequest,
    defaults: { email: suggested },
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <>
      <Text>{intro}</Text>
      <FormText
        form={form}
        name="email"
        label={t('common.field.email')}
        autoComplete="email"
        {...keypads.email}
      />
      <FormSubmit form={form} label={action} />
    </>
  );
}

function WhatWasSent({ email, sent, isRationed }: AwaitedCode): ReactElement {
  const { t } = useTranslation();
  if (isRationed) return <Banner mood="warning" message={t('signIn.rationed', { email })} />;
  if (!sent) return <Banner mood="warning" message={t('signIn.useNewest', { email })} />;
  return <Text>{t('signIn.codeIntro', { email })}</Text>;
}

interface CodeStepProps extends Omit<CodeWait, 'awaited'> {
  awaited: AwaitedCode;
  action: string;
  onSubmit: (answer: CodeAnswer) => Promise<void>;
}

export function CodeStep({ awaited, ask, forget, action, onSubmit }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { email } = awaited;
  const form = useSchemaForm({
    schema: codeAnswer,
    defaults: { email, code: '' },
    onSubmit: (answer) => onSubmit(answer).then(forget),
  });
  const sendAgain = useAction(async () => {
    const { sent, isRationed } = await ask(email);
    if (sent && !isRationed) toast(t('signIn.sentAgain'));
  });
  return (
    <>
      <WhatWasSent {...awaited} />
      <FormText
        form={form}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormSubmit form={form} label={action} />
      <Button
        kind="secondary"
        label={t('signIn.sendAgain')}
        isBusy={sendAgain.isBusy}
        onPress={sendAgain.run}
      />
      <Button kind="plain" label={t('signIn.changeEmail')} onPress={() => void forget()} />
    </>
  );
}
