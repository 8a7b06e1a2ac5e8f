import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moveOwnAccount } from '@/api/accounts';
import { CodeStep, EmailStep } from '@/components/session/CodeSteps';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { toast } from '@/components/ui/Toasts';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { useMe } from '@/hooks/useMe';

/** The address in the member's own entry, if it is not the one that they sign in with. */
export function useOtherListedEmail(): string | undefined {
  const me = useMe().data;
  const listed = me?.person?.email;
  return listed && listed !== me.user.email ? listed : undefined;
}

export function ChangeSignInAddress(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const listed = useOtherListedEmail();
  const { awaited, ...wait } = useAwaitedCode('move');
  function close() {
    setOpen(false);
    void wait.forget();
  }
  return (
    <>
      <Button kind="secondary" label={t('settings.move.action')} onPress={() => setOpen(true)} />
      {isOpen || awaited ? (
        <Dialog title={t('settings.move.action')} onClose={close}>
          {awaited ? (
            <CodeStep
              {...wait}
              awaited={awaited}
              action={t('settings.move.confirm')}
              onSubmit={async (answer) => {
                await moveOwnAccount(answer);
                close();
                toast(t('settings.move.done', { email: answer.email }));
              }}
            />
          ) : (
            <EmailStep
              intro={t('settings.move.intro')}
              action={t('signIn.sendCode')}
              suggested={listed}
              onSubmit={wait.ask}
            />
          )}
        </Dialog>
      ) : null}
    </>
  );
}
