import {
  foldName,
  householdRank,
  sortedBy,
  type LocalCopy,
  type Person,
  type RelationKind,
} from '@church-directory/core';
import { rowsOfPerson } from '@/stores/copy/lookups';
import { findActivePerson, peopleOfFamily } from '@/stores/copy/rosters';

type Kin = Pick<LocalCopy, 'people' | 'relations'>;

export interface Relative {
  person: Person;
  /** What they are to the person asked about. */
  kind: RelationKind;
}

export function relativesOf({ people, relations }: Kin, personId: string): Relative[] {
  return rowsOfPerson(relations, personId).flatMap(({ relatedPersonId, kind }) => {
    const person = findActivePerson(people, relatedPersonId);
    return person ? [{ person, kind }] : [];
  });
}

export function relativesAtHome(kin: Kin, { id, familyId }: Person): Relative[] {
  return relativesOf(kin, id).filter(({ person }) => person.familyId === familyId);
}

/** Couples and parents first, then their children, then anyone else; by first name within each. */
export function householdOf(kin: Kin, familyId: string): Person[] {
  const rank = (person: Person) =>
    householdRank(relativesAtHome(kin, person).map(({ kind }) => kind));
  return sortedBy(
    peopleOfFamily(kin.people, familyId),
    (person) => `${rank(person)}${foldName(person.firstName)}`,
  );
}
