import { append } from '../multimap';
import type { MemberRow, NamedRow, PersonRow } from './types';

function ranksById(rows: NamedRow[]): Map<string, number> {
  const ranks = new Map<string, number>();
  rows.forEach(({ id }, rank) => ranks.set(id, rank));
  return ranks;
}

const NONE: readonly number[] = [];

/** The family and the groups that each person belongs to, by their ranks. */
export class Ties {
  private readonly familyRanks: Map<string, number>;
  private readonly groupsOfPerson = new Map<string, number[]>();

  constructor(families: NamedRow[], groups: NamedRow[], memberships: readonly MemberRow[]) {
    this.familyRanks = ranksById(families);
    const groupRanks = ranksById(groups);
    memberships.forEach(({ personId, groupId }) => {
      const group = groupRanks.get(groupId);
      if (group !== undefined) append(this.groupsOfPerson, personId, group);
    });
  }

  familyOf({ familyId }: PersonRow): number | undefined {
    return familyId ? this.familyRanks.get(familyId) : undefined;
  }

  groupsOf({ id }: PersonRow): readonly number[] {
    return this.groupsOfPerson.get(id) ?? NONE;
  }
}

export function areSameMemberships(
  left: readonly MemberRow[],
  right: readonly MemberRow[],
): boolean {
  if (left.length !== right.length) return false;
  const isInPlace = (row: MemberRow, at: number) =>
    row.personId === right[at]!.personId && row.groupId === right[at]!.groupId;
  if (left === right || left.every(isInPlace)) return true;
  const pair = ({ groupId, personId }: MemberRow) => `${groupId} ${personId}`;
  const unmatched = new Set(left.map(pair));
  return right.every((row) => unmatched.delete(pair(row)));
}
