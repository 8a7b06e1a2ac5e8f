import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useRoom } from '@/hooks/useRoom';
import { formatMoment } from '@/i18n/dates';
import { useIsOnline } from '@/stores/connection';
import { syncNow, useSync } from '@/stores/copy/sync';

const STALE_AFTER_MS = 7 * 86_400_000;

export const CopyWarnings = memo(function CopyWarnings(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const age = now - (useSync(({ syncedAt }) => syncedAt) ?? now);
  const isUnsaved = useSync((sync) => sync.isUnsaved);
  return (
    <>
      {age > STALE_AFTER_MS && <Banner mood="warning" message={t('directory.stale')} />}
      {isUnsaved && <Banner mood="warning" message={t('directory.unsaved')} />}
    </>
  );
});

function RetryButton(props: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return <Button kind="plain" isBusy={useSync(({ isSyncing }) => isSyncing)} {...props} />;
}

export const LastSync = memo(function LastSync(): ReactElement | null {
  const { t } = useTranslation();
  const { syncedAt, error } = useSync();
  const isOnline = useIsOnline();
  const now = useNow();
  const Retry = useRoom().isCramped ? IconButton : RetryButton;
  if (syncedAt === null) return null;
  const isToday = new Date(syncedAt).toDateString() === new Date(now).toDateString();
  return (
    <Row style={styles.line}>
      <Text look="caption" style={styles.time}>
        {isToday
          ? t('directory.syncedToday', {
              time: formatMoment(syncedAt, { hour: 'numeric', minute: '2-digit' }),
            })
          : t('directory.synced', { time: formatMoment(syncedAt) })}
      </Text>
      {(error !== null || !isOnline) && (
        <Retry icon="refresh-cw" label={t('common.retry')} onPress={() => void syncNow()} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  time: { flexShrink: 1, paddingVertical: space.xs },
});
