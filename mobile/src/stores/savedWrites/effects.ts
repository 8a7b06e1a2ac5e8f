import type { EndpointName } from '@church-directory/core';
import type { SavedWrite } from '@/api/client';

/** By call, what a write that the server accepted changes in something that the device holds. */
export type Effects<Held> = {
  [Name in EndpointName]?: (held: Held, write: SavedWrite<Name>) => Held;
};

export function withRow<Row extends { id: string }>(rows: Row[], row: Row): Row[] {
  return rows.some(({ id }) => id === row.id) ? withChange(rows, row.id, row) : [...rows, row];
}

export function withChange<Row extends { id: string }>(
  rows: Row[],
  id: string,
  change: Partial<NoInfer<Row>>,
): Row[] {
  return rows.map((row) => (row.id === id ? { ...row, ...change } : row));
}

export function withoutRow<Row extends { id: string }>(rows: Row[], id: string): Row[] {
  return rows.filter((row) => row.id !== id);
}
