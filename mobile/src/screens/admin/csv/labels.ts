import {
  isDateField,
  personDetailFields,
  type ColumnKind,
  type ImportedField,
} from '@church-directory/core';
import { t } from 'i18next';
import { formatDate } from '@/i18n/dates';

type DetailField = (typeof personDetailFields)[number];

const isDetail = (kind: ColumnKind): kind is DetailField =>
  personDetailFields.some((field) => field === kind);

export function kindLabel(kind: ColumnKind | null): string {
  if (!kind) return t('csv.leftOut');
  return isDetail(kind) ? t(`common.field.${kind}`) : t(`csv.kind.${kind}`);
}

/** Dates are spelt out, so that a day taken for a month is seen before it is saved. */
export function valueLabel(field: ImportedField, value: string): string {
  if (field === 'status')
    return t(value === 'active' ? 'csv.status.active' : 'csv.status.archived');
  return isDateField(field) ? formatDate(value) : value.replaceAll('\n', ', ');
}
