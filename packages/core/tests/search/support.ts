import { fullName, indexDirectory } from '../../src';

export const ids = (rows) => rows.map((row) => row.id);

/** A directory of people alone, each given as `First|Last`. */
export function directoryOf(...names) {
  const people = names.map((name, at) => {
    const [firstName, lastName] = name.split('|');
    return { id: `person-${at}`, firstName, lastName };
  });
  const index = indexDirectory({ people, families: [], groups: [], groupMembers: [] });
  return {
    people,
    index,
    find: (text) => index.search(text).byName.map(fullName),
    findClose: (text) => index.closeMatches(text).map(fullName),
  };
}
