import { Buckets } from './buckets';
import type { Listing } from './listing';
import type { Ranking } from './ranking';
import { RankSet } from './rankSet';
import type { MemberRow, NamedRow, PersonRow } from './types';

/** How a term reached a person. Higher is better. */
const NOT_AT_ALL = 0;
const BY_GROUP = 1;
const BY_FAMILY = 2;
const BY_NAME = 3;

export interface Matches<Person> {
  byName: Person[];
  byFamily: Person[];
  byGroup: Person[];
}

/** Follows terms to people, through their own names and those of their families and groups. */
export class Matcher {
  readonly people: Ranking;
  readonly families: Ranking;
  readonly groups: Ranking;
  /** Only those whose last name is not the family's: the rest are found by name. */
  private readonly familyMembers: Buckets;
  private readonly groupMembers: Buckets;
  private readonly reached: RankSet;
  private readonly strengths: Uint8Array;

  constructor(
    people: Listing<PersonRow>,
    families: Listing<NamedRow>,
    groups: Listing<NamedRow>,
    memberships: readonly MemberRow[],
  ) {
    this.people = people.ranking;
    this.families = families.ranking;
    this.groups = groups.ranking;
    this.familyMembers = linkFamilies(people, families);
    this.groupMembers = linkGroups(people, groups, memberships);
    this.reached = new RankSet(people.rows.length);
    this.strengths = new Uint8Array(people.rows.length);
  }

  /** The ranks of a group's members, in order. */
  membersOf(groupId: string): number[] {
    const group = this.groups.ranks.get(groupId);
    return group === undefined ? [] : this.reached.add(this.groupMembers.slice(group)).drain();
  }

  /** Sorts the people who match every term by their weakest. `within` holds ranks, in order. */
  match<Person>(rows: Person[], terms: string[], within?: number[]): Matches<Person> {
    const { strengths, reached } = this;
    this.reach(terms[0]!, within ? undefined : reached);
    const ranks = within ?? reached.drain();
    const weakest = ranks.map((rank) => strengths[rank]!);

    for (let at = 1; at < terms.length && weakest.some(Boolean); at++) {
      this.reach(terms[at]!);
      ranks.forEach((rank, i) => (weakest[i] = Math.min(weakest[i]!, strengths[rank]!)));
    }

    const matches: Matches<Person> = { byName: [], byFamily: [], byGroup: [] };
    ranks.forEach((rank, i) => {
      if (weakest[i] === BY_NAME) matches.byName.push(rows[rank]!);
      else if (weakest[i] === BY_FAMILY) matches.byFamily.push(rows[rank]!);
      else if (weakest[i] === BY_GROUP) matches.byGroup.push(rows[rank]!);
    });
    return matches;
  }

  /** The ranks of the family and groups that account for the terms a person's name does not. */
  reasons(person: PersonRow, terms: string[]): { family?: number; groups: number[] } {
    const rank = this.people.ranks.get(person.id) ?? -1;
    const ownFamily = this.families.ranks.get(person.familyId ?? '') ?? -1;
    const groups = new Set<number>();
    let family: number | undefined;
    for (const term of terms) {
      if (this.people.names.find(term).includes(rank)) continue;
      if (this.families.names.find(term).includes(ownFamily)) family = ownFamily;
      else
        for (const group of this.groups.names.find(term))
          if (this.groupMembers.slice(group).includes(rank)) groups.add(group);
    }
    return { family, groups: [...groups].sort((left, right) => left - right) };
  }

  /** Sets `strengths` to the best way in which one term reaches each person. */
  private reach(term: string, reached?: RankSet): void {
    const { strengths } = this;
    const mark = (ranks: Int32Array, strength: number) => {
      for (let at = 0; at < ranks.length; at++) strengths[ranks[at]!] = strength;
      reached?.add(ranks);
    };
    strengths.fill(NOT_AT_ALL);
    this.groups.names.find(term).forEach((group) => mark(this.groupMembers.slice(group), BY_GROUP));
    this.families.names
      .find(term)
      .forEach((family) => mark(this.familyMembers.slice(family), BY_FAMILY));
    mark(this.people.names.find(term), BY_NAME);
  }
}

function linkFamilies(people: Listing<PersonRow>, families: Listing<NamedRow>): Buckets {
  const { ranks } = families.ranking;
  const owners: number[] = [];
  const members: number[] = [];
  people.rows.forEach(({ familyId, lastName }, rank) => {
    const family = familyId ? ranks.get(familyId) : undefined;
    if (family === undefined || families.rows[family]!.name === lastName) return;
    owners.push(family);
    members.push(rank);
  });
  return new Buckets(families.rows.length, owners, members);
}

function linkGroups(
  people: Listing<PersonRow>,
  groups: Listing<NamedRow>,
  memberships: readonly MemberRow[],
): Buckets {
  const groupRanks = groups.ranking.ranks;
  const personRanks = people.ranking.ranks;
  const owners: number[] = [];
  const members: number[] = [];
  memberships.forEach(({ groupId, personId }) => {
    const group = groupRanks.get(groupId);
    const person = personRanks.get(personId);
    if (group === undefined || person === undefined) return;
    owners.push(group);
    members.push(person);
  });
  return new Buckets(groups.rows.length, owners, members);
}
