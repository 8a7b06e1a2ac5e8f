export interface SizedRow {
  /** The same for the same row after a sync. */
  key: string;
  height: number;
}

/** How many rows after a vanished one are tried in its place. */
const STAND_INS = 8;

/**
 * Where each row of a list lies. Rows are drawn from their source only as far down as someone has
 * looked, so a list of 50,000 costs no more to show than one of 20.
 */
export class RowLayout<Row extends SizedRow> {
  private readonly rows: Row[] = [];
  /** One more than there are rows: the last is where the next row would start. */
  private readonly tops = [0];

  constructor(
    private readonly source: Iterator<Row>,
    private readonly count: number,
  ) {}

  at(position: number): Row | undefined {
    while (this.rows.length <= position) {
      const next = this.source.next();
      if (next.done) break;
      this.tops.push(this.tops[this.rows.length]! + next.value.height);
      this.rows.push(next.value);
    }
    return this.rows[position];
  }

  topOf(position: number): number {
    this.at(position - 1);
    return this.tops[position]!;
  }

  /** Exact once the last row was reached. Until then the rest count as average ones. */
  get height(): number {
    const known = this.rows.length;
    return known === 0 ? 0 : Math.round((this.tops[known]! / known) * this.count);
  }

  /** The row that lies at `y`, or the nearest one. */
  positionAt(y: number): number {
    while (this.tops[this.rows.length]! <= y && this.at(this.rows.length));
    let low = 0;
    for (let high = this.rows.length - 1; low < high;) {
      const middle = (low + high + 1) >> 1;
      if (this.tops[middle]! <= y) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** The positions of the rows that lie between two heights. */
  between(top: number, bottom: number): number[] {
    const first = this.positionAt(top);
    const length = this.at(first) ? this.positionAt(bottom) - first + 1 : 0;
    return Array.from({ length }, (_, step) => first + step);
  }

  /** The nearest position from `start` on, going by `step`, whose row is wanted. */
  find(isWanted: (row: Row) => boolean, start = 0, step = 1): number | undefined {
    for (let position = start, row; (row = this.at(position)); position += step)
      if (isWanted(row)) return position;
  }

  /** Where this list shows what `earlier` showed at `y`. */
  samePlace(earlier: RowLayout<Row>, y: number): number {
    const first = earlier.positionAt(y);
    for (let before = first; before <= first + STAND_INS && earlier.at(before); before++) {
      const { key } = earlier.at(before)!;
      const now = this.find((row) => row.key === key);
      if (now !== undefined) return y + this.topOf(now) - earlier.topOf(before);
    }
    return y;
  }
}
