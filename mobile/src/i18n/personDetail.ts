import { isDateField, type PersonField } from '@church-directory/core';
import { formatDate } from './dates';

/** One of a person's details as it is read, or `null` if it is empty. */
export function formatDetail(field: PersonField, value: string | null | undefined): string | null {
  if (!value) return null;
  return isDateField(field) ? formatDate(value) : value;
}
