import { fullName, indexDirectory } from '../../src';

export const ids = (rows) => rows.map((row) => row.id);

export function matchesIn(index, text, filters = {}) {
  const { byName, byFamily, byGroup } = index.search(text, filters);
  return [...byName, ...byFamily, ...byGroup];
}

/** Every row of the screen: the matches, and then the close matches. */
export const shownBy = (index, text, filters = {}) => [
  ...matchesIn(index, text, filters),
  ...index.closeMatches(text, filters),
];

/** A directory of people alone, each given as `First|Last` or `First|Last|Other names`. */
export function directoryOf(...names) {
  const people = names.map((name, at) => {
    const [firstName, lastName, otherNames] = name.split('|');
    return { id: `person-${at}`, firstName, lastName, otherNames };
  });
  const index = indexDirectory({ people, families: [], groups: [], groupMembers: [] });
  return {
    people,
    index,
    find: (text) => index.search(text).byName.map(fullName),
    findClose: (text) => index.closeMatches(text).map(fullName),
  };
}
