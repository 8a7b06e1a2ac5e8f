import {
  columnKinds,
  isDateField,
  type ColumnKind,
  type ColumnMapping,
} from '@church-directory/core';
import { EXPORT_MARKS } from '../export';
import { unescapeFormula } from '../formulas';
import { isBlankDate } from './dates';
import { isMobileLabel, meansNothing, plainText, shortened } from './cells';
import { headerKey } from './headers';
import type { TableRow } from './table';

export interface Cell {
  column: number;
  header: string;
  text: string;
}

/** Nothing longer can be stored, and patterns should not have to search it. */
export const LONGEST_CELL = 5000;

/** Finds a row's cells by what they hold. */
export class Columns {
  /** Our own export holds stored values, which are taken as they are, not tidied or second-guessed. */
  readonly isOwnExport: boolean;
  private readonly positions: Map<ColumnKind, number[]>;
  /** Google Contacts says in the column before a phone number what kind it is. */
  private readonly labelledPhones: number[];

  constructor(
    readonly headers: string[],
    mapping: ColumnMapping,
  ) {
    this.isOwnExport = EXPORT_MARKS.every((header) => headers.includes(header));
    const keys = headers.map(headerKey);
    this.positions = new Map(
      columnKinds.map((kind) => [kind, [...mapping.keys()].filter((at) => mapping[at] === kind)]),
    );
    // Planning Center has the legal "Given Name" before the "First Name" that a person goes by.
    const isLegal = (at: number) => Number(keys[at] === 'givenname');
    this.positions.get('firstName')?.sort((a, b) => isLegal(a) - isLegal(b));
    this.labelledPhones = (this.positions.get('phone') ?? []).filter((at) =>
      /^phone\d(label|type)$/.test(keys[at - 1] ?? ''),
    );
  }

  /** The cells of this kind that hold something, in the order in which they count. */
  filled(row: TableRow, kind: ColumnKind): Cell[] {
    const cells: Cell[] = [];
    for (const at of this.columnsOf(kind)) {
      const cell = this.cellAt(row, at, kind);
      if (cell) cells.push(cell);
    }
    return cells;
  }

  first(row: TableRow, kind: ColumnKind): Cell | undefined {
    for (const at of this.columnsOf(kind)) {
      const cell = this.cellAt(row, at, kind);
      if (cell) return cell;
    }
  }

  /** Mobile numbers first. */
  phones(row: TableRow): Cell[] {
    const isMobile = ({ column }: Cell) =>
      Number(this.labelledPhones.includes(column) && isMobileLabel(row.cells[column - 1] ?? ''));
    const others = this.filled(row, 'phone').sort((a, b) => isMobile(b) - isMobile(a));
    return [...this.filled(row, 'mobile'), ...others];
  }

  columnsOf(kind: ColumnKind): number[] {
    return this.positions.get(kind) ?? [];
  }

  private cellAt(row: TableRow, at: number, kind: ColumnKind): Cell | undefined {
    const text = this.textAt(row, at, kind);
    return text ? { column: at, header: this.headers[at] ?? '', text } : undefined;
  }

  private textAt({ cells }: TableRow, at: number, kind: ColumnKind): string {
    const cell = shortened(cells[at] ?? '', LONGEST_CELL + 1);
    if (!cell) return '';
    if (this.isOwnExport) return unescapeFormula(cell);
    const text = plainText(cell);
    // Na and Null are real surnames.
    if (kind === 'firstName' || kind === 'lastName') return text;
    const isDate = isDateField(kind) || kind === 'deceased' || kind === 'spouseBirthday';
    const isBlank = isDate ? isBlankDate(text) : kind === 'familyId' && text === '0';
    return isBlank || meansNothing(text) ? '' : text;
  }
}
