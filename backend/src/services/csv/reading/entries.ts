import {
  IMPORT_LIMITS,
  type CalendarDate,
  type ColumnMapping,
  type DateOrder,
  type ImportPreview,
} from '@church-directory/core';
import { Refusal } from '../../../refusal';
import { AddressBook } from '../addresses';
import type { Directory } from '../directory';
import { familyKey, nameKey } from '../nameKey';
import { shortened } from './cells';
import { Columns } from './columns';
import { readDates } from './dateColumns';
import { streetAddressOf, type Entry, type EntryList } from './entry';
import { groupReader } from './groupColumns';
import { markHomes, type Block } from './homes';
import { readTick } from './marks';
import { mergeMentions } from './mentions';
import { doFirstNamesLead } from './nameLists';
import { readRow } from './row';
import { createParser, RowReader, type FileStyle } from './rowReader';
import type { Table, TableRow } from './table';

export interface Answers {
  dateOrder?: DateOrder;
  /** From an earlier file, so it counts only where this one's dates allow it. */
  formerDateOrder?: DateOrder;
  archivedStatuses: string[];
  omitFaultyCells: boolean;
}

export interface Reading extends Pick<ImportPreview, 'dateQuestion' | 'statuses' | 'mendable'> {
  list: EntryList;
  /** The answer in force. */
  dateOrder?: DateOrder;
  /** The order that the file's own dates show, which a file of one mended row may not. */
  evidentOrder?: DateOrder;
}

const MEMBERSHIP_LIMIT = 50_000;
const PEOPLE_LIMIT = 10_000;
const LONGEST_STATUS = 50;

const EXPORTED_ID = /^[\da-f-]{36}$/i;

/** A row with one of our ids is someone's own, and a lone word after an empty row may be a heading. */
function mayContinue(above: Block, row: TableRow, { columns }: FileStyle): boolean {
  if (columns.isOwnExport || EXPORTED_ID.test(columns.first(row, 'id')?.text ?? '')) return false;
  return above.at(-1)?.line === row.line - 1 || row.cells.filter(Boolean).length > 1;
}

/** Nothing in the row, such as another address, says that it is a household of its own. */
function fitsUnder([head]: Block, entry: Entry, addresses: AddressBook): boolean {
  const agree = (a?: string, b?: string) => !a || !b || a === b;
  const placeOf = (each: Entry) => addresses.placeOf(streetAddressOf(each));
  return (
    agree(head.familyId, entry.familyId) &&
    agree(head.family && familyKey(head.family), entry.family && familyKey(entry.family)) &&
    agree(placeOf(head), placeOf(entry))
  );
}

function readBlocks(
  rows: TableRow[],
  style: FileStyle,
  addresses: AddressBook,
): { blocks: Block[]; mendable: number } {
  const blocks: Block[] = [];
  const counts = { people: 0, memberships: 0, mendable: 0 };
  for (const row of rows) {
    const above = blocks.at(-1);
    let reader = new RowReader(row, style);
    let { entries, isContinuation } = readRow(
      reader,
      above && mayContinue(above, row, style) ? above[0].details.lastName : undefined,
    );
    if (above && isContinuation && !fitsUnder(above, entries[0], addresses))
      ({ entries, isContinuation } = readRow((reader = new RowReader(row, style)), undefined));

    if (above && isContinuation) {
      const [{ familyId, family }] = above;
      above.push(...entries.map((entry) => Object.assign(entry, { familyId, family })));
    } else blocks.push(entries);

    counts.people += entries.length;
    for (const { groups } of entries) counts.memberships += groups?.length ?? 0;
    const { firstName, lastName } = entries[0].details;
    if (reader.problems.length > 0 && reader.isMendable && firstName && lastName)
      counts.mendable += entries.length;
    if (counts.people > PEOPLE_LIMIT) throw new Refusal('csv_too_many_people');
    if (counts.memberships > MEMBERSHIP_LIMIT) throw new Refusal('csv_too_many_groups');
  }
  return { blocks, mendable: counts.mendable };
}

/** Counts the statuses whose meaning only the admin knows, as the rows are read. */
function statusCounter(archived: string[]) {
  const archivedKeys = new Set(archived.map(nameKey));
  const statuses = new Map<string, ImportPreview['statuses'][number]>();
  function isArchivedStatus(text: string): boolean {
    const status = shortened(text, LONGEST_STATUS);
    const key = nameKey(status);
    const counted = statuses.get(key) ?? { status, people: 0, isArchived: archivedKeys.has(key) };
    counted.people++;
    if (statuses.set(key, counted).size > IMPORT_LIMITS.statuses)
      throw new Refusal('csv_too_many_statuses');
    return counted.isArchived;
  }
  return { statuses, isArchivedStatus };
}

export function readEntries(
  { headers, rows }: Table,
  mapping: ColumnMapping,
  answers: Answers,
  directory: Directory,
  today: CalendarDate,
): Reading {
  const columns = new Columns(headers, mapping);
  const { isOwnExport } = columns;
  const dates = readDates(rows, columns, today, directory.people);
  const dateOrder =
    answers.dateOrder ??
    dates.orders.find((order) => dates.question && order === answers.formerDateOrder);
  const { statuses, isArchivedStatus } = statusCounter(answers.archivedStatuses);
  const groupNames = [...directory.groups.values()].map(({ name }) => name);
  const addresses = new AddressBook();

  const { blocks, mendable } = readBlocks(
    rows,
    {
      columns,
      today,
      dateOrders: dateOrder ? [dateOrder] : dates.orders,
      readingsOf: dates.readingsOf,
      groupsIn: groupReader(rows, columns, groupNames),
      isArchivedStatus,
      isBlankUnlisted: !rows.some(
        (row) => readTick(columns.first(row, 'listed')?.text ?? '') === false,
      ),
      firstNamesLead: doFirstNamesLead(
        rows.map((row) => columns.first(row, 'fullName')?.text ?? ''),
      ),
      omitsFaultyCells: answers.omitFaultyCells,
      parse: createParser(columns),
    },
    addresses,
  );
  markHomes(blocks, addresses);
  const exported = isOwnExport ? mapping.filter((kind) => kind !== null) : [];
  return {
    list: { entries: mergeMentions(blocks.flat(), addresses), isOwnExport, exported },
    dateQuestion: dates.question,
    dateOrder,
    evidentOrder: dates.orders.length === 1 ? dates.orders[0] : undefined,
    statuses: [...statuses.values()],
    mendable,
  };
}
