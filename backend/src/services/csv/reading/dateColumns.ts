import {
  dateFields,
  isCalendarDate,
  type CalendarDate,
  type DateOrder,
  type DateQuestion,
} from '@church-directory/core';
import type { StoredPerson } from '../directory';
import type { Columns } from './columns';
import { meaningsOf, possibleOrders, readingsOf, type Readings } from './dates';
import type { TableRow } from './table';

interface FileDates {
  /** The orders that the file's own dates leave open. */
  orders: DateOrder[];
  question: DateQuestion | null;
  /** Nothing for a date that is to be taken as it is. */
  readingsOf: (text: string) => Readings | undefined;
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

/** A spreadsheet rewrites an export's dates in its own order, which the stored ones give away. */
function bestFitting(orders: DateOrder[], pairs: [Readings, CalendarDate][]): DateOrder[] {
  const fits = orders.map(
    (order) =>
      pairs.filter(([readings, stored]) => readings[order]?.slice(-5) === stored.slice(-5)).length,
  );
  return orders.filter((_, at) => fits[at] === Math.max(...fits));
}

export function readDates(
  rows: TableRow[],
  columns: Columns,
  today: CalendarDate,
  people: StoredPerson[],
): FileDates {
  const exported = new Map(columns.isOwnExport ? people.map((person) => [person.id, person]) : []);
  const isStored = (text: string) => columns.isOwnExport && isCalendarDate(text);
  const dates = new Map<string, { line: number; readings: Readings }>();
  const rewritten: [Readings, CalendarDate][] = [];
  for (const row of rows) {
    for (const kind of [...dateFields, 'spouseBirthday'] as const) {
      const text = columns.first(row, kind)?.text;
      if (!text || isStored(text)) continue;
      const date = dates.get(text) ?? { line: row.line, readings: readingsOf(text, today) };
      dates.set(text, date);
      if (exported.size === 0 || kind === 'spouseBirthday') continue;
      const stored = exported.get(columns.first(row, 'id')?.text ?? '')?.[kind];
      if (stored) rewritten.push([date.readings, stored]);
    }
  }
  const orders = bestFitting(
    possibleOrders([...dates.values()].map(({ readings }) => readings)),
    rewritten,
  );
  return {
    orders,
    question: questionOf(dates, orders),
    readingsOf: (text) =>
      dates.get(text)?.readings ?? (isStored(text) ? undefined : readingsOf(text, today)),
  };
}
