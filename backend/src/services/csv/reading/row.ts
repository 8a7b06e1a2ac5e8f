import { nameField } from '@church-directory/core';
import { LONGEST_CELL, type Cell } from './columns';
import { readDetails } from './details';
import type { Entry } from './entry';
import { readRole, readTick } from './marks';
import { readPeople } from './people';
import { relate, shareOut } from './rowHousehold';
import type { RowReader } from './rowReader';
import { readMark, readStanding } from './standing';

/** Cells under no heading are a note, unless a stray comma may have pushed values out of their columns. */
function readExtraCells(reader: RowReader, entry: Entry): void {
  const { cells, hasStraySpace } = reader.row;
  const { headers } = reader.style.columns;
  const extras = cells.slice(headers.length).filter(Boolean);
  if (extras.length === 0) return;
  const cell = { column: headers.length, header: '', text: extras.join(', ') };
  const isValue = extras.some((text) => /^([\d ()+./-]+|[^\s@]+@\S+)$/.test(text));
  if (hasStraySpace || isValue) reader.refuse('extraCells', cell);
  else if (!readMark(entry, cell.text)) reader.note('noHeading', cell);
}

function readGroups(reader: RowReader, entry: Entry, cell: Cell): void {
  if (cell.text.length > LONGEST_CELL) return reader.report('tooLong', cell);
  const groups = [];
  for (const group of reader.style.groupsIn(cell)) {
    const name = reader.checked(nameField, cell, group.name);
    if (!name) return;
    groups.push({ ...group, name });
  }
  if (groups.length > 0) entry.groups = [...(entry.groups ?? []), ...groups];
}

function readBelonging(reader: RowReader, entry: Entry): void {
  const idOf = (cell?: Cell) => cell?.text.slice(0, 100).toLowerCase();
  entry.id = idOf(reader.first('id'));
  entry.familyId = idOf(reader.first('familyId'));
  const family = reader.first('family');
  entry.family = family && reader.checked(nameField, family);
  const role = reader.first('role');
  entry.role = role && readRole(readTick(role.text) ? role.header : role.text.slice(0, 50));
  for (const cell of reader.filled('groups')) readGroups(reader, entry, cell);
  if (!reader.isOwnExport) return;
  const version = Number(reader.row.cells[reader.style.columns.headers.indexOf('version')]);
  if (version > 0) entry.version = version;
}

/** Everyone whom a row holds. `above` is the last name of the household that it may continue. */
export function readRow(
  reader: RowReader,
  above: string | undefined,
): { entries: [Entry, ...Entry[]]; isContinuation: boolean } {
  const people = readPeople(reader, above);
  const { named, spouse, children, isContinuation } = people;
  const [head] = named;
  const wasMarkedByName = head.isDeceased;
  readDetails(reader, head);
  readBelonging(reader, head);
  readStanding(reader, head);
  readExtraCells(reader, head);

  const entries: [Entry, ...Entry[]] = [...named, ...(spouse ? [spouse] : []), ...children];
  if (entries.length > 1) {
    for (const [at, entry] of entries.entries()) entry.key += `.${at + 1}`;
    if (named.length > 1 && head.isDeceased && !wasMarkedByName) reader.refuse('whoDied');
    shareOut(reader, people);
    relate(people);
  }
  for (const entry of entries) {
    if (entry.isDeceased) entry.status = 'archived';
    if (reader.problems.length > 0)
      entry.problems = reader.problems.slice(0, entry === head ? undefined : 1);
  }
  if (reader.notes.length > 0) head.notes = reader.notes;
  return { entries, isContinuation };
}
