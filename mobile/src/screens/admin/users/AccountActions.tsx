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

const deeds = {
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
type Deed = keyof typeof deeds;

/** Asks, does it, and says that it is done. */
function useDeed(deed: Deed, account: NamedAccount) {
  const { t } = useTranslation();
  const isOwn = useViewer().userId === account.id;
  return useAction(async (person?: Person) => {
    const names = { name: account.name, email: account.email, person: person && fullName(person) };
    const message = t(`admin.account.${deed}.message`, names);
    const agreed = await askFirst({
      title: t(`admin.account.${deed}.title`, names),
      message: isOwn ? `${t('admin.ownAccount')} ${message}` : message,
      action: t(`admin.account.${deed}.action`),
      isHarmless: deeds[deed].isHarmless,
    });
    if (!agreed) return;
    await deeds[deed].send(account.id, person);
    toast(t(`admin.account.${deed}.done`, names));
  });
}

function DeedButton({ deed, account }: { deed: Deed; account: NamedAccount }): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy } = useDeed(deed, account);
  return (
    <Button
      kind={deed === 'suspend' ? 'danger' : 'secondary'}
      label={t(`admin.account.${deed}.action`)}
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
  const link = useDeed('link', account);
  const { role, status, personId, email, newEmail } = account;
  return (
    <Row wrap>
      <DeedButton deed={role === 'admin' ? 'demote' : 'promote'} account={account} />
      <Button
        kind="secondary"
        label={t(personId ? 'admin.changeLink' : 'admin.account.link.action')}
        isBusy={link.isBusy}
        onPress={() => setPicking(true)}
      />
      {personId ? <DeedButton deed="unlink" account={account} /> : null}
      <MoveButton account={account} />
      {newEmail ? <DeedButton deed="cancelMove" account={account} /> : null}
      {status === 'active' && <DeedButton deed="signOut" account={account} />}
      <DeedButton deed={status === 'active' ? 'suspend' : 'reactivate'} account={account} />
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
