import { append } from '../../multimap';
import type { OrderedRows } from '../matcher';
import type { Ties } from '../ties';

export type Field = 'lastName' | 'firstName' | 'otherNames' | 'family' | 'group';

/** One name in one field, with everyone who goes by it. Each group is one, whatever it is called. */
export interface Name {
  field: Field;
  text: string;
  ranks: number[];
}

/** The groups' names come first, each at the group's rank. */
export function namesOf({ people, families, groups }: OrderedRows, ties: Ties): Name[] {
  const names = groups.map(({ name }): Name => ({ field: 'group', text: name, ranks: [] }));
  const ranksBy = {
    lastName: new Map<string, number[]>(),
    firstName: new Map<string, number[]>(),
    otherNames: new Map<string, number[]>(),
    family: new Map<string, number[]>(),
  };
  people.forEach((person, rank) => {
    append(ranksBy.lastName, person.lastName, rank);
    append(ranksBy.firstName, person.firstName, rank);
    if (person.otherNames) append(ranksBy.otherNames, person.otherNames, rank);
    const family = families[ties.familyOf(person) ?? -1]?.name;
    if (family && family !== person.lastName) append(ranksBy.family, family, rank);
    for (const group of ties.groupsOf(person)) names[group]!.ranks.push(rank);
  });
  for (const field of Object.keys(ranksBy) as (keyof typeof ranksBy)[])
    ranksBy[field].forEach((ranks, text) => names.push({ field, text, ranks }));
  return names;
}
