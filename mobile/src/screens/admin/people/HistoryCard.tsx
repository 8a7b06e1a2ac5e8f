import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchLog } from '@/api/admin';
import { messageOf } from '@/api/ApiError';
import { HistoryButton } from '@/components/directory/HistoryButton';
import { Card } from '@/components/ui/Card';
import { Loading } from '@/components/ui/Placeholder';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { bylineOf, headlineOf } from '../log/entryText';

const ENTRIES_SHOWN = 3;

export function HistoryCard({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: entries, error } = useQuery({
    queryKey: ['admin', 'history', personId],
    queryFn: async () => (await fetchLog({ personId })).entries.slice(0, ENTRIES_SHOWN),
  });
  return (
    <Card title={t('actionLog.history')}>
      {!entries && (error ? <Text tone="quiet">{messageOf(error)}</Text> : <Loading />)}
      {entries?.length === 0 && <Text tone="quiet">{t('actionLog.empty')}</Text>}
      {entries?.map((entry) => (
        <Column key={entry.id}>
          <Text>{headlineOf(entry)}</Text>
          <Text look="caption">{bylineOf(entry)}</Text>
        </Column>
      ))}
      <Row>
        <HistoryButton personId={personId} />
      </Row>
    </Card>
  );
}
