import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { csvFiles } from '@/platform/csvFiles';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';
import { useImport, type ImportFlow } from './useImport';

function CurrentStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { draft } = flow;
  if (!draft) return <StartStep flow={flow} />;
  if (draft.counts) return <DoneStep flow={flow} draft={draft} counts={draft.counts} />;
  const Step = draft.step === 'columns' ? ColumnsStep : ReviewStep;
  return <Step flow={flow} draft={draft} />;
}

export function CsvScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useImport();
  const { draft } = flow;
  useLeaveGuard({ isDirty: draft !== null && !draft.counts, isSubmitting: false });
  useEffect(() => () => csvFiles.discard(), []);
  return (
    <Page title={t('screens.Csv')} needsConnection holdsList={draft !== null}>
      <CurrentStep flow={flow} />
    </Page>
  );
}
