import { alphabeticalOrder, type SortNames } from './alphabetical';
import type { NamedRow, PersonRow } from './types';

/** Rows in alphabetical order. The indexes know a row by its rank here, so they outlive the rows. */
export interface Listing<Row> {
  rows: Row[];
  /** For each rank, the row's position in what was given. */
  order: Int32Array;
  /** Whether every rank has the id and the names that it had in the previous listing. */
  isUnchanged: boolean;
}

interface Kind<Row> {
  sortNames(rows: readonly Row[]): SortNames;
  areNamedAlike(left: Row, right: Row): boolean;
}

export const PEOPLE: Kind<PersonRow> = {
  sortNames: (people) => [people.map((one) => one.lastName), people.map((one) => one.firstName)],
  areNamedAlike: (left, right) =>
    left.lastName === right.lastName &&
    left.firstName === right.firstName &&
    left.otherNames === right.otherNames,
};

export const FAMILIES_OR_GROUPS: Kind<NamedRow> = {
  sortNames: (rows) => [rows.map((row) => row.name)],
  areNamedAlike: (left, right) => left.name === right.name && left.type === right.type,
};

/** The previous order, if it still holds. A delta leaves rows in place; a full sync may not. */
function keptOrder<Row extends { id: string }>(
  kind: Kind<Row>,
  given: readonly Row[],
  { rows, order }: Listing<Row>,
): Int32Array | undefined {
  if (rows.length !== given.length) return undefined;
  let kept = order;
  if (rows.some(({ id }, rank) => given[order[rank]!]!.id !== id)) {
    const positionOf = new Map(given.map(({ id }, position) => [id, position]));
    kept = order.map((_, rank) => positionOf.get(rows[rank]!.id) ?? -1);
    if (kept.includes(-1)) return undefined;
  }
  return rows.every((row, rank) => kind.areNamedAlike(row, given[kept[rank]!]!)) ? kept : undefined;
}

export function list<Row extends { id: string }>(
  kind: Kind<NoInfer<Row>>,
  given: readonly Row[],
  previous?: Listing<Row>,
): Listing<Row> {
  const kept = previous && keptOrder(kind, given, previous);
  const order = kept ?? alphabeticalOrder(given, kind.sortNames(given));
  return { rows: given.map((_, rank) => given[order[rank]!]!), order, isUnchanged: !!kept };
}
