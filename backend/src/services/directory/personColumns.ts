import { personDetailFields } from '@church-directory/core';
import { Prisma } from '../../generated/client';

/** A list in SQL with one item for each field of a person, given its quoted column. */
export function forEachDetail(item: (column: string) => string): Prisma.Sql {
  return Prisma.raw(personDetailFields.map((field) => item(`"${field}"`)).join(', '));
}

export const DETAIL_COLUMNS = forEachDetail((column) => column);
