import {
  couplesAmong,
  groupBy,
  mirroredRelation,
  type Relation,
  type RelationKind,
} from '@church-directory/core';
import { formerValues, type Directory } from '../directory';
import type { PlannedFamily } from './families';
import { goesIn, type Match } from './match';

/** `relative` is the `kind` of the person. */
export interface PlannedRelation {
  relative: Match;
  kind: RelationKind;
}

type Link = [person: Match, kind: RelationKind, relative: Match];

/** In a household with one head. A spouse or child there is the head's. */
function linksByRole(household: Match[]): Link[] {
  const withRole = (role: string) => household.filter(({ entry }) => entry.role === role);
  const [[head, otherHead], [spouse, otherSpouse]] = [withRole('head'), withRole('spouse')];
  if (otherHead || otherSpouse) return [];
  const parents = [head ?? [], spouse ?? []].flat();
  const links = withRole('child').flatMap((child) =>
    parents.map((parent): Link => [child, 'parent', parent]),
  );
  return head && spouse ? [[head, 'spouse', spouse], ...links] : links;
}

/** All that the file says of who is related, whether or not those rows go in. */
export function linksAmong(matches: Match[], placed: Map<Match, PlannedFamily>): Link[] {
  if (!matches.some(({ entry }) => entry.relatives ?? entry.role)) return [];
  const byKey = new Map(matches.map((match) => [match.entry.key, match]));
  const named = matches.flatMap((match) =>
    (match.entry.relatives ?? []).flatMap(({ key, kind }): Link[] => {
      const relative = byKey.get(key);
      return relative && relative !== match ? [[match, kind, relative]] : [];
    }),
  );
  const withRoles = matches.filter(({ entry }) => entry.role);
  // A family that an earlier import made too large still holds several of the file's households.
  const homeOf = (match: Match) =>
    match.entry.familyId ?? (match.entry.family ? match.entry.home : placed.get(match)?.id);
  return [...named, ...[...groupBy(withRoles, homeOf).values()].flatMap(linksByRole)];
}

/** The relations to add, in both directions. None replaces one, returns one, or is a second marriage. */
export function planRelations(links: Link[], directory: Directory): Map<Match, PlannedRelation[]> {
  const planned = new Map<Match, PlannedRelation[]>();
  const storedOf = ({ person }: Match): Relation[] =>
    directory.relations.get(person?.id ?? '') ?? [];
  const isMarried = (match: Match) =>
    [...storedOf(match), ...(planned.get(match) ?? [])].some(({ kind }) => kind === 'spouse');
  const add = (match: Match, kind: RelationKind, relative: Match) => {
    const own = planned.get(match) ?? [];
    own.push({ relative, kind });
    planned.set(match, own);
  };

  for (const [match, kind, relative] of links) {
    if (!goesIn(match) || !goesIn(relative)) continue;
    const [id, relativeId] = [match.person?.id, relative.person?.id];
    const isSettled =
      planned.get(match)?.some((other) => other.relative === relative) ||
      storedOf(match).some(({ relatedPersonId }) => relatedPersonId === relativeId) ||
      (id && relativeId && formerValues(directory, id, 'relatives').includes(relativeId));
    if (isSettled || (kind === 'spouse' && (isMarried(match) || isMarried(relative)))) continue;
    add(match, kind, relative);
    add(relative, mirroredRelation({ personId: '', relatedPersonId: '', kind }).kind, match);
  }
  return planned;
}

/** Those whose husband or wife the file marks as deceased, and who have no anniversary to celebrate. */
export function widowedAmong(
  matches: Match[],
  links: Link[],
  placed: Map<Match, PlannedFamily>,
): Map<Match, Match> {
  if (!matches.some(({ entry }) => entry.isDeceased)) return new Map();
  const people = matches.map((match) => ({
    match,
    id: match.entry.key,
    familyId: placed.get(match)?.id ?? match.person?.familyId ?? null,
    anniversary: match.entry.details.anniversary ?? match.person?.anniversary,
  }));
  const relations = links.map(([match, kind, relative]) => ({
    personId: match.entry.key,
    relatedPersonId: relative.entry.key,
    kind,
  }));
  const widowed = new Map<Match, Match>();
  for (const [{ match: one }, { match: other }] of couplesAmong(people, relations)) {
    if (one.entry.isDeceased && !other.entry.isDeceased) widowed.set(other, one);
    if (other.entry.isDeceased && !one.entry.isDeceased) widowed.set(one, other);
  }
  return widowed;
}
