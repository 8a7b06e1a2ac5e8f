import { nameKeys } from './fold';
import { FAMILY, labelsOfName, withLabelTerms, type Labels } from './labels';
import { givenAndLastNames } from './matcher';
import type { NamedRow, PersonRow } from './types';

function matching(terms: string[], name: string, labels: Labels = 0): string[] {
  const keys = nameKeys(name);
  const byName = terms.filter((term) => keys.some((key) => key.startsWith(term)));
  return withLabelTerms(byName, terms, labels | labelsOfName(name));
}

export interface Unexplained {
  needsOtherNames: boolean;
  needsFamily: boolean;
  /** The terms that only a group can match. */
  left: string[];
}

/** Takes away the terms that a person's names match, then their other names, then their family. */
export function explain(terms: string[], person: PersonRow, family?: NamedRow): Unexplained {
  let left = terms;
  function takes(name: string, labels?: Labels): boolean {
    if (left.length === 0) return false;
    const taken = matching(terms, name, labels);
    const before = left.length;
    left = left.filter((term) => !taken.includes(term));
    return left.length < before;
  }
  givenAndLastNames(person).forEach((name) => takes(name));
  const needsOtherNames = !!person.otherNames && takes(person.otherNames);
  const needsFamily = !!family && takes(family.name, FAMILY);
  return { needsOtherNames, needsFamily, left };
}
