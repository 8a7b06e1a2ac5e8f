import type { UndoneImport } from '@church-directory/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchLatestImport, undoImport } from '@/api/csv';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askFirst } from '@/components/ui/Confirmations';
import { Fetched } from '@/components/ui/Fetched';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { formatChurchTime } from '../churchTime';

/** The latest import, while it can be undone, and then what undoing it did. */
export function UndoCard(): ReactElement | null {
  const { t } = useTranslation();
  const [undone, setUndone] = useState<UndoneImport | null>(null);
  // Never from the cache: the import before this one must not be offered.
  const query = useQuery({
    queryKey: ['admin', 'latestImport'],
    queryFn: fetchLatestImport,
    gcTime: 0,
  });
  const undoing = useAction(async (id: string) => {
    const question = {
      title: t('csv.undo.question'),
      message: t('csv.undo.warning'),
      action: t('csv.undo.confirm'),
    };
    if (await askFirst(question)) setUndone(await undoImport(id));
  });

  if (undone) {
    const { removed, restored, kept } = undone;
    return (
      <Card title={t('csv.undo.title')}>
        <Banner mood="success" message={t('csv.undo.done', { removed, restored })} />
        {kept.length > 0 && (
          <Text>{t('csv.undo.kept', { names: kept.map(({ name }) => name).join(' · ') })}</Text>
        )}
      </Card>
    );
  }
  if (query.isPending) return null;
  return (
    <Fetched query={query}>
      {(latest) =>
        latest && (
          <Card title={t('csv.undo.title')}>
            <Text>
              {t('csv.undo.summary', {
                when: formatChurchTime(latest.churchTime),
                ...latest.counts,
              })}
            </Text>
            <Row>
              <Button
                kind="danger"
                label={t('csv.undo.button')}
                isBusy={undoing.isBusy}
                onPress={() => undoing.run(latest.id)}
              />
            </Row>
          </Card>
        )
      }
    </Fetched>
  );
}
