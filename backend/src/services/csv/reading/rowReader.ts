import {
  personDetails,
  problemsOf,
  type CalendarDate,
  type ColumnKind,
  type DateOrder,
  type PersonField,
} from '@church-directory/core';
import type { z } from 'zod';
import type { RowProblem, RowProblemCode } from '../../../i18n/rowProblems';
import type { GroupEntry } from '../groupCell';
import { memoized } from '../memoized';
import { isGarbled, shortened } from './cells';
import type { Cell, Columns } from './columns';
import type { Readings } from './dates';
import type { Entry } from './entry';
import type { TableRow } from './table';

/** What has been learnt from the file as a whole, and what the admin has answered. */
export interface FileStyle {
  columns: Columns;
  today: CalendarDate;
  dateOrders: DateOrder[];
  /** Nothing for a date that is to be taken as it is. */
  readingsOf(text: string): Readings | undefined;
  groupsIn(cell: Cell): GroupEntry[];
  /** Counts a status such as Visitor, and says whether its people come in archived. */
  isArchivedStatus(status: string): boolean;
  /** A column of those to list has ticks and blanks, so that a blank is its no. */
  isBlankUnlisted: boolean;
  /** Most full names are like `Lyle Tarrow`, so a comma is more likely a list's. */
  firstNamesLead: boolean;
  omitsFaultyCells: boolean;
  parse: Parser;
}

type Rule = z.ZodType<string | null | undefined>;
/** Gives the value as it would be stored, or what is wrong with it. */
type Parser = (rule: Rule) => (text: string) => { value?: string; fault?: RowProblemCode };

export function createParser({ isOwnExport }: Columns): Parser {
  return memoized((rule) =>
    memoized((text) => {
      const parsed = rule.safeParse(text);
      if (!parsed.success) return { fault: problemsOf(parsed.error)[''] ?? 'invalid' };
      return !isOwnExport && isGarbled(text)
        ? { fault: 'garbled' }
        : { value: parsed.data ?? undefined };
    }),
  );
}

const REMARKS_KEPT = 8;
const LONGEST_QUOTE = 80;

/** Reads the cells of one row, and collects what is wrong with them. */
export class RowReader {
  readonly problems: RowProblem[] = [];
  readonly notes: RowProblem[] = [];
  /** Whether the row could be imported without its faulty cells. */
  isMendable = true;
  readonly isOwnExport: boolean;

  constructor(
    readonly row: TableRow,
    readonly style: FileStyle,
  ) {
    this.isOwnExport = style.columns.isOwnExport;
  }

  first(kind: ColumnKind): Cell | undefined {
    return this.style.columns.first(this.row, kind);
  }

  filled(kind: ColumnKind): Cell[] {
    return this.style.columns.filled(this.row, kind);
  }

  note(code: RowProblemCode, cell?: Cell): undefined {
    this.add(this.notes, code, cell);
  }

  /** For a cell that the row can do without. */
  report(code: RowProblemCode, cell?: Cell): undefined {
    if (this.style.omitsFaultyCells) this.note('omitted', cell);
    else this.add(this.problems, code, cell);
  }

  refuse(code: RowProblemCode, cell?: Cell): undefined {
    this.isMendable = false;
    this.add(this.problems, code, cell);
  }

  checked(rule: Rule, cell: Cell, text = cell.text): string | undefined {
    const { value, fault } = this.style.parse(rule)(text);
    return fault ? this.report(fault, cell) : value;
  }

  take({ details }: Entry, field: PersonField, cell: Cell | undefined, text = cell?.text): void {
    const value = cell && text && this.checked(personDetails.shape[field], cell, text);
    if (value) details[field] = value;
  }

  private add(list: RowProblem[], code: RowProblemCode, cell?: Cell): void {
    const value = cell && shortened(cell.text, LONGEST_QUOTE);
    const isKnown = list.some(
      (other) => other.code === code && other.value === value && other.column === cell?.header,
    );
    if (!isKnown && list.length < REMARKS_KEPT) list.push({ code, column: cell?.header, value });
  }
}

export function joined(cells: (Cell | undefined)[], separator: string): Cell | undefined {
  const filled = cells.filter((cell) => cell !== undefined);
  const [first, second] = filled;
  return first && second
    ? { ...first, text: filled.map(({ text }) => text).join(separator) }
    : first;
}
