import type * as wire from '../contracts/directory';
import type { CloseIndex } from './close/closeIndex';
import { loadedClose } from './closeLoader';
import { nameKeys, queryTerms } from './fold';
import { FAMILIES_OR_GROUPS, list, PEOPLE, type Listing } from './listing';
import { bySlot, Matcher, ownNames, type OrderedRows } from './matcher';
import { areSameMemberships, Ties } from './ties';
import type {
  DirectorySource,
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
    slots?: object[];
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
    const close = loadedClose();
    if (!close || queryTerms(text).length === 0) return [];
    const { byName, byFamily, byGroup } = this.search(text, filters);
    const matches = new Set(byName.concat(byFamily, byGroup));
    const fits = this.chipTest(filters);
    const { rows } = this.people;
    const closest = (this.built.close ??= new close.CloseIndex(rows)).find(text, {
      withTypos: matches.size === 0,
      isWanted: (rank) => !matches.has(rows[rank]!) && fits(rows[rank]!),
    });
    return closest.map((rank) => rows[rank]!);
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

  /** Why a row of `byFamily` or `byGroup` is there. For the rows on screen. */
  reasons(person: Person, text: string): MatchReasons<Family, Group> {
    const family = this.families[this.ties.familyOf(person) ?? -1];
    const groups = [...this.ties.groupsOf(person)].sort((left, right) => left - right);
    const notByName = unmatched(queryTerms(text), ownNames(person));
    const notByFamily = unmatched(notByName, family ? [family.name] : []);
    return {
      family: family && notByFamily.length < notByName.length ? family : null,
      groups: groups
        .map((rank) => this.groups[rank]!)
        .filter(({ name }) => unmatched(notByFamily, [name]).length < notByFamily.length),
    };
  }

  /** Builds what the first keystroke would have to. Call it once the list is painted. */
  warmUp(): void {
    for (const letter of LETTERS) {
      if (!this.answerToLetter.has(letter)) this.answerToLetter.set(letter, this.match([letter]));
    }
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

  private get rows(): OrderedRows {
    return { people: this.people.rows, families: this.families, groups: this.groups };
  }

  private match(terms: string[]): SearchResult<Person, Family, Group> {
    if (terms.length === 0) {
      return { byName: this.people.rows, byFamily: [], byGroup: [], families: [], groups: [] };
    }
    const ready = terms.length === 1 && this.answerToLetter.get(terms[0]!);
    if (ready) return ready;
    const matcher = (this.built.matcher ??= new Matcher(this.rows, this.ties));
    return matcher.match(terms, (this.built.slots ??= bySlot(this.rows)));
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
    if (this.people.isUnchanged) built.close = old.close;
    built.families = old.families && list(FAMILIES_OR_GROUPS, this.source.families, old.families);
    built.groups = old.groups && list(FAMILIES_OR_GROUPS, this.source.groups, old.groups);
    if (!built.families?.isUnchanged || !built.groups?.isUnchanged) return;
    if (!areSameMemberships(source.groupMembers, this.source.groupMembers)) return;
    built.ties = old.ties;
    const isInSameFamily = (person: Person, rank: number) =>
      person.familyId === people.rows[rank]!.familyId;
    if (this.people.isUnchanged && this.people.rows.every(isInSameFamily))
      built.matcher = old.matcher;
  }
}

/** The terms that match none of the names. */
function unmatched(terms: string[], names: string[]): string[] {
  const keys = names.flatMap(nameKeys);
  return terms.filter((term) => !keys.some((key) => key.startsWith(term)));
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
