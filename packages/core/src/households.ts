import { isSameAddress } from './addresses';
import type { Person, Relation, RelationKind } from './contracts/directory';
import { groupBy } from './multimap';

const MIRRORED: Record<RelationKind, RelationKind> = {
  spouse: 'spouse',
  parent: 'child',
  child: 'parent',
  sibling: 'sibling',
  other: 'other',
};

/** The same relation, seen from its other person. */
export function mirroredRelation({ personId, relatedPersonId, kind }: Relation): Relation {
  return { personId: relatedPersonId, relatedPersonId: personId, kind: MIRRORED[kind] };
}

type Marriageable = Pick<Person, 'id' | 'familyId' | 'anniversary'>;

/**
 * Who is married to whom. Spouses are, and so are the only two of a family who share a wedding
 * date, since a list that was imported may have no relations. No one is in two couples: a shared
 * date counts for more than a relation that may be left from an earlier marriage.
 */
export function couplesAmong<Row extends Marriageable>(
  people: readonly Row[],
  relations: readonly Relation[],
): [Row, Row][] {
  const single = new Map(people.map((person) => [person.id, person]));
  const couples: [Row, Row][] = [];
  function pair(one: Row, other: Row) {
    single.delete(one.id);
    single.delete(other.id);
    couples.push([one, other]);
  }
  function pairSpouses(holds: (one: Row, other: Row) => unknown) {
    for (const { kind, personId, relatedPersonId } of relations) {
      const one = kind === 'spouse' && single.get(personId);
      const other = one && single.get(relatedPersonId);
      if (one && other && holds(one, other)) pair(one, other);
    }
  }

  pairSpouses((one, other) => one.anniversary && one.anniversary === other.anniversary);
  const weddings = groupBy(
    single.values(),
    ({ familyId, anniversary }) => familyId && anniversary && `${familyId} ${anniversary}`,
  );
  for (const [one, other, third] of weddings.values()) if (one && other && !third) pair(one, other);
  pairSpouses(() => true);
  return couples;
}

interface Congregation<Row> {
  people: readonly Row[];
  relations: readonly Relation[];
}

/** Their husband or wife among the active people, whether or not they are active themselves. */
export function partnerOf<Row extends Marriageable & Pick<Person, 'status'>>(
  personId: string,
  { people, relations }: Congregation<Row>,
): Row | undefined {
  const present = people.filter(({ id, status }) => status === 'active' || id === personId);
  return couplesAmong(present, relations)
    .find((couple) => couple.some(({ id }) => id === personId))
    ?.find(({ id }) => id !== personId);
}

/** Those who may move when the person does. The other residents of a care home are not among them. */
export function housematesOf(
  person: Person,
  { people, relations }: Congregation<Person>,
): Person[] {
  const relatives = relations.filter(({ personId }) => personId === person.id);
  const isKin = ({ id, familyId, lastName }: Person) =>
    (familyId !== null && familyId === person.familyId) ||
    lastName === person.lastName ||
    relatives.some(({ relatedPersonId }) => relatedPersonId === id);
  return people.filter(
    (other) =>
      other.id !== person.id &&
      other.status === 'active' &&
      isKin(other) &&
      isSameAddress(other.address, person.address),
  );
}
