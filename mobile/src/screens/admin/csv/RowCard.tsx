import {
  importedFields,
  type ImportChange,
  type ImportChoice,
  type ImportRow,
} from '@church-directory/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/form/Choice';
import type { Mood } from '@/components/ui/moods';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { kindLabel, nameOf, valueLabel } from './labels';
import { outcomeOf, type Outcome } from './outcomes';

const MOODS: Record<Outcome, Mood> = {
  error: 'danger',
  choice: 'warning',
  update: 'info',
  create: 'success',
  unchanged: 'info',
  notApplied: 'warning',
  leftOut: 'warning',
};

function describeChange({ field, before, after }: ImportChange): string {
  return t(before ? 'csv.changed' : 'csv.added', {
    field: kindLabel(field),
    before: before && valueLabel(field, before),
    after: valueLabel(field, after),
  });
}

function bothValues({ field, before, after }: ImportChange): string {
  return t('csv.appOrFile', {
    field: kindLabel(field),
    before: valueLabel(field, before ?? ''),
    after: valueLabel(field, after),
  });
}

function listValues(values: ImportRow['person']): string {
  return importedFields
    .flatMap((field) => {
      const after = values[field];
      return after && field !== 'firstName' && field !== 'lastName'
        ? describeChange({ field, before: null, after })
        : [];
    })
    .join('  ·  ');
}

function Remarks({ row }: { row: ImportRow }): ReactElement[] {
  return [...row.errors, ...(row.notes ?? [])].map(({ column, value, message }, index) => (
    <Column key={index}>
      {value ? <Text look="label">{column ? t('csv.cell', { column, value }) : value}</Text> : null}
      <Text tone={index < row.errors.length ? 'danger' : undefined}>{message}</Text>
    </Column>
  ));
}

interface RowCardProps {
  row: ImportRow;
  choice?: ImportChoice;
  onChoose?: (choice: ImportChoice | undefined) => void;
}

function Doubt({ row: { doubt, existing }, choice, onChoose }: RowCardProps): ReactElement | null {
  if (!doubt || !onChoose) return null;
  const option = (value: ImportChoice) => ({ value, label: t(`csv.choice.${value}`) });
  const answers = {
    changed: [option('update')],
    erased: [{ value: 'add' as const, label: t('csv.choice.addOther') }],
  };
  const isNamesake = doubt !== 'changed' && doubt !== 'erased';
  const known = isNamesake && listValues(existing?.details ?? {});
  return (
    <>
      {known ? <Text look="caption">{t('csv.inDirectory', { details: known })}</Text> : null}
      <Choice
        label={t(`csv.doubt.${doubt}`, { name: existing?.name })}
        options={[
          ...(isNamesake ? [option('update'), option('add')] : answers[doubt]),
          option('skip'),
        ]}
        value={choice === 'overwrite' ? 'update' : choice}
        onChange={onChoose}
      />
    </>
  );
}

function HeldBack({ row, choice, onChoose }: RowCardProps): ReactElement | null {
  const heldBack = row.existing?.heldBack;
  if (!heldBack || !onChoose) return null;
  const keep = row.action === 'choice' ? 'update' : undefined;
  return (
    <>
      <Choice
        label={t('csv.heldBack')}
        options={(['keep', 'overwrite'] as const).map((value) => ({
          value,
          label: t(`csv.choice.${value}`),
        }))}
        value={choice === 'overwrite' ? choice : 'keep'}
        onChange={(value) => onChoose(value === 'keep' ? keep : value)}
      />
      <Text>{heldBack.map(bothValues).join('\n')}</Text>
    </>
  );
}

export function RowCard(props: RowCardProps): ReactElement {
  const { row, choice, onChoose } = props;
  const name = nameOf(row);
  const outcome = outcomeOf(row, choice);
  const isUpdate = outcome === 'update' || row.doubt === 'changed';
  const changes = isUpdate ? (row.existing?.changes ?? []).map(describeChange).join('\n') : '';
  const values =
    !isUpdate && (outcome === 'create' || row.action === 'choice') && listValues(row.person);
  const isLeftOut = outcome === 'leftOut';
  return (
    <Card>
      <Row>
        <Column grow>
          <Text look="title">{name}</Text>
          <Text look="caption">{t('csv.line', { line: row.line })}</Text>
        </Column>
        <Badge mood={MOODS[outcome]} label={t(`csv.action.${outcome}`)} />
      </Row>
      <Remarks row={row} />
      {values ? <Text look="caption">{values}</Text> : null}
      <Doubt {...props} />
      {changes ? <Text>{changes}</Text> : null}
      {(outcome === 'update' || outcome === 'notApplied') && <HeldBack {...props} />}
      {onChoose && (row.action === 'create' || row.action === 'update') && (
        <Row>
          <Button
            kind="plain"
            label={t(isLeftOut ? 'csv.putBack' : 'csv.leaveOut')}
            aria-label={t(isLeftOut ? 'csv.putBackName' : 'csv.leaveOutName', { name })}
            onPress={() => onChoose(isLeftOut ? undefined : 'skip')}
          />
        </Row>
      )}
    </Card>
  );
}
