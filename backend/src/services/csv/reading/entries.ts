import {
  dateFields,
  isCalendarDate,
  type CalendarDate,
  type ColumnMapping,
  type DateOrder,
  type DateQuestion,
} from '@church-directory/core';
import { Refusal } from '../../../refusal';
import { separatesWithoutCommas } from '../groupCell';
import { nameKey } from '../nameKey';
import { Columns } from './columns';
import { meaningsOf, possibleOrders, readingsOf, type Readings } from './dates';
import { readEntry, type Entry, type FileStyle } from './entry';
import type { Table } from './table';

export interface EntryList {
  entries: Entry[];
  /** In our own export, rows with different ids are different people, however alike. */
  isOwnExport: boolean;
}

interface Circumstances {
  today: CalendarDate;
  dateOrder?: DateOrder;
  /** The names of the church's groups. */
  groupNames: string[];
}

const MEMBERSHIP_LIMIT = 50_000;

export function readEntries(
  { headers, rows }: Table,
  mapping: ColumnMapping,
  { today, dateOrder, groupNames }: Circumstances,
): EntryList & { dateQuestion: DateQuestion | null } {
  const columns = new Columns(headers, mapping);
  const dates = new Map<string, { line: number; readings: Readings }>();
  for (const row of rows) {
    for (const kind of dateFields) {
      const text = columns.first(row, kind)?.text;
      if (!text || dates.has(text) || (columns.isOwnExport && isCalendarDate(text))) continue;
      dates.set(text, { line: row.line, readings: readingsOf(text, today) });
    }
  }
  const orders = possibleOrders([...dates.values()].map(({ readings }) => readings));
  const commasAreText = rows.some((row) =>
    columns.filled(row, 'groups').some(({ text }) => separatesWithoutCommas(text)),
  );
  const knownGroups = new Set(groupNames.map(nameKey));
  const style: FileStyle = {
    columns,
    today,
    dateOrders: dateOrder ? [dateOrder] : orders,
    readingsOf: (text) => dates.get(text)?.readings,
    splitsAtCommas: (text) => !commasAreText && !knownGroups.has(nameKey(text)),
  };

  let memberships = 0;
  const entries = rows.map((row) => {
    const entry = readEntry(row, style);
    memberships += entry.groups?.length ?? 0;
    if (memberships > MEMBERSHIP_LIMIT) throw new Refusal('csv_too_many_groups');
    return entry;
  });
  return { entries, isOwnExport: columns.isOwnExport, dateQuestion: questionOf(dates, orders) };
}

function questionOf(
  dates: Map<string, { line: number; readings: Readings }>,
  orders: DateOrder[],
): DateQuestion | null {
  let question: DateQuestion | null = null;
  for (const [value, { line, readings }] of dates) {
    if (meaningsOf(readings, orders).length < 2) continue;
    const offered = orders.flatMap((order) => {
      const date = readings[order];
      return date ? { order, date } : [];
    });
    if (offered.length > (question?.readings.length ?? 0))
      question = { line, value, readings: offered };
  }
  return question;
}
