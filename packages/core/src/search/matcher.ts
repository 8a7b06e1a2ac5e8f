import { fullName, isWrittenLastFirst } from '../names';
import { append } from '../multimap';
import type { GroupFinder, GroupsMeant } from './groupFinder';
import {
  FAMILY,
  LABEL_BITS,
  labelOfGroup,
  labelsOfName,
  labelsOfTerm,
  type Labels,
} from './labels';
import { PrefixIndex } from './prefixIndex';
import type { Ties } from './ties';
import type { NamedRow, PersonRow, SearchResult } from './types';

/*
 * People, families and groups share one index, so a term is looked up once. Each has a slot: its
 * rank, with the families after the people and the groups after those. An entry is, from its highest
 * bits down, a slot, the list of the result that it goes to, and the labels of the name. Sorting
 * entries as numbers therefore puts rows in alphabetical order, each with its best list first.
 */
const SLOT_SHIFT = LABEL_BITS + 3;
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

/** With the two run together, where that is how they are written. */
export function givenAndLastNames(person: PersonRow): string[] {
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
  /** Working space: by slot, a bit for each term that a name or the family matches. */
  private readonly ownTerms: Int32Array;
  /** The same for single letters, kept, since each reaches a large part of the church. */
  private readonly bestListsOfLetter = new Map<string, Uint8Array>();
  private readonly groupsOf: (readonly number[])[] = [];

  constructor(
    { people, families, groups }: OrderedRows,
    ties: Ties,
    private readonly groupFinder: GroupFinder,
  ) {
    const entriesOfName = new Map<string, number[]>();
    const file = (name: string, slot: number, list: number, labels: Labels) =>
      append(entriesOfName, name, (slot << SLOT_SHIFT) | (list << LABEL_BITS) | labels);
    const groupLabels = groups.map(labelOfGroup);

    people.forEach((person, slot) => {
      const family = families[ties.familyOf(person) ?? -1]?.name;
      for (const name of givenAndLastNames(person))
        file(name, slot, BY_NAME, name === family ? FAMILY : 0);
      if (person.otherNames) file(person.otherNames, slot, BY_NAME, 0);
      if (family && family !== person.lastName) file(family, slot, BY_FAMILY, FAMILY);
      for (const group of (this.groupsOf[slot] = ties.groupsOf(person)))
        file(groups[group]!.name, slot, BY_GROUP, groupLabels[group]!);
    });
    let slot = people.length;
    families.forEach(({ name }) => file(name, slot++, FAMILIES, FAMILY));
    groups.forEach(({ name }, rank) => file(name, slot++, GROUPS, groupLabels[rank]!));
    entriesOfName.forEach((entries, name) => {
      const labels = labelsOfName(name);
      if (labels) entries.forEach((_, at) => (entries[at]! |= labels));
    });

    this.index = new PrefixIndex(entriesOfName);
    this.bestLists = new Uint8Array(slot);
    this.ownTerms = new Int32Array(slot);
  }

  /** What matches each of one or more distinct terms. `rows` is from `bySlot`. */
  match<Person, Family, Group>(
    terms: string[],
    rows: object[],
  ): SearchResult<Person, Family, Group> {
    const entries = this.entriesFor(terms).sort();
    const lists: unknown[][] = [[], [], [], [], []];
    for (let at = 0, count = entries.length, lastSlot = -1; at < count; at++) {
      const entry = entries[at]!;
      const slot = entry >> SLOT_SHIFT;
      if (slot !== lastSlot)
        lists[(entry >> LABEL_BITS) & LIST_MASK]!.push(rows[(lastSlot = slot)]);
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
    const byName = terms.map((term) => this.index.find(term));
    const found = byName.map((own, at) => {
      const labels = labelsOfTerm(terms[at]!);
      return labels ? withLabelled(own, byName, labels) : own;
    });
    let rarest = 0;
    for (let nth = 1; nth < found.length; nth++)
      if (found[nth]!.length < found[rarest]!.length) rarest = nth;
    const ownTerms = this.ownTerms.fill(0);
    let entries: Int32Array = found[rarest]!.slice();
    for (let at = 0, count = entries.length; at < count; at++) {
      const entry = entries[at]!;
      if (((entry >> LABEL_BITS) & LIST_MASK) < BY_GROUP)
        ownTerms[entry >> SLOT_SHIFT] = 1 << rarest;
    }
    for (let nth = 0; nth < found.length && entries.length > 0; nth++) {
      if (nth === rarest) continue;
      const bestLists = this.bestListsOf(terms[nth]!, byName[nth]!);
      markBest(bestLists, found[nth]!, byName[nth]!.length);
      entries = this.narrow(entries, bestLists, 1 << nth);
    }
    return entries.length > 0 ? this.inGroupsMeant(entries, terms) : entries;
  }

  private inGroupsMeant(entries: Int32Array, terms: string[]): Int32Array {
    const { ownTerms, groupsOf } = this;
    const all = (2 ** terms.length - 1) | 0;
    let meant: GroupsMeant | undefined;
    let kept = 0;
    for (let at = 0, count = entries.length; at < count; at++) {
      const entry = entries[at]!;
      const slot = entry >> SLOT_SHIFT;
      const left = all & ~ownTerms[slot]!;
      if (left & (left - 1) && ((entry >> LABEL_BITS) & LIST_MASK) === BY_GROUP) {
        meant ??= this.groupFinder.meantBy(terms);
        if (!meant.areAmong(groupsOf[slot]!, left)) continue;
      }
      entries[kept++] = entry;
    }
    return entries.subarray(0, kept);
  }

  private bestListsOf(term: string, entries: Int32Array): Uint8Array {
    const { bestLists } = this;
    const kept = this.bestListsOfLetter.get(term);
    if (kept) {
      bestLists.set(kept);
    } else {
      markBest(bestLists.fill(NOWHERE), entries, 0);
      if (term.length === 1 && term <= 'z') this.bestListsOfLetter.set(term, bestLists.slice());
    }
    return bestLists;
  }

  /** Keeps the entries whose slot another term reaches too, each in the weaker of the two lists. */
  private narrow(entries: Int32Array, bestLists: Uint8Array, term: number): Int32Array {
    const { ownTerms } = this;
    let kept = 0;
    for (let at = 0, count = entries.length; at < count; at++) {
      const entry = entries[at]!;
      const list = bestLists[entry >> SLOT_SHIFT]!;
      if (list === NOWHERE) continue;
      if (list < BY_GROUP) ownTerms[entry >> SLOT_SHIFT]! |= term;
      entries[kept++] = list === BY_NAME ? entry : noBetterThan(list, entry);
    }
    return entries.subarray(0, kept);
  }
}

function markBest(bestLists: Uint8Array, entries: Int32Array, from: number): void {
  for (let at = from, count = entries.length; at < count; at++) {
    const entry = entries[at]!;
    const list = (entry >> LABEL_BITS) & LIST_MASK;
    if (list < bestLists[entry >> SLOT_SHIFT]!) bestLists[entry >> SLOT_SHIFT] = list;
  }
}

function noBetterThan(list: number, entry: number): number {
  const worseBy = list - ((entry >> LABEL_BITS) & LIST_MASK);
  return worseBy > 0 ? entry + (worseBy << LABEL_BITS) : entry;
}

/** A term's own entries, and those of the other terms whose names have a label that it starts. */
function withLabelled(own: Int32Array, all: Int32Array[], labels: Labels): Int32Array {
  const labelled: number[] = [];
  for (const entries of all) {
    if (entries === own) continue;
    for (let at = 0, count = entries.length; at < count; at++) {
      const shared = entries[at]! & labels;
      if (shared)
        labelled.push(noBetterThan(shared === FAMILY ? BY_FAMILY : BY_NAME, entries[at]!));
    }
  }
  if (labelled.length === 0) return own;
  const both = new Int32Array(own.length + labelled.length);
  both.set(own);
  both.set(labelled, own.length);
  return both;
}
