import { append } from '../multimap';
import type { Gathering, NamedRow } from './types';

/**
 * Puts each person under the first of their rows. Those that more terms match come first, and then
 * the shorter names, which hold least besides what was typed: Choir before Airport Choir.
 */
export function gather<Row extends NamedRow, Person>(
  people: Person[],
  rows: Row[],
  ranksOf: (person: Person) => readonly number[],
  termCount: (rank: number) => number,
): Gathering<Row, Person>[] {
  const compare = (left: number, right: number) =>
    termCount(right) - termCount(left) ||
    rows[left]!.name.length - rows[right]!.name.length ||
    left - right;
  const peopleUnder = new Map<number, Person[]>();
  for (const person of people) {
    const ranks = ranksOf(person);
    let first = ranks[0]!;
    for (let at = 1; at < ranks.length; at++)
      if (compare(ranks[at]!, first) < 0) first = ranks[at]!;
    append(peopleUnder, first, person);
  }
  return [...peopleUnder.keys()]
    .sort(compare)
    .map((rank) => ({ under: rows[rank]!, people: peopleUnder.get(rank)! }));
}
