import type { PersonDetails } from '@church-directory/core';
import { formatDate } from './dates';

export const dateDetails: (keyof PersonDetails)[] = [
  'birthday',
  'anniversary',
  'baptismDate',
  'joinDate',
];

/** One of a person's details as it is read, or `null` if it is empty. */
export function formatDetail(
  field: keyof PersonDetails,
  value: string | null | undefined,
): string | null {
  if (!value) return null;
  return dateDetails.includes(field) ? formatDate(value) : value;
}
