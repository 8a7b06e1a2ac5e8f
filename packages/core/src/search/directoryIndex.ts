import type * as wire from '../contracts/directory';
import { CloseIndex } from './close/closeIndex';
import { queryTerms } from './fold';
import { listByName, listPeople, type Listing } from './listing';
import { Matcher } from './matcher';
import type {
  DirectorySource,
  MatchReasons,
  NamedRow,
  PersonRow,
  SearchFilters,
  SearchResult,
} from './types';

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
  private familyListing?: Listing<Family>;
  private groupListing?: Listing<Group>;
  private builtMatcher?: Matcher;
  private closeIndex?: CloseIndex;

  constructor(
    private readonly source: DirectorySource<Person, Family, Group>,
    previous?: DirectoryIndex<Person, Family, Group>,
  ) {
    this.people = listPeople(source.people, previous?.people);
    if (!previous) return;
    const { familyListing, groupListing } = previous;
    this.familyListing = familyListing && listByName(source.families, familyListing);
    this.groupListing = groupListing && listByName(source.groups, groupListing);
    if (this.people.ranking === previous.people.ranking) this.closeIndex = previous.closeIndex;
    if (this.isLinkedLike(previous)) this.builtMatcher = previous.builtMatcher;
  }

  search(text: string, filters: SearchFilters = {}): SearchResult<Person, Family, Group> {
    const terms = queryTerms(text);
    const within = this.narrow(filters);
    if (terms.length === 0) {
      const byName = within ? pick(this.people, within) : this.people.rows;
      return { byName, byFamily: [], byGroup: [], families: [], groups: [] };
    }
    const { byName, byFamily, byGroup } = this.matcher.match(this.people.rows, terms, within);
    const families = byOwnName(this.families, terms);
    return { byName, byFamily, byGroup, families, groups: byOwnName(this.groups, terms) };
  }

  /** People whom the text may mean but does not match, best first. Call it after painting the matches. */
  closeMatches(text: string, filters: SearchFilters = {}): Person[] {
    const terms = queryTerms(text);
    if (terms.length === 0) return [];
    const within = this.narrow(filters);
    const { byName, byFamily, byGroup } = this.matcher.match(this.people.rows, terms, within);
    const matches = new Set(byName.concat(byFamily, byGroup));
    const allowed = within && new Set(within);
    const { rows } = this.people;
    this.closeIndex ??= new CloseIndex(rows);
    const closest = this.closeIndex.find(text, {
      withTypos: matches.size === 0,
      isWanted: (rank) => (allowed?.has(rank) ?? true) && !matches.has(rows[rank]!),
    });
    return pick(this.people, closest);
  }

  /** The families whose own name matches, in order; all of them when there are no terms. */
  searchFamilies(text: string): Family[] {
    return byOwnName(this.families, queryTerms(text));
  }

  /** The groups whose own name matches, in order; all of them when there are no terms. */
  searchGroups(text: string): Group[] {
    return byOwnName(this.groups, queryTerms(text));
  }

  /** Why a row of `byFamily` or `byGroup` is there. For the rows on screen. */
  reasons(person: Person, text: string): MatchReasons<Family, Group> {
    const { family, groups } = this.matcher.reasons(person, queryTerms(text));
    return {
      family: family === undefined ? null : this.families.rows[family]!,
      groups: pick(this.groups, groups),
    };
  }

  /** Builds what the first keystroke would have to. Call it once the list is painted. */
  warmUp(): void {
    this.search('a');
  }

  private get families(): Listing<Family> {
    return (this.familyListing ??= listByName(this.source.families));
  }

  private get groups(): Listing<Group> {
    return (this.groupListing ??= listByName(this.source.groups));
  }

  private get matcher(): Matcher {
    const { people, source } = this;
    return (this.builtMatcher ??= new Matcher(
      people,
      this.families,
      this.groups,
      source.groupMembers,
    ));
  }

  /** The ranks that the chips leave, in order; `undefined` without chips. */
  private narrow({ groupId, familyId }: SearchFilters): number[] | undefined {
    const members = groupId ? this.matcher.membersOf(groupId) : undefined;
    if (!familyId) return members;
    const { rows } = this.people;
    return (members ?? rows.map((_, rank) => rank)).filter(
      (rank) => rows[rank]!.familyId === familyId,
    );
  }

  private isLinkedLike(previous: DirectoryIndex<Person, Family, Group>): boolean {
    const matcher = previous.builtMatcher;
    const before = previous.source.groupMembers;
    const after = this.source.groupMembers;
    return (
      matcher?.people === this.people.ranking &&
      matcher.families === this.families.ranking &&
      matcher.groups === this.groups.ranking &&
      this.people.rows.every(
        (row, rank) => row.familyId === previous.people.rows[rank]!.familyId,
      ) &&
      before.length === after.length &&
      before.every(
        (old, at) => old.personId === after[at]!.personId && old.groupId === after[at]!.groupId,
      )
    );
  }
}

function pick<Row>({ rows }: Listing<Row>, ranks: number[]): Row[] {
  return ranks.map((rank) => rows[rank]!);
}

function byOwnName<Row>(listing: Listing<Row>, terms: string[]): Row[] {
  return terms.length === 0 ? listing.rows : pick(listing, listing.ranking.matching(terms));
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
