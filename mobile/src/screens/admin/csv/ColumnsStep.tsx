import { columnKinds, isDateField, type ColumnKind } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Choice } from '@/components/form/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { kindLabel } from './labels';
import { FileQuestions, unansweredQuestion } from './FileQuestions';
import { StepFrame } from './StepFrame';
import type { Draft, ImportFlow } from './useImport';

interface FileColumn {
  index: number;
  header: string;
  samples: string[];
  kind: ColumnKind | null;
}

function ColumnCard({
  column,
  onPress,
}: {
  column: FileColumn;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { header, samples, kind } = column;
  return (
    <Card>
      <Row>
        <Column grow>
          <Text look="label">{header}</Text>
          <Text look="caption" numberOfLines={2}>
            {samples.join(' · ')}
          </Text>
        </Column>
        <Chip
          label={kindLabel(kind)}
          aria-label={t('csv.columnButton', { header, kind: kindLabel(kind) })}
          isChosen={kind !== null}
          endIcon="chevron-down"
          onPress={onPress}
        />
      </Row>
    </Card>
  );
}

export function ColumnsStep({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<FileColumn | null>(null);
  const { columns, mapping } = draft.preview;
  const filled = columns
    .map(({ header, samples }, index) => ({
      index,
      header: header || t('csv.unnamedColumn', { number: index + 1 }),
      samples,
      kind: mapping[index] ?? null,
    }))
    .filter(({ samples }) => samples.length > 0)
    .sort((a, b) => Number(!draft.guess[a.index]) - Number(!draft.guess[b.index]));

  const has = (kind: ColumnKind) => mapping.includes(kind);
  const hasNames = (has('firstName') && has('lastName')) || has('fullName') || has('id');
  const obstacle = hasNames ? unansweredQuestion(draft) : 'csv.needsNames';
  const isReading = flow.activity === 'reading';

  function assign({ index }: FileColumn, kind: ColumnKind | 'none'): void {
    setOpen(null);
    const chosen = kind === 'none' ? null : kind;
    // Other columns may bring other dates, so an answer about the old ones does not carry over.
    flow.reread({
      mapping: mapping.map((held, at) => (at === index ? chosen : held)),
      ...((isDateField(chosen) || isDateField(mapping[index])) && { dateOrder: undefined }),
    });
  }

  return (
    <StepFrame
      flow={flow}
      title={t('csv.columnsTitle')}
      intro={
        <>
          <Text>{t('csv.columnsIntro', { name: draft.file.name })}</Text>
          {draft.preview.isRemembered && <Text tone="quiet">{t('csv.remembered')}</Text>}
          <FileQuestions flow={flow} draft={draft} />
        </>
      }
      items={filled}
      keyOf={({ index }) => index}
      renderItem={(column) => (
        <ColumnCard column={column} onPress={() => !isReading && setOpen(column)} />
      )}
      note={obstacle && t(obstacle)}
    >
      <Button
        label={t('csv.next')}
        isBusy={isReading}
        disabled={obstacle !== undefined}
        onPress={() => flow.change({ step: 'review' })}
      />
      <Button kind="secondary" label={t('csv.otherFile')} onPress={flow.pickFile} />
      {open && (
        <Dialog title={t('csv.columnHolds', { header: open.header })} onClose={() => setOpen(null)}>
          <Choice
            isLabelHidden
            label={t('csv.columnHolds', { header: open.header })}
            options={[null, ...columnKinds].map((kind) => ({
              value: kind ?? ('none' as const),
              label: kindLabel(kind),
            }))}
            value={open.kind ?? 'none'}
            onChange={(kind) => assign(open, kind)}
          />
          <Text look="caption">{t('csv.ticksHint')}</Text>
        </Dialog>
      )}
    </StepFrame>
  );
}
