import { IMPORT_LIMITS, type ColumnKind, type ColumnMapping } from '@church-directory/core';
import { headerKey, kindOfHeader } from './headers';
import { marksDeath, marksPrivacy, readRole, readStatus, readTick } from './marks';
import type { Table } from './table';

const MARITAL = /^(married|single|divorced|separated|widow|casad|solter|divorciad|viud|[msdw]$)/i;

function areStatuses(values: string[]): boolean {
  const distinct = [...new Set(values)];
  if (distinct.length === 0 || distinct.length > IMPORT_LIMITS.statuses / 2) return false;
  return !distinct.every((value) => MARITAL.test(value) || /^\d/.test(value));
}

/** "Children" often holds how many there are, and "Child" whether this is one. */
const areNames = (values: string[]) =>
  values.length === 0 ||
  values.some((value) => /^\p{L}/u.test(value) && readTick(value) === undefined);

/** What each column holds, going by its header and, where that has two meanings, by its values. */
export function guessMapping({ headers, rows }: Table): ColumnMapping {
  const keys = headers.map(headerKey);
  // What stands under no heading is a note, which may say that someone is not to be published.
  const kinds = headers.map((header) => (header ? kindOfHeader(header) : 'remarks'));
  const has = (kind: ColumnKind) => kinds.includes(kind);
  const valuesOf = (column: number) => rows.flatMap(({ cells }) => cells[column] || []);
  const revise = (pattern: RegExp, decide: (values: string[]) => ColumnKind | null) => {
    for (const [column, key] of keys.entries())
      if (kinds[column] && pattern.test(key)) kinds[column] = decide(valuesOf(column));
  };
  const keepIf = (kind: ColumnKind, holds: (values: string[]) => boolean) => {
    for (const column of kinds.keys())
      if (kinds[column] === kind && !holds(valuesOf(column))) kinds[column] = null;
  };
  const areNumbers = (values: string[]) =>
    values.length > 0 && values.every((v) => /^\d+$/.test(v));

  revise(/^(family|household|familia|hogar)$/, (values) =>
    areNumbers(values) ? 'familyId' : 'family',
  );
  if (!has('firstName') && !has('fullName'))
    revise(/^husbands?(first)?(name)?$/, () => 'firstName');
  const lacksLastName = has('firstName') && !has('lastName');
  if (lacksLastName) revise(/^familyname$/, () => 'lastName');
  revise(/^(name|nombre)$/, () =>
    has('lastName') && !has('firstName') ? 'firstName' : 'fullName',
  );
  revise(/^(home|work)$/, (values) => (values.some((v) => /\p{L}{4}/u.test(v)) ? null : 'phone'));
  // Beside a city, "Estado" is the state; elsewhere it is more often marital or membership status.
  revise(/^estado$/, (values) => (has('city') && !values.some(readStatus) ? 'region' : 'status'));
  revise(/^headofhousehold$/, (values) =>
    has('firstName') || !areNames(values) ? 'role' : 'fullName',
  );
  keepIf('remarks', (values) => values.some((value) => marksDeath(value) || marksPrivacy(value)));
  keepIf('status', areStatuses);
  keepIf('spouse', areNames);
  keepIf('children', areNames);
  keepIf('role', (values) => values.some(readRole));
  // "Baptized" and "Joined" often hold yes or no.
  for (const kind of ['baptismDate', 'joinDate'] as const)
    keepIf(kind, (values) => values.length === 0 || values.some((value) => /\d\d/.test(value)));
  keepIf('listed', (values) => values.some((value) => readTick(value) !== undefined));

  const hasBothNames = has('firstName') && has('lastName');
  const hasWholeAddress = keys.includes('address1formatted');
  return kinds.map((kind, column) => {
    const key = keys[column] ?? '';
    if (kind === 'fullName' && (hasBothNames || kinds.indexOf(kind) < column)) return null;
    if (hasWholeAddress && /^address1(?!formatted)./.test(key)) return null;
    return kind;
  });
}
