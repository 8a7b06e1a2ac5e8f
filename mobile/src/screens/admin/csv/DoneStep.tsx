import type { ImportCounts } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { outcomeOf } from './outcomes';
import { RowCard } from './RowCard';
import { StepFrame } from './StepFrame';
import type { Draft, ImportFlow } from './useImport';

export function DoneStep({
  flow,
  draft,
  counts,
}: {
  flow: ImportFlow;
  draft: Draft;
  counts: ImportCounts;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skipped = draft.preview.rows.filter((row) =>
    ['error', 'choice'].includes(outcomeOf(row, draft.choices[row.key])),
  );
  return (
    <StepFrame
      flow={flow}
      intro={
        <>
          <Banner mood="success" message={t('csv.done', counts)} />
          {counts.created + counts.updated > 0 && <Text tone="quiet">{t('csv.undoHint')}</Text>}
          {skipped.length > 0 && <Text>{t('csv.skippedNote')}</Text>}
        </>
      }
      items={skipped}
      keyOf={({ key }) => key}
      renderItem={(row) => <RowCard row={row} />}
    >
      <Button
        label={t('csv.toDirectory')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true })}
      />
      <Button kind="secondary" label={t('csv.finish')} onPress={flow.reset} />
    </StepFrame>
  );
}
