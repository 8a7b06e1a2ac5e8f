import { fullName, type AccountChange, type Person } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { beginMove, cancelMove } from '@/api/accounts';
import { changeAccount, signOutEverywhere } from '@/api/admin';
import { EmailStep } from '@/components/session/CodeSteps';
import { Button } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/Confirmations';
import { Dialog } from '@/components/ui/Dialog';
import { PersonPicker } from '@/components/directory/pickers/PersonPicker';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';
import { useViewer } from '@/hooks/useCopy';
import { linkedPeople, useAccounts, type NamedAccount } from './useAccounts';

const changing = (change: AccountChange) => (id: string) => changeAccount(id, change);

const actions = {
  promote: { isHarmless: true, send: changing({ role: 'admin' }) },
  demote: { isHarmless: false, send: changing({ role: 'member' }) },
  suspend: { isHarmless: false, send: changing({ status: 'suspended' }) },
  reactivate: { isHarmless: true, send: changing({ status: 'active' }) },
  signOut: { isHarmless: false, send: signOutEverywhere },
  cancelMove: { isHarmless: true, send: cancelMove },
  unlink: { isHarmless: false, send: changing({ personId: null }) },
  link: {
    isHarmless: true,
    send: (id: string, person?: Person) => changeAccount(id, { personId: person?.id }),
  },
};
type AccountAction = keyof typeof actions;

/** Asks, does it, and says that it is done. */
function useAccountAction(action: AccountAction, account: NamedAccount) {
  const { t } = useTranslation();
  const isOwn = useViewer().userId === account.id;
  return useAction(async (person?: Person) => {
    const names = { name: account.name, email: account.email, person: person && fullName(person) };
    const message = t(`admin.account.${action}.message`, names);
    const agreed = await askFirst({
      title: t(`admin.account.${action}.title`, names),
      message: isOwn ? `${t('admin.ownAccount')} ${message}` : message,
      action: t(`admin.account.${action}.action`),
      isHarmless: actions[action].isHarmless,
    });
    if (!agreed) return;
    await actions[action].send(account.id, person);
    toast(t(`admin.account.${action}.done`, names));
  });
}

function ActionButton({
  action,
  account,
}: {
  action: AccountAction;
  account: NamedAccount;
}): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy } = useAccountAction(action, account);
  return (
    <Button
      kind={action === 'suspend' ? 'danger' : 'secondary'}
      label={t(`admin.account.${action}.action`)}
      isBusy={isBusy}
      onPress={run}
    />
  );
}

function MoveButton({ account }: { account: NamedAccount }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const listed = account.person?.email;
  return (
    <>
      <Button kind="secondary" label={t('admin.move.action')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('admin.move.action')} onClose={() => setOpen(false)}>
          <EmailStep
            intro={t('admin.move.intro', { name: account.name })}
            action={t('admin.move.begin')}
            suggested={listed && listed !== account.email ? listed : ''}
            onSubmit={async (email) => {
              await beginMove(account.id, email);
              setOpen(false);
              toast(t('admin.move.begun', { email }));
            }}
          />
        </Dialog>
      )}
    </>
  );
}

export function AccountActions({ account }: { account: NamedAccount }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const accounts = useAccounts().data;
  const link = useAccountAction('link', account);
  const { role, status, personId, email, newEmail } = account;
  return (
    <Row wrap>
      <ActionButton action={role === 'admin' ? 'demote' : 'promote'} account={account} />
      <Button
        kind="secondary"
        label={t(personId ? 'admin.changeLink' : 'admin.account.link.action')}
        isBusy={link.isBusy}
        onPress={() => setPicking(true)}
      />
      {personId ? <ActionButton action="unlink" account={account} /> : null}
      <MoveButton account={account} />
      {newEmail ? <ActionButton action="cancelMove" account={account} /> : null}
      {status === 'active' && <ActionButton action="signOut" account={account} />}
      <ActionButton action={status === 'active' ? 'suspend' : 'reactivate'} account={account} />
      {isPicking && (
        <PersonPicker
          title={t('admin.pickPerson', { email })}
          exclude={linkedPeople(accounts)}
          onClose={() => setPicking(false)}
          onPick={(person) => {
            setPicking(false);
            link.run(person);
          }}
        />
      )}
    </Row>
  );
}
