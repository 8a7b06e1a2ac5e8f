import { fullName, type Person } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeAccount } from '@/api/admin';
import { restorePerson } from '@/api/editors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/Confirmations';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';

export function ArchivedNote({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const name = fullName(person);
  const restore = useAction(async () => {
    const { suspendedUser } = await restorePerson(person.id);
    if (!suspendedUser) return toast(t('editors.restore.done', { name }));
    const isLifted = await askFirst({
      title: t('editors.restore.accountQuestion', { name }),
      message: t('editors.restore.accountSuspended', { name, email: suspendedUser.email }),
      action: t('editors.restore.allow'),
      isHarmless: true,
    });
    if (!isLifted) return toast(t('editors.restore.staysSuspended'), 'info');
    await changeAccount(suspendedUser.id, { status: 'active' });
    toast(t('editors.restore.allowed', { name }));
  });
  if (person.status === 'active') return null;
  return (
    <Banner mood="warning" message={t('editors.restore.note')}>
      <Button
        kind="secondary"
        icon="rotate-ccw"
        label={t('editors.restore.action')}
        isBusy={restore.isBusy}
        onPress={restore.run}
      />
    </Banner>
  );
}
