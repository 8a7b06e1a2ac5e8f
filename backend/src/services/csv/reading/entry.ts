import {
  dateFields,
  futureDateProblems,
  hasYear,
  nameField,
  personDetails,
  phoneField,
  problemsOf,
  type CalendarDate,
  type DateOrder,
  type Person,
  type PersonDetails,
} from '@church-directory/core';
import type { z } from 'zod';
import type { RowProblem, RowProblemCode } from '../../../i18n/rowProblems';
import { readGroupCell, type GroupEntry } from '../groupCell';
import { firstEmail, firstPhone, isGarbled, isRoundedNumber, readStatus } from './cells';
import type { Cell, Columns } from './columns';
import { isSerialDate, meaningsOf, type Readings } from './dates';
import { nameStyleOf, splitFullName } from './fullNames';
import { headerKey } from './headers';
import type { TableRow } from './table';

/** What one row says, in the directory's own terms. Blank and faulty cells are absent. */
export interface Entry {
  line: number;
  details: { [Field in keyof PersonDetails]?: string };
  id?: string;
  familyId?: string;
  family?: string;
  groups?: GroupEntry[];
  status?: Person['status'];
  problems?: RowProblem[];
}

/** What has been learnt from the file as a whole. */
export interface FileStyle {
  columns: Columns;
  today: CalendarDate;
  dateOrders: DateOrder[];
  /** Nothing for a date that is to be taken as it is. */
  readingsOf(text: string): Readings | undefined;
  splitsAtCommas(groupCell: string): boolean;
}

const LONGEST_CELL = 5000;

const joined = (cells: (Cell | undefined)[], separator: string): Cell | undefined => {
  const filled = cells.filter((cell) => cell !== undefined);
  const [first] = filled;
  return first && { header: first.header, text: filled.map(({ text }) => text).join(separator) };
};

class EntryReader {
  readonly entry: Entry;
  private readonly columns: Columns;

  constructor(
    private readonly row: TableRow,
    private readonly style: FileStyle,
  ) {
    this.entry = { line: row.line, details: {} };
    this.columns = style.columns;
  }

  report(code: RowProblemCode, cell?: Cell): undefined {
    const problem: RowProblem = { code, column: cell?.header, value: cell?.text.slice(0, 80) };
    (this.entry.problems ??= []).push(problem);
  }

  readNames(): void {
    const first = this.columns.first(this.row, 'firstName');
    const last = joined(this.columns.filled(this.row, 'lastName'), ' ');
    const full = first && last ? undefined : this.fitting(this.columns.first(this.row, 'fullName'));
    const split = full && splitFullName(full.text, nameStyleOf(headerKey(full.header)));
    if (full && !split) return this.report('noName', full);
    this.take('firstName', first ?? full, first?.text ?? split?.firstName);
    this.take('lastName', last ?? full, last?.text ?? split?.lastName);
  }

  readContacts(): void {
    const email = this.fitting(this.columns.first(this.row, 'email'));
    this.take('email', email, email && firstEmail(email.text));

    const phone = this.fitting(this.columns.phone(this.row));
    if (!phone) return;
    if (isRoundedNumber(phone.text)) return this.report('roundedPhone', phone);
    const isStored = this.columns.isOwnExport && phoneField.safeParse(phone.text).success;
    this.take('phone', phone, isStored ? phone.text : firstPhone(phone.text));
  }

  readOtherNames(): void {
    this.take('otherNames', this.fitting(this.columns.first(this.row, 'otherNames')));
  }

  readAddress(): void {
    const { columns, row } = this;
    const area = joined([columns.first(row, 'region'), columns.first(row, 'postalCode')], ' ');
    const local = [...columns.filled(row, 'address'), columns.first(row, 'city'), area];
    // Outlook fills in the country even where it has no address.
    if (local.some(Boolean))
      this.take('address', joined([...local, columns.first(row, 'country')], ', '));
  }

  readDate(field: (typeof dateFields)[number]): void {
    const cell = this.columns.first(this.row, field);
    if (!cell) return;
    const readings = this.style.readingsOf(cell.text);
    const [date, other] = readings ? meaningsOf(readings, this.style.dateOrders) : [cell.text];
    if (other) return this.report('dateOrder', cell);
    if (!date && (readings?.mdy ?? readings?.dmy)) return this.report('otherOrder', cell);
    if (!date && isSerialDate(cell.text)) return this.report('serialDate', cell);
    if (!date) return this.report(field === 'birthday' ? 'birthday' : 'date', cell);
    const future = futureDateProblems({ [field]: date }, this.style.today)[field];
    if (future) return this.report(future, cell);
    if (field !== 'birthday' && !hasYear(date)) return this.report('date', cell);
    this.entry.details[field] = date;
  }

  readBelonging(): void {
    const { columns, row, entry } = this;
    entry.id = columns.first(row, 'id')?.text.toLowerCase();
    entry.familyId = columns.first(row, 'familyId')?.text.toLowerCase();
    const family = columns.first(row, 'family');
    entry.family = family && this.checked(nameField, family, family.text);

    const status = columns.first(row, 'status');
    entry.status = status && (readStatus(status.text) ?? this.report('status', status));

    for (const cell of columns.filled(row, 'groups')) {
      if (!this.fitting(cell)) continue;
      const list = this.style.splitsAtCommas(cell.text)
        ? cell.text.replaceAll(',', ';')
        : cell.text;
      for (const group of readGroupCell(list)) {
        const name = this.checked(nameField, cell, group.name);
        if (name) (entry.groups ??= []).push({ ...group, name });
      }
    }
  }

  private fitting(cell: Cell | undefined): Cell | undefined {
    return cell && cell.text.length > LONGEST_CELL ? this.report('tooLong', cell) : cell;
  }

  private checked(
    rule: z.ZodType<string | null | undefined>,
    cell: Cell,
    text: string,
  ): string | undefined {
    const parsed = rule.safeParse(text);
    if (!parsed.success) return this.report(problemsOf(parsed.error)[''] ?? 'invalid', cell);
    if (!this.columns.isOwnExport && isGarbled(text)) return this.report('garbled', cell);
    return parsed.data ?? undefined;
  }

  private take(field: keyof PersonDetails, cell: Cell | undefined, text = cell?.text): void {
    if (cell && text)
      this.entry.details[field] = this.checked(personDetails.shape[field], cell, text);
  }
}

export function readEntry(row: TableRow, style: FileStyle): Entry {
  const reader = new EntryReader(row, style);
  reader.readNames();
  if (row.cells.length > style.columns.headers.length) {
    // The cells may have slid into columns that are not theirs.
    reader.report('extraCells');
    return reader.entry;
  }
  reader.readContacts();
  reader.readOtherNames();
  reader.readAddress();
  for (const field of dateFields) reader.readDate(field);
  reader.readBelonging();
  return reader.entry;
}
