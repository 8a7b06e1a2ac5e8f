import { importActions, type ImportAction, type ImportRow } from '@church-directory/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/form/Choice';
import { Text } from '@/components/ui/Text';
import { offersChoice, outcomeOf, RowCard } from './RowCard';
import { StepFrame } from './StepFrame';
import type { Draft, ImportFlow } from './useImport';

type Shelf = ImportAction | 'all';

/** Problems and choices first. A row keeps its place when it is decided. */
function shelve(rows: ImportRow[]): Map<Shelf, ImportRow[]> {
  const shelves = importActions.map((action): [Shelf, ImportRow[]] => [
    action,
    rows.filter((row) => (offersChoice(row) ? 'choice' : row.action) === action),
  ]);
  const all = shelves.flatMap(([, shelved]) => shelved);
  return new Map([['all', all], ...shelves.filter(([, shelved]) => shelved.length > 0)]);
}

export function ReviewStep({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { choices } = draft;
  const { rows, newGroups } = draft.preview;
  const shelves = useMemo(() => shelve(rows), [rows]);
  const [wanted, setWanted] = useState<Shelf>('all');
  const shelf = shelves.has(wanted) ? wanted : 'all';

  const countOf = (...outcomes: ImportAction[]) =>
    rows.filter((row) => outcomes.includes(outcomeOf(row, choices[row.line]))).length;
  const [count, problems, undecided] = [
    countOf('create', 'update'),
    countOf('error'),
    countOf('choice'),
  ];
  const importLabel = count > 0 ? t('csv.import', { count }) : t('csv.nothingToImport');

  return (
    <StepFrame
      flow={flow}
      title={t('csv.reviewTitle')}
      intro={
        <>
          {problems > 0 && (
            <Banner mood="warning" message={t('csv.problemsNote', { count: problems })} />
          )}
          {newGroups.length > 0 && (
            <Text numberOfLines={4}>
              {t('csv.newGroups', {
                count: newGroups.length,
                names: newGroups.slice(0, 50).join(' · '),
              })}
            </Text>
          )}
          <Choice
            isLabelHidden
            label={t('csv.show')}
            options={[...shelves].map(([value, shelved]) => ({
              value,
              label: t(`csv.filter.${value}`, { count: shelved.length }),
            }))}
            value={shelf}
            onChange={setWanted}
          />
        </>
      }
      items={shelves.get(shelf) ?? []}
      keyOf={({ line }) => line}
      renderItem={(row) => (
        <RowCard
          row={row}
          decision={choices[row.line]}
          onDecide={(decision) => flow.change({ choices: { ...choices, [row.line]: decision } })}
        />
      )}
      note={undecided > 0 && t('csv.undecided', { count: undecided })}
    >
      <Button
        label={flow.activity ? t(`csv.${flow.activity}`) : importLabel}
        isBusy={flow.activity !== null}
        disabled={count === 0}
        onPress={flow.commit}
      />
      <Button
        kind="secondary"
        label={t('csv.toColumns')}
        onPress={() => flow.change({ step: 'columns' })}
      />
    </StepFrame>
  );
}
