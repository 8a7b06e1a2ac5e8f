import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { WelcomePage } from '@/components/ui/WelcomePage';
import { LoadFailure, Loading } from '@/components/ui/Placeholder';
import { signOut } from '@/stores/session/session';
import { syncNow, useSync } from '@/stores/copy/sync';

/** Shown to a member until the device has its first copy. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { error, isSyncing } = useSync();
  return (
    <WelcomePage title={t('common.appName')}>
      {error ? (
        <>
          <LoadFailure error={error} isRetrying={isSyncing} onRetry={() => void syncNow()} />
          <Button kind="plain" label={t('common.signOut')} onPress={() => void signOut()} />
        </>
      ) : (
        <Loading label={t('signIn.firstSync')} />
      )}
    </WelcomePage>
  );
}
