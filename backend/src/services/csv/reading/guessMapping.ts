import type { ColumnKind, ColumnMapping } from '@church-directory/core';
import { readStatus } from './cells';
import { headerKey, kindOfHeader } from './headers';
import type { Table } from './table';

/** What each column holds, going by its header and, where that has two meanings, by its values. */
export function guessMapping({ headers, rows }: Table): ColumnMapping {
  const keys = headers.map(headerKey);
  const kinds = headers.map(kindOfHeader);
  const has = (kind: ColumnKind) => kinds.includes(kind);
  const valuesOf = (column: number) => rows.flatMap(({ cells }) => cells[column] || []);
  const revise = (pattern: RegExp, decide: (values: string[]) => ColumnKind | null) => {
    for (const [column, key] of keys.entries())
      if (kinds[column] && pattern.test(key)) kinds[column] = decide(valuesOf(column));
  };
  const areStatuses = (values: string[]) => values.length > 0 && values.every(readStatus);
  const areNumbers = (values: string[]) =>
    values.length > 0 && values.every((v) => /^\d+$/.test(v));

  revise(/^(family|household|familia|hogar)$/, (values) =>
    areNumbers(values) ? 'familyId' : 'family',
  );
  revise(/^familyname$/, () => (has('firstName') && !has('lastName') ? 'lastName' : 'family'));
  revise(/^(name|nombre)$/, () =>
    has('lastName') && !has('firstName') ? 'firstName' : 'fullName',
  );
  revise(/^(status|estado)$/, (values) => (areStatuses(values) ? 'status' : null));
  revise(/^(home|work)$/, (values) => (values.some((v) => /\p{L}{4}/u.test(v)) ? null : 'phone'));
  // "Baptized" and "Joined" often hold yes or no.
  for (const [column, kind] of kinds.entries()) {
    const values = kind === 'baptismDate' || kind === 'joinDate' ? valuesOf(column) : [];
    if (values.length > 0 && !values.some((value) => /\d\d/.test(value))) kinds[column] = null;
  }
  // Beside a city, "Estado" is the state; elsewhere it is more often marital or membership status.
  const estado = keys.indexOf('estado');
  if (estado >= 0 && !kinds[estado] && has('city')) kinds[estado] = 'region';

  const hasBothNames = has('firstName') && has('lastName');
  const hasWholeAddress = keys.includes('address1formatted');
  return kinds.map((kind, column) => {
    const key = keys[column] ?? '';
    if (kind === 'fullName' && (hasBothNames || kinds.indexOf(kind) < column)) return null;
    if (hasWholeAddress && /^address1(?!formatted)./.test(key)) return null;
    return kind;
  });
}
