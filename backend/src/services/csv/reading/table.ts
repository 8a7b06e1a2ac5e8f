import { IMPORT_LIMITS } from '@church-directory/core';
import Papa from 'papaparse';
import { Refusal } from '../../../refusal';
import { shortened } from './cells';
import { kindOfHeader } from './headers';

export interface TableRow {
  /** Its number in a spreadsheet, where a line break in a cell starts no new row. */
  line: number;
  /** Trimmed, and without the empty ones at the end. */
  cells: string[];
  /** How many cells it has with the empty ones. */
  width: number;
  /** Only some cells start with a space, as after a comma that was meant as text. */
  hasStraySpace: boolean;
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the header may stand, in rows that are not empty. */
const HEADER_DEPTH = 30;
/** A header is repeated in each problem of its column. */
const LONGEST_HEADER = 80;

interface Parsed {
  rows: TableRow[];
  /** Where parsing stopped because quotation marks did not pair up. */
  brokenLine?: number;
}

function hasStraySpace(cells: string[]): boolean {
  return (
    cells.some((cell) => cell[0] === ' ') && cells.some((cell, at) => at > 0 && /^\S/.test(cell))
  );
}

function parseRows(source: string, delimiter: string, limit: number): Parsed {
  // Papa Parse sees quotation marks only right after a separator; people type a space first.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const text = source.includes(' "') ? source.replace(quotedCell, '$1$2') : source;
  const parsed: Parsed = { rows: [] };
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      const cells = data.map((cell) => cell.trim());
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (errors.length > 0) parsed.brokenLine = line;
      else if (cells.length > 0)
        parsed.rows.push({ line, cells, width: data.length, hasStraySpace: hasStraySpace(data) });
      if (parsed.brokenLine || parsed.rows.length >= limit) parser.abort();
      line += 1;
    },
  });
  return parsed;
}

/** How many kinds of column a row names. Without a name column its words are values, like "Mobile". */
function kindsNamedBy({ cells }: TableRow): number {
  const kinds = new Set(
    cells.slice(0, IMPORT_LIMITS.columns).flatMap((c) => kindOfHeader(c) ?? []),
  );
  return kinds.has('firstName') || kinds.has('lastName') || kinds.has('fullName') ? kinds.size : 0;
}

/** The row that names the most kinds of column; failing that, the first too wide for a title. */
function findHeader(rows: TableRow[]): { index: number; known: number; width: number } {
  const top = rows.slice(0, HEADER_DEPTH);
  const counts = top.map(kindsNamedBy);
  const widths = top.map(({ cells }) => cells.filter(Boolean).length);
  const known = Math.max(0, ...counts);
  const widest = Math.max(0, ...widths);
  const index = known > 0 ? counts.indexOf(known) : widths.findIndex((n) => n > widest / 2);
  return { index, known, width: widths[index] ?? 0 };
}

function looksLikeData(cell: string): boolean {
  return /\w@\w|\d[\d ()./-]{5}\d/.test(cell);
}

function findSeparator(text: string): string {
  const top = text.trimStart().slice(0, 65_536);
  const scores = SEPARATORS.map((separator) => {
    const { known, width } = findHeader(parseRows(top, separator, HEADER_DEPTH).rows);
    return known * top.length + width;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readTable(file: string): Table {
  const text = file
    .replace(/\r\r?\n?/g, (ending) => (ending === '\r\r' ? '\n\n' : '\n'))
    // Old programs end a file with Ctrl-Z.
    .replace(/\cZ\n?$/, '')
    // Excel does not show this line as a row.
    .replace(/^"?sep=.*\n?/i, '');
  const limit = HEADER_DEPTH + IMPORT_LIMITS.rows + 1;
  const { rows, brokenLine } = parseRows(text, findSeparator(text), limit);
  if (brokenLine) throw new Refusal('csv_quotes', { values: { line: brokenLine } });

  const { index, known } = findHeader(rows);
  const headers = rows[index]?.cells ?? [];
  if (headers.length > IMPORT_LIMITS.columns) throw new Refusal('csv_too_many_columns');
  if (known === 0 && headers.some(looksLikeData)) throw new Refusal('csv_no_header');

  const body = rows.slice(index + 1);
  if (body.length > IMPORT_LIMITS.rows) throw new Refusal('csv_too_many_rows');
  // Lists that were printed or pasted together repeat their header.
  const people = body.filter(({ cells }) => headers.some((header, at) => cells[at] !== header));
  if (people.length === 0) throw new Refusal('csv_empty');

  // A spreadsheet pads the header to its widest row, so a column under no heading is still a column.
  const widest = Math.max(...people.map(({ cells }) => cells.length));
  const width = Math.min(widest, rows[index]?.width ?? 0, IMPORT_LIMITS.columns);
  return {
    headers: Array.from({ length: Math.max(width, headers.length) }, (_, at) =>
      shortened(headers[at] ?? '', LONGEST_HEADER),
    ),
    rows: people,
  };
}
