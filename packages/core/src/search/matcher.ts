import { fullName, isWrittenLastFirst } from '../names';
import { append } from '../multimap';
import { PrefixIndex } from './prefixIndex';
import type { Ties } from './ties';
import type { NamedRow, PersonRow, SearchResult } from './types';

/*
 * People, families and groups share one index, so a term is looked up once. Each has a slot: its
 * rank, with the families after the people and the groups after those. An entry is a slot and, in
 * its lowest bits, the list of the result that it goes to. Sorting entries as numbers therefore puts
 * rows in alphabetical order, each with its best list first.
 */
const LIST_BITS = 3;
const LIST_MASK = 7;
const BY_NAME = 0;
const BY_FAMILY = 1;
const BY_GROUP = 2;
const FAMILIES = 3;
const GROUPS = 4;
const NOWHERE = 7;

export interface OrderedRows<Person = PersonRow, Family = NamedRow, Group = NamedRow> {
  people: Person[];
  families: Family[];
  groups: Group[];
}

/** The names that a person is found by as their own. */
export function ownNames(person: PersonRow): string[] {
  const { firstName, lastName } = person;
  return isWrittenLastFirst(person)
    ? [firstName, lastName, fullName(person)]
    : [firstName, lastName];
}

/** Every row at its slot. */
export function bySlot({ people, families, groups }: OrderedRows): object[] {
  return ([] as object[]).concat(people, families, groups);
}

export class Matcher {
  private readonly index: PrefixIndex;
  /** Working space: by slot, the best list that one term gives. */
  private readonly bestLists: Uint8Array;

  constructor({ people, families, groups }: OrderedRows, ties: Ties) {
    const entriesOfName = new Map<string, number[]>();
    const file = (name: string, slot: number, list: number) =>
      append(entriesOfName, name, (slot << LIST_BITS) | list);

    people.forEach((person, slot) => {
      ownNames(person).forEach((name) => file(name, slot, BY_NAME));
      const family = ties.familyOf(person);
      const familyName = family === undefined ? person.lastName : families[family]!.name;
      if (familyName !== person.lastName) file(familyName, slot, BY_FAMILY);
      ties.groupsOf(person).forEach((group) => file(groups[group]!.name, slot, BY_GROUP));
    });
    let slot = people.length;
    families.forEach(({ name }) => file(name, slot++, FAMILIES));
    groups.forEach(({ name }) => file(name, slot++, GROUPS));

    this.index = new PrefixIndex(entriesOfName);
    this.bestLists = new Uint8Array(slot);
  }

  /** What matches each of one or more terms. `rows` is from `bySlot`. */
  match<Person, Family, Group>(
    terms: string[],
    rows: object[],
  ): SearchResult<Person, Family, Group> {
    const entries = this.entriesFor(terms).sort();
    const lists: unknown[][] = [[], [], [], [], []];
    for (let at = 0, count = entries.length, lastSlot = -1; at < count; at++) {
      const entry = entries[at]!;
      const slot = entry >> LIST_BITS;
      if (slot !== lastSlot) lists[entry & LIST_MASK]!.push(rows[(lastSlot = slot)]);
    }
    return {
      byName: lists[BY_NAME] as Person[],
      byFamily: lists[BY_FAMILY] as Person[],
      byGroup: lists[BY_GROUP] as Person[],
      families: lists[FAMILIES] as Family[],
      groups: lists[GROUPS] as Group[],
    };
  }

  /** A copy of the rarest term's entries, narrowed by each of the others. */
  private entriesFor(terms: string[]): Int32Array {
    if (terms.length === 1) return this.index.find(terms[0]!).slice();
    const found = [...new Set(terms)].map((term) => this.index.find(term));
    found.sort((left, right) => left.length - right.length);
    let entries: Int32Array = found[0]!.slice();
    for (let at = 1; at < found.length && entries.length > 0; at++) {
      entries = this.narrow(entries, found[at]!);
    }
    return entries;
  }

  /** Keeps the entries whose slot the other term reaches too, each in the weaker of the two lists. */
  private narrow(entries: Int32Array, others: Int32Array): Int32Array {
    const bestLists = this.bestLists.fill(NOWHERE);
    for (let at = 0, count = others.length; at < count; at++) {
      const other = others[at]!;
      const list = other & LIST_MASK;
      if (list < bestLists[other >> LIST_BITS]!) bestLists[other >> LIST_BITS] = list;
    }
    let kept = 0;
    for (let at = 0, count = entries.length; at < count; at++) {
      const entry = entries[at]!;
      const list = bestLists[entry >> LIST_BITS]!;
      if (list === NOWHERE) continue;
      entries[kept++] = list > (entry & LIST_MASK) ? (entry & ~LIST_MASK) | list : entry;
    }
    return entries.subarray(0, kept);
  }
}
