import { append } from '../multimap';
import { labelOfGroup, labelsOfName, labelsOfTerm, withLabelTerms } from './labels';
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

  meantBy(terms: string[]): GroupsMeant {
    return new GroupsMeant(terms, this.find(terms), this.labels.length);
  }

  /** Takes distinct terms. */
  find(terms: string[]): TermsOfGroup {
    const found: TermsOfGroup = new Map();
    for (const term of terms) {
      this.index
        .find(term)
        .forEach((rank) => found.get(rank)?.includes(term) || append(found, rank, term));
    }
    const typed = terms.reduce((labels, term) => labels | labelsOfTerm(term), 0);
    found.forEach((byName, rank) => {
      const labels = this.labels[rank]! & typed;
      if (labels) found.set(rank, withLabelTerms(byName, terms, labels));
    });
    return found;
  }
}

function countBits(bits: number): number {
  let count = 0;
  for (; bits !== 0; bits &= bits - 1) count++;
  return count;
}

/**
 * Terms that together fit one group mean that group. So someone's own groups must take as many of
 * the terms at once as any group does. A set of terms is a number, with a bit for each.
 */
export class GroupsMeant {
  /** By rank. */
  private readonly termsOfGroup: Int32Array;
  private readonly combinations = new Set<number>();
  private readonly mostAtOnce = new Map<number, number>();

  constructor(terms: string[], found: TermsOfGroup, groupCount: number) {
    this.termsOfGroup = new Int32Array(groupCount);
    found.forEach((taken, rank) => {
      for (const term of taken) this.termsOfGroup[rank]! |= 1 << terms.indexOf(term);
      if (taken.length > 1) this.combinations.add(this.termsOfGroup[rank]!);
    });
  }

  /** Each of the terms must match one of the groups already. */
  areAmong(own: readonly number[], terms: number): boolean {
    const { termsOfGroup } = this;
    if ((terms & (terms - 1)) === 0) return true;
    for (let at = 0; at < own.length; at++)
      if ((terms & ~termsOfGroup[own[at]!]!) === 0) return true;
    const most = this.mostOf(terms);
    if (most < 2) return true;
    if (most === countBits(terms)) return false;
    return own.some((rank) => {
      const taken = terms & termsOfGroup[rank]!;
      return countBits(taken) === most && this.areAmong(own, terms & ~taken);
    });
  }

  private mostOf(terms: number): number {
    let most = this.mostAtOnce.get(terms);
    if (most === undefined) {
      most = Math.max(0, ...[...this.combinations].map((taken) => countBits(terms & taken)));
      this.mostAtOnce.set(terms, most);
    }
    return most;
  }
}
