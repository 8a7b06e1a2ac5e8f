import {
  fullName,
  importedFields,
  type ImportAction,
  type ImportChoices,
  type ImportRow,
} from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/form/Choice';
import type { Mood } from '@/components/ui/moods';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { kindLabel, valueLabel } from './labels';

type Decision = ImportChoices[string];

const MOODS: Record<ImportAction, Mood> = {
  error: 'danger',
  choice: 'warning',
  update: 'info',
  create: 'success',
  unchanged: 'info',
};

/** Whether the admin may say that the row is, or is not, someone in the directory. */
export function offersChoice({ action, existing }: ImportRow): boolean {
  return action === 'choice' || (action === 'create' && existing !== undefined);
}

/** What a commit would do with the row. */
export function outcomeOf(row: ImportRow, decision?: Decision): ImportAction {
  if (!offersChoice(row) || !decision) return row.action;
  return decision === 'add' ? 'create' : 'update';
}

function Problems({ errors }: Pick<ImportRow, 'errors'>): ReactElement[] {
  const { t } = useTranslation();
  return errors.map(({ column, value, message }, index) => (
    <Column key={index}>
      {value ? <Text look="label">{t('csv.cell', { column, value })}</Text> : null}
      <Text tone="danger">{message}</Text>
    </Column>
  ));
}

function Values({ row, isUpdate }: { row: ImportRow; isUpdate: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const written = importedFields.flatMap((field) => {
    const after = row.person[field];
    return after ? { field, before: null, after } : [];
  });
  const lines = (isUpdate ? (row.existing?.changes ?? []) : written).map(
    ({ field, before, after }) =>
      t(before ? 'csv.changed' : 'csv.added', {
        field: kindLabel(field),
        before: before && valueLabel(field, before),
        after: valueLabel(field, after),
      }),
  );
  return isUpdate ? (
    <Text>{lines.join('\n')}</Text>
  ) : (
    <Text look="caption">{lines.join('  ·  ')}</Text>
  );
}

interface RowCardProps {
  row: ImportRow;
  decision?: Decision;
  onDecide?: (decision: Decision) => void;
}

export function RowCard({ row, decision, onDecide }: RowCardProps): ReactElement {
  const { t } = useTranslation();
  const { line, action, person, errors, existing } = row;
  const { firstName, lastName } = person;
  const name = firstName && lastName ? fullName({ firstName, lastName }) : (firstName ?? lastName);
  const outcome = outcomeOf(row, decision);
  return (
    <Card>
      <Row>
        <Column grow>
          <Text look="title">{name ?? existing?.name ?? t('csv.noName')}</Text>
          <Text look="caption">{t('csv.line', { line })}</Text>
        </Column>
        <Badge mood={MOODS[outcome]} label={t(`csv.action.${outcome}`)} />
      </Row>
      <Problems errors={errors} />
      {onDecide && offersChoice(row) && (
        <Choice
          label={t(action === 'choice' ? 'csv.sameEmail' : 'csv.sameName', {
            name: existing?.name,
          })}
          options={[
            { value: 'update', label: t('csv.samePerson') },
            { value: 'add', label: t('csv.otherPerson') },
          ]}
          value={decision ?? (action === 'create' ? 'add' : undefined)}
          onChange={onDecide}
        />
      )}
      {outcome !== 'error' && outcome !== 'unchanged' && (
        <Values row={row} isUpdate={outcome === 'update'} />
      )}
    </Card>
  );
}
