import type { LocalCopy, Person } from '@church-directory/core';
import { findById, rowsOfFamily, rowsOfGroup } from './lookups';

export function findActivePerson(
  people: readonly Person[],
  id: string | null | undefined,
): Person | undefined {
  const person = findById(people, id);
  return person?.status === 'active' ? person : undefined;
}

export function peopleOfFamily(people: readonly Person[], familyId: string): Person[] {
  return rowsOfFamily(people, familyId).filter(({ status }) => status === 'active');
}

/** What tells two families of one name apart. */
export function firstNamesOfFamily(people: readonly Person[], familyId: string): string {
  return peopleOfFamily(people, familyId)
    .map(({ firstName }) => firstName)
    .join(', ');
}

export function sizeOfGroup({ people, groupMembers }: LocalCopy, groupId: string): number {
  return rowsOfGroup(groupMembers, groupId).filter(({ personId }) =>
    findActivePerson(people, personId),
  ).length;
}
