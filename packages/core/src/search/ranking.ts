import { Buckets } from './buckets';
import { nameKeys } from './fold';
import { KeyTable, PrefixIndex, type Column } from './keyTable';
import { RankSet } from './rankSet';

/**
 * Puts rows in alphabetical order and finds them by name. It knows a row only by its rank in that
 * order, so it outlives the row objects. Only the order is worked out at once.
 */
export class Ranking {
  /** For each rank, the row's position in what was given. */
  readonly order: Int32Array;
  private readonly table: KeyTable;
  private readonly found: RankSet;
  private prefixIndex?: PrefixIndex;
  private rankOfId?: Map<string, number>;

  /** Rows are ordered by the `sorted` columns and then by id; the `others` are only searched. */
  constructor(
    private readonly ids: string[],
    sorted: Column[],
    others: Column[],
  ) {
    this.table = new KeyTable([...sorted, ...others], nameKeys);
    const wholeNames = this.table.places
      .slice(0, sorted.length)
      .map((column) => column.map((places) => places[0]!));
    this.order = sortRows(wholeNames, this.table.keys.length, ids);
    this.found = new RankSet(ids.length);
  }

  get names(): PrefixIndex {
    return (this.prefixIndex ??= new PrefixIndex(this.table, this.order));
  }

  get ranks(): ReadonlyMap<string, number> {
    if (!this.rankOfId) {
      const ranks = (this.rankOfId = new Map<string, number>());
      this.order.forEach((row, rank) => ranks.set(this.ids[row]!, rank));
    }
    return this.rankOfId;
  }

  /** The ranks, in order, of the rows whose own names match each of one or more terms. */
  matching(terms: string[]): number[] {
    const { found, names } = this;
    let ranks = found.add(names.find(terms[0]!)).drain();
    for (let at = 1; at < terms.length && ranks.length > 0; at++) {
      ranks = found.add(names.find(terms[at]!)).keep(ranks);
    }
    return ranks;
  }
}

/** A radix sort by the places of the rows' names, so that only namesakes are ever compared. */
function sortRows(columns: number[][], placeCount: number, ids: string[]): Int32Array {
  let order: Int32Array = new Int32Array(ids.length).map((_, row) => row);
  for (const column of [...columns].reverse()) {
    const places = order.map((row) => column[row]!);
    order = new Buckets(placeCount, places, order).items;
  }

  const areNamesakes = (left: number, right: number) =>
    columns.every((column) => column[left] === column[right]);
  for (let first = 0, end = 1; first < order.length; first = end++) {
    while (end < order.length && areNamesakes(order[first]!, order[end]!)) end++;
    if (end - first > 1) order.subarray(first, end).sort((a, b) => (ids[a]! < ids[b]! ? -1 : 1));
  }
  return order;
}
