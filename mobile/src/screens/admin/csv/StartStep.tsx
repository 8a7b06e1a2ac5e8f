import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchExport } from '@/api/csv';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useCopy';
import { csvFiles } from '@/platform/csvFiles';
import { FailureNote } from './FailureNote';
import { UndoCard } from './UndoCard';
import type { ImportFlow } from './useImport';

export function StartStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exporting = useAction(async () =>
    csvFiles.save(`directory-${today}.csv`, await fetchExport()),
  );
  const sample = useAction(() =>
    csvFiles.save(t('csv.sampleName'), new TextEncoder().encode(`\ufeff${t('csv.sample')}`).buffer),
  );
  const isReading = flow.activity === 'reading';
  return (
    <>
      <Card title={t('csv.importTitle')}>
        <Text>{t('csv.importIntro')}</Text>
        <Text tone="quiet">{t('csv.importHint')}</Text>
        <FailureNote failure={flow.failure} />
        <Row wrap>
          <Button
            icon="upload"
            label={t(isReading ? 'csv.reading' : 'csv.chooseFile')}
            isBusy={isReading}
            onPress={flow.pickFile}
          />
          <Button
            kind="plain"
            icon="download"
            label={t('csv.downloadSample')}
            onPress={sample.run}
          />
        </Row>
      </Card>
      <UndoCard />
      <Card title={t('csv.exportTitle')}>
        <Text>{t('csv.exportIntro')}</Text>
        <Row>
          <Button
            kind="secondary"
            icon="download"
            label={t('csv.export')}
            isBusy={exporting.isBusy}
            onPress={exporting.run}
          />
        </Row>
      </Card>
    </>
  );
}
