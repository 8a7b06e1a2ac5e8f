import {
  foldName,
  groupBy,
  householdRank,
  peopleAtSharedAddress,
  sortedBy,
  type LocalCopy,
  type Person,
} from '@church-directory/core';

export interface Household {
  name: string;
  photoUrl: string | null;
  /** The one that most of them have. */
  address: string | null;
  people: Person[];
}

/** In alphabetical order. Someone without a family is a household of their own. */
export function householdsOf({
  people,
  families,
  relations,
}: Pick<LocalCopy, 'people' | 'families' | 'relations'>): Household[] {
  const familyById = new Map(families.map((family) => [family.id, family]));
  const relationsOf = groupBy(relations, ({ personId }) => personId);
  const households = [...groupBy(people, ({ id, familyId }) => familyId ?? id)].map(
    ([id, members]): Household => {
      const kindsAtHome = (person: Person) =>
        (relationsOf.get(person.id) ?? [])
          .filter(({ relatedPersonId }) => members.some((member) => member.id === relatedPersonId))
          .map(({ kind }) => kind);
      const family = familyById.get(id);
      return {
        name: family?.name ?? members[0]?.lastName ?? '',
        photoUrl: family?.photoUrl ?? null,
        address: peopleAtSharedAddress(members)[0]?.address ?? null,
        people: sortedBy(
          members,
          (person) => `${householdRank(kindsAtHome(person))}${foldName(person.firstName)}`,
        ),
      };
    },
  );
  return sortedBy(
    households,
    ({ name, people: [first] }) => `${foldName(name)} ${foldName(first?.firstName ?? '')}`,
  );
}
