import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Doorway } from '@/components/Doorway';
import { LoadFailure, Loading } from '@/components/Placeholder';
import { signOut } from '@/stores/session';
import { syncNow, useSync } from '@/stores/sync';

/** Shown to a member until the device has its first copy. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { error, isSyncing } = useSync();
  return (
    <Doorway title={t('common.appName')}>
      {error ? (
        <>
          <LoadFailure error={error} isRetrying={isSyncing} onRetry={() => void syncNow()} />
          <Button kind="plain" label={t('common.signOut')} onPress={() => void signOut()} />
        </>
      ) : (
        <Loading label={t('signIn.firstSync')} />
      )}
    </Doorway>
  );
}
