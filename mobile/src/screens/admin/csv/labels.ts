import {
  fullName,
  hideableFields,
  isDateField,
  personDetailFields,
  relationKinds,
  type ColumnKind,
  type ImportedField,
  type ImportRow,
} from '@church-directory/core';
import { t } from 'i18next';
import { formatDate } from '@/i18n/dates';

type DetailField = (typeof personDetailFields)[number];

const isDetail = (kind: string): kind is DetailField =>
  personDetailFields.some((field) => field === kind);

export function kindLabel(kind: ColumnKind | ImportedField | null): string {
  if (!kind) return t('csv.leftOut');
  return isDetail(kind) ? t(`common.field.${kind}`) : t(`csv.kind.${kind}`);
}

function relativesLabel(value: string): string {
  return relationKinds.reduce(
    (text, kind) => text.split(`(${kind})`).join(`(${t(`common.relation.${kind}`).toLowerCase()})`),
    value,
  );
}

/** Dates are spelt out, so that a day taken for a month is seen before it is saved. */
export function valueLabel(field: ImportedField, value: string): string {
  if (!value) return t('csv.emptied');
  if (field === 'unlisted') return t('csv.yes');
  if (field === 'relatives') return relativesLabel(value);
  if (field === 'privateFields')
    return hideableFields
      .filter((each) => value.includes(each))
      .map(kindLabel)
      .join(', ');
  if (field === 'status')
    return t(value === 'active' ? 'csv.status.active' : 'csv.status.archived');
  return isDateField(field) ? formatDate(value) : value.replaceAll('\n', ', ');
}

export function nameOf({ person, existing }: ImportRow): string {
  const { firstName, lastName } = person;
  if (firstName && lastName) return fullName({ firstName, lastName });
  return firstName ?? lastName ?? existing?.name ?? t('csv.noName');
}
