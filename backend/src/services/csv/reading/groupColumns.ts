import { readGroupCell, separatesWithoutCommas, type GroupEntry } from '../groupCell';
import { memoized } from '../memoized';
import { nameKey } from '../nameKey';
import type { Cell, Columns } from './columns';
import { readTick } from './marks';
import type { TableRow } from './table';

const LEADER = /^(leader|l[ií]der|lead|chair|l)$/i;
const COMMA_OUTSIDE_BRACKETS = /,(?![^()]{0,30}\))/g;

/** How this file's cells name groups: as lists, or as ticks under a group's name. */
export function groupReader(
  rows: TableRow[],
  columns: Columns,
  groupNames: string[],
): (cell: Cell) => GroupEntry[] {
  const listColumns = new Set<number>();
  let commasAreText = false;
  for (const row of rows) {
    for (const { column, text } of columns.filled(row, 'groups')) {
      if (columns.isOwnExport || (readTick(text) === undefined && !LEADER.test(text)))
        listColumns.add(column);
      commasAreText ||= separatesWithoutCommas(text);
    }
  }
  const known = new Set(groupNames.map(nameKey));
  const isKnown = ({ name }: GroupEntry) => known.has(nameKey(name));
  const splitAtCommas = (text: string) => readGroupCell(text.replace(COMMA_OUTSIDE_BRACKETS, ';'));

  /** `Choir, Ushers` is two groups where both exist, whatever else the file does with commas. */
  function split(group: GroupEntry): GroupEntry[] {
    if (!group.name.includes(',') || isKnown(group)) return [group];
    const parts = splitAtCommas(group.name);
    const last = parts.pop();
    if (!last || (commasAreText && ![...parts, last].every(isKnown))) return [group];
    return [...parts, { ...group, name: last.name }];
  }

  const readList = memoized((text: string) => readGroupCell(text).flatMap(split));
  return ({ column, header, text }) => {
    if (listColumns.has(column)) return readList(text);
    return readTick(text) === false
      ? []
      : [{ name: header, isLeader: LEADER.test(text) || undefined }];
  };
}
