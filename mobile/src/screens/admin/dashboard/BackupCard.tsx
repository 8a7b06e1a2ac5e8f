import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/i18n/dates';

/** One missed night may be a machine that was switched off. */
const OLD_MS = 2 * 86_400_000;

export function BackupCard({ madeAt }: { madeAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card title={t('admin.backups')}>
      {madeAt ? (
        <>
          <Text>{t('admin.lastBackup', { moment: formatMoment(madeAt) })}</Text>
          {now - Date.parse(madeAt) > OLD_MS ? (
            <Banner mood="warning" message={t('admin.backupIsOld')} />
          ) : null}
        </>
      ) : (
        <Banner mood="warning" message={t('admin.noBackup')} />
      )}
    </Card>
  );
}
