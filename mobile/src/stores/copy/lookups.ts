import { groupBy } from '@church-directory/core';

/** Builds a look-up once per list. A sync keeps the identity of the lists it does not change. */
function oncePerList<Row, Lookup>(
  build: (rows: readonly Row[]) => Lookup,
): (rows: readonly Row[]) => Lookup {
  const built = new WeakMap<object, Lookup>();
  return (rows) => {
    const lookup = built.get(rows) ?? build(rows);
    built.set(rows, lookup);
    return lookup;
  };
}

const indexById = oncePerList((rows: readonly { id: string }[]) => {
  const byId = new Map<string, object>();
  for (const row of rows) byId.set(row.id, row);
  return byId;
});

export function findById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | null | undefined,
): Row | undefined {
  return id ? (indexById(rows).get(id) as Row | undefined) : undefined;
}

const NONE: readonly never[] = [];

/** The lists it returns keep their identity, so they can be selected straight from the copy. */
function finderBy<Field extends string>(field: Field) {
  type Keyed = Record<Field, string | null>;
  const index = oncePerList((rows: readonly Keyed[]) => groupBy(rows, (row) => row[field]));
  return <Row extends Keyed>(rows: readonly Row[], id: string): readonly Row[] =>
    (index(rows).get(id) as Row[] | undefined) ?? NONE;
}

export const rowsOfPerson = finderBy('personId');
export const rowsOfFamily = finderBy('familyId');
export const rowsOfGroup = finderBy('groupId');
