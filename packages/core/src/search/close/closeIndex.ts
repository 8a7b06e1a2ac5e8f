import type { Named } from '../../names';
import { foldName, spelledTerms } from '../fold';
import { distancesFrom, UNREACHED, type Leeway } from './distance';
import { formsOf, type Form } from './forms';

const MOST_RESULTS = 20;
/** No one's name has more words, or a longer one. */
const MOST_TERMS = 12;
const LONGEST_TERM = 100;

export interface CloseOptions {
  withTypos: boolean;
  isWanted: (rank: number) => boolean;
}

/** How far from the text each person is that it reaches, by their rank. */
type Reach = Map<number, number>;

function keepNearer(reach: Reach, rank: number, distance: number): void {
  if (distance < (reach.get(rank) ?? Infinity)) reach.set(rank, distance);
}

/**
 * Finds people by what else their names are called or spelled. A church has only a few thousand
 * distinct words, so each term is held against them all, and there is nothing to sort beforehand.
 */
export class CloseIndex {
  private readonly forms: Form[];

  constructor(people: readonly Named[]) {
    this.forms = formsOf(people);
  }

  /** Ranks: the nearest first, by the sum of their terms' distances, and then alphabetically. */
  find(text: string, { withTypos, isWanted }: CloseOptions): number[] {
    const terms = spelledTerms(text).filter(foldName);
    if (terms.length > MOST_TERMS || terms.some(({ length }) => length > LONGEST_TERM)) return [];

    const leeway = { withTypos, isAlone: terms.length === 1 };
    const reachOfTerm = new Map<string, Reach>();
    const reachOf = (term: string): Reach => {
      if (!reachOfTerm.has(term)) reachOfTerm.set(term, this.reach(term, leeway));
      return reachOfTerm.get(term)!;
    };
    const nearest: Reach = new Map();
    for (const [first, ...others] of readingsOf(terms)) {
      reachOf(first!).forEach((distance, rank) => {
        if (!isWanted(rank) || !others.every((term) => reachOf(term).has(rank))) return;
        keepNearer(
          nearest,
          rank,
          others.reduce((sum, term) => sum + reachOf(term).get(rank)!, distance),
        );
      });
    }
    return [...nearest.keys()]
      .sort((left, right) => nearest.get(left)! - nearest.get(right)! || left - right)
      .slice(0, MOST_RESULTS);
  }

  private reach(term: string, leeway: Leeway): Reach {
    const { bySpelling, byNickname } = distancesFrom(term, leeway);
    const reach: Reach = new Map();
    this.forms.forEach((form) => {
      const asLastName = bySpelling(form);
      const asFirstName = Math.min(asLastName, byNickname(form));
      if (asFirstName === UNREACHED) return;
      for (const { isFirstName, ranks } of form.holders) {
        const distance = isFirstName ? asFirstName : asLastName;
        if (distance !== UNREACHED) ranks.forEach((rank) => keepNearer(reach, rank, distance));
      }
    });
    return reach;
  }
}

/** The terms as typed, with each two neighbours as one (`mc donald`), and with all as one. */
function readingsOf(terms: string[]): string[][] {
  const joined = terms
    .slice(1)
    .map((term, at) => [...terms.slice(0, at), terms[at] + term, ...terms.slice(at + 2)]);
  return terms.length > 2 ? [terms, ...joined, [terms.join('')]] : [terms, ...joined];
}
