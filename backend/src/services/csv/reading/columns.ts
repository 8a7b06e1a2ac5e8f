import {
  columnKinds,
  isDateField,
  type ColumnKind,
  type ColumnMapping,
} from '@church-directory/core';
import { EXPORT_MARKS } from '../export';
import { unescapeFormula } from '../formulas';
import { isBlankDate } from './dates';
import { isMobileLabel, meansNothing, plainText } from './cells';
import { headerKey } from './headers';
import type { TableRow } from './table';

export interface Cell {
  header: string;
  text: string;
}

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
    const positions = this.positions.get(kind) ?? [];
    return positions.map((at) => this.cellAt(row, at, kind)).filter((cell) => cell !== undefined);
  }

  first(row: TableRow, kind: ColumnKind): Cell | undefined {
    for (const at of this.positions.get(kind) ?? []) {
      const cell = this.cellAt(row, at, kind);
      if (cell) return cell;
    }
  }

  phone(row: TableRow): Cell | undefined {
    const mobile = this.labelledPhones.find((at) => isMobileLabel(row.cells[at - 1] ?? ''));
    const labelled = mobile === undefined ? undefined : this.cellAt(row, mobile, 'phone');
    return this.first(row, 'mobile') ?? labelled ?? this.first(row, 'phone');
  }

  private cellAt(row: TableRow, at: number, kind: ColumnKind): Cell | undefined {
    const text = this.textAt(row, at, kind);
    return text ? { header: this.headers[at] ?? '', text } : undefined;
  }

  private textAt({ cells }: TableRow, at: number, kind: ColumnKind): string {
    const cell = cells[at];
    if (!cell) return '';
    if (this.isOwnExport) return unescapeFormula(cell);
    const text = plainText(cell);
    // Na and Null are real surnames.
    if (kind === 'firstName' || kind === 'lastName') return text;
    const isBlank = isDateField(kind) ? isBlankDate(text) : kind === 'familyId' && text === '0';
    return isBlank || meansNothing(text) ? '' : text;
  }
}
