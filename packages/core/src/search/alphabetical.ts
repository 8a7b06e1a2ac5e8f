import { foldName } from './fold';

/** A name of every row, and perhaps a second that settles ties. */
export type SortNames = [string[]] | [string[], string[]];

/** Each name's place among the distinct folded names. A spelling is folded once, however common. */
function placesOf(names: string[]): number[] {
  const spellings = [...new Set(names)];
  const folded = spellings.map(foldName);
  const placeOfFolded = new Map<string, number>();
  // With no comparator the sort stays in native code, which counts on a phone without a JIT.
  [...folded].sort().forEach((name, place) => placeOfFolded.set(name, place));
  const placeOfSpelling = new Map<string, number>();
  spellings.forEach((name, at) => placeOfSpelling.set(name, placeOfFolded.get(folded[at]!)!));
  return names.map((name) => placeOfSpelling.get(name)!);
}

/** A counting sort, which keeps the order of positions with equal places. */
function sortByPlace(positions: Int32Array, places: number[]): Int32Array {
  const count = positions.length;
  const ends = new Int32Array(count);
  for (let at = 0; at < count; at++) ends[places[at]!]!++;
  for (let place = 1; place < count; place++) ends[place]! += ends[place - 1]!;
  const sorted = new Int32Array(count);
  for (let at = count - 1; at >= 0; at--) sorted[--ends[places[positions[at]!]!]!] = positions[at]!;
  return sorted;
}

/**
 * The rows' positions in the order of each column of names in turn, and then of id. It is a radix
 * sort, so only namesakes are ever compared.
 */
export function alphabeticalOrder(rows: readonly { id: string }[], columns: SortNames): Int32Array {
  const places = columns.map(placesOf);
  const order = places.reduceRight(
    sortByPlace,
    new Int32Array(rows.length).map((_, at) => at),
  );

  const byId = (left: number, right: number) => (rows[left]!.id < rows[right]!.id ? -1 : 1);
  const major = places[0]!;
  const minor = places[places.length - 1]!;
  for (let first = 0, end = 1; first < order.length; first = end++) {
    const row = order[first]!;
    while (
      end < order.length &&
      minor[order[end]!] === minor[row] &&
      major[order[end]!] === major[row]
    )
      end++;
    if (end - first > 1) order.subarray(first, end).sort(byId);
  }
  return order;
}
