import { fullName, isWrittenLastFirst } from '../names';
import { Ranking } from './ranking';
import type { NamedRow, PersonRow } from './types';

/** Rows in alphabetical order, with the ranking that finds them. */
export interface Listing<Row> {
  rows: Row[];
  ranking: Ranking;
}

function list<Row>(given: readonly Row[], ranking: Ranking): Listing<Row> {
  const rows: Row[] = [];
  ranking.order.forEach((position) => rows.push(given[position]!));
  return { rows, ranking };
}

/** The new rows under the previous ranking, unless a row came, went or was renamed. */
function relist<Row extends { id: string }>(
  given: readonly Row[],
  previous: Listing<Row> | undefined,
  isNamedAlike: (left: Row, right: Row) => boolean,
): Listing<Row> | undefined {
  if (previous?.rows.length !== given.length) return undefined;
  const { ranking } = previous;
  const { ranks } = ranking;
  const rows = previous.rows.slice();
  for (const row of given) {
    const rank = ranks.get(row.id);
    if (rank === undefined || !isNamedAlike(rows[rank]!, row)) return undefined;
    rows[rank] = row;
  }
  return { rows, ranking };
}

export function listPeople<Row extends PersonRow>(
  people: readonly Row[],
  previous?: Listing<Row>,
): Listing<Row> {
  const kept = relist(
    people,
    previous,
    (left, right) => left.lastName === right.lastName && left.firstName === right.firstName,
  );
  if (kept) return kept;
  const ids = people.map((person) => person.id);
  const lastNames = people.map((person) => person.lastName);
  const firstNames = people.map((person) => person.firstName);
  const lastThenFirst = people.map((person) =>
    isWrittenLastFirst(person) ? fullName(person) : '',
  );
  return list(people, new Ranking(ids, [lastNames, firstNames], [lastThenFirst]));
}

export function listByName<Row extends NamedRow>(
  rows: readonly Row[],
  previous?: Listing<Row>,
): Listing<Row> {
  const kept = relist(rows, previous, (left, right) => left.name === right.name);
  if (kept) return kept;
  const ids = rows.map((row) => row.id);
  return list(rows, new Ranking(ids, [rows.map((row) => row.name)], []));
}
