import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { askFirst } from '@/components/ui/Confirmations';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';
import { refreshAccount } from '@/stores/session/session';

interface WithdrawButtonProps {
  /** Which of the user's waiting requests it takes back. */
  request: 'pendingRequest' | 'deletionRequest';
  withdraw: () => Promise<void>;
}

export function WithdrawButton({ request, withdraw }: WithdrawButtonProps): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy } = useAction(async () => {
    const agreed = await askFirst({
      title: t('profile.withdraw.title'),
      message: t(`profile.withdraw.${request}`),
      action: t('profile.withdraw.action'),
    });
    if (!agreed) return;
    // Also after a refusal: an admin may have answered it meanwhile.
    await withdraw().finally(() => void refreshAccount());
    toast(t('profile.withdraw.done'));
  });
  return (
    <Button kind="secondary" label={t('profile.withdraw.button')} isBusy={isBusy} onPress={run} />
  );
}
