import type { ImportChoice, ImportRow } from '@church-directory/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/form/Choice';
import { Text } from '@/components/ui/Text';
import { HouseholdCard, householdsOf, type Household } from './HouseholdCard';
import { needsChecking, outcomeOf, type Outcome } from './outcomes';
import { RowCard } from './RowCard';
import { StepFrame } from './StepFrame';
import type { Draft, ImportFlow } from './useImport';

const ROW_SHELVES = ['error', 'choice', 'noted', 'update', 'create', 'unchanged'] as const;
type Shelf = (typeof ROW_SHELVES)[number] | 'all' | 'households';
type Item = ImportRow | Household;

function shelfOf(row: ImportRow): Shelf {
  return row.action !== 'error' && row.action !== 'choice' && needsChecking(row)
    ? 'noted'
    : row.action;
}

/** Problems and choices first. A row keeps its place when it is decided. */
function shelve(rows: ImportRow[], households: Household[]): Map<Shelf, Item[]> {
  const shelves = ROW_SHELVES.map((shelf): [Shelf, Item[]] => [
    shelf,
    rows.filter((row) => shelfOf(row) === shelf),
  ]);
  const all = shelves.flatMap(([, shelved]) => shelved);
  shelves.push(['households', households]);
  return new Map([['all', all], ...shelves.filter(([, shelved]) => shelved.length > 0)]);
}

function ProblemsNote({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { mendable, rows } = draft.preview;
  const count = new Set(rows.flatMap(({ action, line }) => (action === 'error' ? line : []))).size;
  const omit = (omitFaultyCells: boolean) => () => flow.reread({ omitFaultyCells });
  return (
    <>
      {draft.options.omitFaultyCells && (
        <Banner message={t('csv.cellsOmitted')}>
          <Button kind="secondary" label={t('csv.skipFaultyRows')} onPress={omit(false)} />
        </Banner>
      )}
      {count > 0 && (
        <Banner mood="warning" message={t('csv.problemsNote', { count })}>
          {mendable > 0 && (
            <Button
              kind="secondary"
              label={t('csv.omitCells', { count: mendable })}
              onPress={omit(true)}
            />
          )}
        </Banner>
      )}
    </>
  );
}

export function ReviewStep({ flow, draft }: { flow: ImportFlow; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { choices, preview } = draft;
  const { rows, newGroups } = preview;
  const households = useMemo(() => householdsOf(preview, choices), [preview, choices]);
  const shelves = useMemo(() => shelve(rows, households), [rows, households]);
  const [wanted, setWanted] = useState<Shelf>('all');
  const shelf = shelves.has(wanted) ? wanted : 'all';

  const countOf = (...outcomes: Outcome[]) =>
    rows.filter((row) => outcomes.includes(outcomeOf(row, choices[row.key]))).length;
  const [count, undecided] = [countOf('create', 'update'), countOf('choice')];
  const newHouseholds = households.filter(({ isNew }) => isNew).length;
  const importLabel = count > 0 ? t('csv.import', { count }) : t('csv.nothingToImport');

  function choose({ key }: ImportRow, choice: ImportChoice | undefined): void {
    const changed = { ...choices };
    if (choice) changed[key] = choice;
    else delete changed[key];
    flow.change({ choices: changed });
  }

  return (
    <StepFrame
      flow={flow}
      title={t('csv.reviewTitle')}
      intro={
        <>
          <ProblemsNote flow={flow} draft={draft} />
          {newHouseholds > 0 && <Text>{t('csv.households', { count: newHouseholds })}</Text>}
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
      keyOf={(item) => ('key' in item ? item.key : item.id)}
      renderItem={(item) =>
        'key' in item ? (
          <RowCard
            row={item}
            choice={choices[item.key]}
            onChoose={(choice) => choose(item, choice)}
          />
        ) : (
          <HouseholdCard household={item} />
        )
      }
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
