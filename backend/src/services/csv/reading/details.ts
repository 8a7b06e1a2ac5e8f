import {
  futureDateProblems,
  hasYear,
  inFieldOrder,
  isDateField,
  personDetailFields,
  personFields,
  phoneField,
  type DateField,
  type HideableField,
  type PersonField,
} from '@church-directory/core';
import { firstEmail, firstPhone, isRoundedNumber } from './cells';
import type { Cell } from './columns';
import { hasShortYear, isSerialDate, meaningsOf } from './dates';
import type { Entry } from './entry';
import { marksPrivacy, withoutPrivacyMark } from './marks';
import { joined, type RowReader } from './rowReader';

export const LONGEST_CONTACT = 500;
/** These are read with the names, or from several columns. */
const READ_APART: PersonField[] = [
  'firstName',
  'lastName',
  'otherNames',
  'email',
  'phone',
  'address',
];
const OTHER_FIELDS = personDetailFields.filter((field) => !READ_APART.includes(field));

export function keepPrivate(entry: Entry, fields: HideableField[]): void {
  if (fields.length > 0)
    entry.privateFields = inFieldOrder([...(entry.privateFields ?? []), ...fields]);
}

/** The first cell that holds more than a mark such as "unlisted", which makes the field private. */
function unmarked(
  reader: RowReader,
  entry: Entry,
  field: HideableField,
  cells: (Cell | undefined)[],
): Cell | undefined {
  for (const cell of cells) {
    if (!cell) continue;
    if (cell.text.length > LONGEST_CONTACT) return reader.report('tooLong', cell);
    if (reader.isOwnExport || !marksPrivacy(cell.text)) return cell;
    const text = withoutPrivacyMark(cell.text);
    // An unlisted number in one column says nothing against the number in the next.
    if (!text && cell !== cells.at(-1)) continue;
    keepPrivate(entry, [field]);
    return text ? { ...cell, text } : undefined;
  }
}

export function readEmail(reader: RowReader, entry: Entry, cells: Cell[]): void {
  const cell = unmarked(reader, entry, 'email', cells);
  reader.take(entry, 'email', cell, cell && firstEmail(cell.text));
}

export function readPhone(reader: RowReader, entry: Entry, cells: Cell[]): void {
  const cell = unmarked(reader, entry, 'phone', cells);
  if (!cell) return;
  if (isRoundedNumber(cell.text)) return reader.report('roundedPhone', cell);
  const isStored = reader.isOwnExport && phoneField.safeParse(cell.text).success;
  reader.take(entry, 'phone', cell, isStored ? cell.text : firstPhone(cell.text));
}

function readAddress(reader: RowReader, entry: Entry): void {
  const street = unmarked(reader, entry, 'address', [joined(reader.filled('address'), ', ')]);
  const area = joined([reader.first('region'), reader.first('postalCode')], ' ');
  const local = [street, reader.first('city'), area];
  // Outlook fills in the country even where it has no address.
  if (!local.some(Boolean)) return;
  reader.take(entry, 'address', joined([...local, reader.first('country')], ', '));
  if (!street) entry.hasNoStreet = true;
}

export function readDate(reader: RowReader, entry: Entry, field: DateField, cell?: Cell): void {
  if (!cell) return;
  const { style } = reader;
  const mayLackYear = personFields[field].input === 'birthday';
  const readings = style.readingsOf(cell.text);
  const [date, other] = readings ? meaningsOf(readings, style.dateOrders) : [cell.text];
  if (other) return reader.refuse('dateOrder', cell);
  if (!date && (readings?.mdy ?? readings?.dmy)) return reader.report('otherOrder', cell);
  if (!date && isSerialDate(cell.text)) return reader.report('serialDate', cell);
  if (!date) return reader.report(mayLackYear ? 'birthday' : 'date', cell);
  const future = futureDateProblems({ [field]: date }, style.today)[field];
  if (future) return reader.report(future, cell);
  if (!mayLackYear && !hasYear(date)) return reader.report('date', cell);
  entry.details[field] = date;
  if (hasYear(date) && hasShortYear(cell.text)) (entry.shortYears ??= []).push(field);
}

/** All of a person's fields but their names. */
export function readDetails(reader: RowReader, entry: Entry): void {
  readEmail(reader, entry, reader.filled('email'));
  readPhone(reader, entry, reader.style.columns.phones(reader.row));
  readAddress(reader, entry);
  for (const field of OTHER_FIELDS) {
    if (isDateField(field)) readDate(reader, entry, field, reader.first(field));
    else reader.take(entry, field, reader.first(field));
  }
}
