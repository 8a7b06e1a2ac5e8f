import { append } from '../multimap';
import { labelOfGroup, labelsOfName, withLabelTerms } from './labels';
import { PrefixIndex } from './prefixIndex';
import type { NamedRow } from './types';

/** By rank, the groups that some of the terms match, each with those terms. */
export type TermsOfGroup = Map<number, string[]>;

/** Says which terms match which group, where the matcher only says that some group of a person does. */
export class GroupFinder {
  private readonly index: PrefixIndex;
  private readonly labels: number[];

  constructor(groups: NamedRow[]) {
    const ranksOfName = new Map<string, number[]>();
    groups.forEach(({ name }, rank) => append(ranksOfName, name, rank));
    this.index = new PrefixIndex(ranksOfName);
    this.labels = groups.map((group) => labelOfGroup(group) | labelsOfName(group.name));
  }

  /** Takes distinct terms. */
  find(terms: string[]): TermsOfGroup {
    const found: TermsOfGroup = new Map();
    for (const term of terms) this.index.find(term).forEach((rank) => append(found, rank, term));
    found.forEach((byName, rank) =>
      found.set(rank, withLabelTerms(byName, terms, this.labels[rank]!)),
    );
    return found;
  }
}

/**
 * Whether someone's own groups account for the terms, each of which one of them matches. Terms that
 * together fit one group mean that group, so theirs must take as many at once as any group does.
 */
export function isInGroupsMeant(
  terms: string[],
  own: readonly number[],
  termsOfGroup: TermsOfGroup,
): boolean {
  if (terms.length < 2) return true;
  const leftBy = (taken: string[] = []) => terms.filter((term) => !taken.includes(term));
  let fewest = terms.length;
  termsOfGroup.forEach((taken) => (fewest = Math.min(fewest, leftBy(taken).length)));
  if (fewest >= terms.length - 1) return true;
  return own.some((rank) => {
    const left = leftBy(termsOfGroup.get(rank));
    return left.length === fewest && isInGroupsMeant(left, own, termsOfGroup);
  });
}
