import { groupBy } from '../multimap';
import { fullName, isWrittenLastFirst } from '../names';
import { indexDirectory, type DirectoryIndex } from './directoryIndex';
import { queryTerms } from './fold';
import type { DirectorySource, NamedRow, PersonRow } from './types';

/** For a plain list of people, families or groups. No row is in both. */
export interface Found<Row> {
  matches: Row[];
  /** Worked out when it is called, so that it need not delay the matches. */
  close: () => Row[];
}

export function findPeople<
  Person extends PersonRow,
  Family extends NamedRow,
  Group extends NamedRow,
>(index: DirectoryIndex<Person, Family, Group>, text: string): Found<Person> {
  const { byName, byFamily, byGroup } = index.search(text);
  return { matches: byName.concat(byFamily, byGroup), close: () => index.closeMatches(text) };
}

/** A family or a group in a person's place, so that one search forgives the same in every list. */
interface StandIn<Row> extends PersonRow {
  row: Row;
}
type StandIns<Row> = DirectoryIndex<StandIn<Row>, NamedRow, NamedRow>;

const indexStandIns = <Row>(source: DirectorySource<StandIn<Row>, NamedRow, NamedRow>) =>
  indexDirectory(source);

const familyStandIns = new WeakMap<object, unknown>();
const groupStandIns = new WeakMap<object, unknown>();

function once<Made>(made: WeakMap<object, unknown>, index: object, make: () => Made): Made {
  if (!made.has(index)) made.set(index, make());
  return made.get(index) as Made;
}

function findRows<Row>(ownMatches: Row[], text: string, standIns: () => StandIns<Row>): Found<Row> {
  if (queryTerms(text).length === 0) return { matches: ownMatches, close: () => [] };
  const { matches, close } = findPeople(standIns(), text);
  return {
    matches: [...new Set(ownMatches.concat(matches.map(({ row }) => row)))],
    close: () => close().map(({ row }) => row),
  };
}

/** By their own name first, and then by their people's first names too. */
export function findFamilies<
  Person extends PersonRow,
  Family extends NamedRow,
  Group extends NamedRow,
>(index: DirectoryIndex<Person, Family, Group>, text: string): Found<Family> {
  return findRows(index.searchFamilies(text), text, () =>
    once(familyStandIns, index, () => {
      const families = index.searchFamilies('');
      const households = groupBy(index.search('').byName, ({ familyId }) => familyId);
      const people = families.map((row) => {
        const { id, name } = row;
        const household = households.get(id) ?? [];
        const firstName = household.map((person) => person.firstName).join(' ');
        const otherNames = household.filter(isWrittenLastFirst).map(fullName).join(' ');
        return { id, familyId: id, lastName: name, firstName, otherNames, row };
      });
      return indexStandIns({ people, families, groups: [], groupMembers: [] });
    }),
  );
}

export function findGroups<
  Person extends PersonRow,
  Family extends NamedRow,
  Group extends NamedRow,
>(index: DirectoryIndex<Person, Family, Group>, text: string): Found<Group> {
  return findRows(index.searchGroups(text), text, () =>
    once(groupStandIns, index, () => {
      const groups = index.searchGroups('');
      const people = groups.map((row) => ({ id: row.id, lastName: row.name, firstName: '', row }));
      const groupMembers = groups.map(({ id }) => ({ groupId: id, personId: id }));
      return indexStandIns({ people, families: [], groups, groupMembers });
    }),
  );
}
