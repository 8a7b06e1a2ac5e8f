import type * as wire from '../contracts/directory';
import type { CloseIndex } from './close/closeIndex';
import { loadedClose } from './closeLoader';
import { queryTerms } from './fold';
import { gather } from './gather';
import { GroupFinder } from './groupFinder';
import { FAMILIES_OR_GROUPS, list, PEOPLE, type Listing } from './listing';
import { bySlot, Matcher, type OrderedRows } from './matcher';
import { explain } from './reasons';
import { areSameMemberships, Ties } from './ties';
import type {
  DirectorySource,
  Gathering,
  MatchReasons,
  NamedRow,
  PersonRow,
  SearchFilters,
  SearchResult,
} from './types';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/**
 * Only the list of everyone is made at once, since a cold start paints nothing else. The rest is
 * built when first needed, or by `warmUp`.
 */
export class DirectoryIndex<
  Person extends PersonRow = wire.Person,
  Family extends NamedRow = wire.Family,
  Group extends NamedRow = wire.Group,
> {
  private readonly people: Listing<Person>;
  private readonly built: {
    families?: Listing<Family>;
    groups?: Listing<Group>;
    ties?: Ties;
    matcher?: Matcher;
    groupFinder?: GroupFinder;
    slots?: object[];
    ranks?: Map<Person, number>;
    close?: CloseIndex;
  } = {};
  /** A first letter has by far the longest answer, and every search starts with one. */
  private readonly answerToLetter = new Map<string, SearchResult<Person, Family, Group>>();

  constructor(
    private readonly source: DirectorySource<Person, Family, Group>,
    previous?: DirectoryIndex<Person, Family, Group>,
  ) {
    this.people = list(PEOPLE, source.people, previous?.people);
    if (previous) this.takeOver(previous);
  }

  search(text: string, filters?: SearchFilters): SearchResult<Person, Family, Group> {
    const found = this.match(queryTerms(text));
    if (!filters?.groupId && !filters?.familyId) return found;
    const fits = this.chipTest(filters);
    return {
      ...found,
      byName: found.byName.filter(fits),
      byFamily: found.byFamily.filter(fits),
      byGroup: found.byGroup.filter(fits),
    };
  }

  /** People whom the text may mean but does not match, best first. Call it after painting the matches. */
  closeMatches(text: string, filters: SearchFilters = {}): Person[] {
    if (queryTerms(text).length === 0 || !this.close) return [];
    const { rows } = this.people;
    const fits = filters.groupId || filters.familyId ? this.chipTest(filters) : undefined;
    const matchesOf = (some: string) => {
      const { byName, byFamily, byGroup } = this.search(some, filters);
      return byName.concat(byFamily, byGroup).map((person) => this.ranks.get(person)!);
    };
    const isWanted = (rank: number) => !fits || fits(rows[rank]!);
    return this.close.find(text, { isWanted, matchesOf }).map((rank) => rows[rank]!);
  }

  /** The families whose own name matches, in order; all of them when there are no terms. */
  searchFamilies(text: string): Family[] {
    const terms = queryTerms(text);
    return terms.length === 0 ? this.families : this.match(terms).families;
  }

  /** The groups whose own name matches, in order; all of them when there are no terms. */
  searchGroups(text: string): Group[] {
    const terms = queryTerms(text);
    return terms.length === 0 ? this.groups : this.match(terms).groups;
  }

  /** The people of `byFamily`, family by family. */
  underFamilies(byFamily: Person[]): Gathering<Family, Person>[] {
    if (byFamily.length === 0) return [];
    return gather(
      byFamily,
      this.families,
      (person) => [this.ties.familyOf(person)!],
      () => 1,
    );
  }

  /** The people of `byGroup`, each under one group that found them: the one named exactly first. */
  underGroups(byGroup: Person[], text: string): Gathering<Group, Person>[] {
    if (byGroup.length === 0) return [];
    const { ties } = this;
    const found = this.groupFinder.find(queryTerms(text));
    return gather(
      byGroup,
      this.groups,
      (person) => ties.groupsOf(person),
      (rank) => found.get(rank)?.length ?? 0,
    );
  }

  /** Why a match is there, when their first and last name do not say. For the rows on screen. */
  reasons(person: Person, text: string): MatchReasons<Family, Group> {
    const terms = queryTerms(text);
    const family = this.familyOf(person);
    const { needsOtherNames, needsFamily, left } = explain(terms, person, family);
    const found = left.length > 0 ? this.groupFinder.find(terms) : undefined;
    const groups = this.ties
      .groupsOf(person)
      .filter((rank) => found?.get(rank)?.some((term) => left.includes(term)));
    return this.asReasons(person, needsOtherNames, needsFamily, groups);
  }

  /** The same for a close match. */
  closeReasons(person: Person, text: string): MatchReasons<Family, Group> {
    const { fields = [], groups = [] } =
      this.close?.reasons(this.ranks.get(person) ?? -1, text) ?? {};
    return this.asReasons(person, fields.includes('otherNames'), fields.includes('family'), groups);
  }

  /** Builds what the first keystroke would have to. Call it once the list is painted. */
  warmUp(): void {
    for (const letter of LETTERS) {
      if (!this.answerToLetter.has(letter)) this.answerToLetter.set(letter, this.match([letter]));
    }
  }

  /** The same for close matches. It takes several frames, so each step of the iterator does a part. */
  *warmUpClose(): Generator<unknown> {
    yield this.ranks;
    yield this.close;
    yield* this.close?.warmUp() ?? [];
  }

  private get families(): Family[] {
    return (this.built.families ??= list(FAMILIES_OR_GROUPS, this.source.families)).rows;
  }

  private get groups(): Group[] {
    return (this.built.groups ??= list(FAMILIES_OR_GROUPS, this.source.groups)).rows;
  }

  private get ties(): Ties {
    return (this.built.ties ??= new Ties(this.families, this.groups, this.source.groupMembers));
  }

  private get groupFinder(): GroupFinder {
    return (this.built.groupFinder ??= new GroupFinder(this.groups));
  }

  private get close(): CloseIndex | undefined {
    const loaded = loadedClose();
    return loaded && (this.built.close ??= new loaded.CloseIndex(this.rows, this.ties));
  }

  private get ranks(): Map<Person, number> {
    return (this.built.ranks ??= new Map(this.people.rows.map((person, rank) => [person, rank])));
  }

  private get rows(): OrderedRows {
    return { people: this.people.rows, families: this.families, groups: this.groups };
  }

  private match(terms: string[]): SearchResult<Person, Family, Group> {
    if (terms.length === 0) {
      return { byName: this.people.rows, byFamily: [], byGroup: [], families: [], groups: [] };
    }
    const ready = terms.length === 1 && this.answerToLetter.get(terms[0]!);
    if (ready) return ready;
    const matcher = (this.built.matcher ??= new Matcher(this.rows, this.ties, this.groupFinder));
    return matcher.match(terms, (this.built.slots ??= bySlot(this.rows)));
  }

  private familyOf(person: Person): Family | undefined {
    return this.families[this.ties.familyOf(person) ?? -1];
  }

  private asReasons(
    person: Person,
    byOtherNames: boolean,
    byFamily: boolean,
    groups: number[],
  ): MatchReasons<Family, Group> {
    return {
      ...(byOtherNames && { otherNames: person.otherNames! }),
      family: (byFamily && this.familyOf(person)) || null,
      groups: groups.sort((left, right) => left - right).map((rank) => this.groups[rank]!),
    };
  }

  private chipTest({ groupId, familyId }: SearchFilters): (person: Person) => boolean {
    const group = groupId ? this.groups.findIndex(({ id }) => id === groupId) : undefined;
    return (person) =>
      (!familyId || person.familyId === familyId) &&
      (group === undefined || this.ties.groupsOf(person).includes(group));
  }

  /** Keeps each part of the previous index that nothing it was built from has changed for. */
  private takeOver({ built: old, people, source }: DirectoryIndex<Person, Family, Group>): void {
    const { built } = this;
    built.families = old.families && list(FAMILIES_OR_GROUPS, this.source.families, old.families);
    built.groups = old.groups && list(FAMILIES_OR_GROUPS, this.source.groups, old.groups);
    if (!built.families?.isUnchanged || !built.groups?.isUnchanged) return;
    if (!areSameMemberships(source.groupMembers, this.source.groupMembers)) return;
    built.ties = old.ties;
    const isInSameFamily = (person: Person, rank: number) =>
      person.familyId === people.rows[rank]!.familyId;
    if (!this.people.isUnchanged || !this.people.rows.every(isInSameFamily)) return;
    built.matcher = old.matcher;
    built.close = old.close;
  }
}

/** With `previous`, whatever a sync left unchanged is kept, and answers hold the new row objects. */
export function indexDirectory<
  Person extends PersonRow,
  Family extends NamedRow,
  Group extends NamedRow,
>(
  source: DirectorySource<Person, Family, Group>,
  previous?: DirectoryIndex<Person, Family, Group>,
): DirectoryIndex<Person, Family, Group> {
  return new DirectoryIndex(source, previous);
}
