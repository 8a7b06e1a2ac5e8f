import type { OrderedRows } from '../matcher';
import type { Ties } from '../ties';
import { readAsk, type Ask } from './ask';
import { namesOf, type Field, type Name } from './names';
import { reachOf, type Reach } from './reach';
import { Scoring, type Joined } from './scoring';
import { Vocabulary } from './vocabulary';
import type { Leeway } from './wordFits';

/** How well a lone term must fit someone. Below it, nonsense begins to find people. */
const RESEMBLES = 0.31;
/** The more words a directory has, the more of them resemble anything by chance. */
const USUAL_WORDS = 1000;
const STRICTER_WITH_SIZE = 0.05;
/** Each further term is another chance, but one that fits well is always enough. */
const EACH_FURTHER_TERM = 0.17;
const ALWAYS_ENOUGH = 0.7;
/** No one is listed who fits much worse than the best does. */
const SHARE_OF_BEST = { ofSeveralTerms: 0.62, besideMatches: 0.56, alone: 0.4 };

/** These change the order of those listed, and never who is. */
const IN_ONE_GROUP = 0.3;
const BY_SURNAME = 0.05;
const SMALL_WORD = 0.4;

/** Each keystroke asks for all terms but one again. */
const REMEMBERED_TERMS = 24;

/** By rank. */
type Scores = Map<number, number>;

export interface CloseSearch {
  /** Whether someone passes the chips. */
  isWanted: (rank: number) => boolean;
  /** The ranks of those whom a text matches. */
  matchesOf: (text: string) => number[];
}

/** Ranks everyone by how well each term fits one of their names, their family's or a group's. */
export class CloseIndex {
  private readonly names: Name[];
  private readonly vocabulary: Vocabulary;
  private readonly familyOf: Int32Array;
  private readonly resembles: number;
  private readonly reaches = new Map<string, Reach>();

  constructor(rows: OrderedRows, ties: Ties) {
    this.names = namesOf(rows, ties);
    this.vocabulary = new Vocabulary(this.names);
    this.familyOf = new Int32Array(rows.people.map((person) => ties.familyOf(person) ?? -1));
    const size = Math.max(1, this.vocabulary.bySpelling.size / USUAL_WORDS);
    this.resembles = RESEMBLES + STRICTER_WITH_SIZE * Math.log(size);
  }

  /** Builds the rest of what the first search would have to, a part at each step. */
  *warmUp(): Generator<unknown> {
    yield this.vocabulary.bySound;
    yield this.vocabulary.letterPairs;
    yield this.reach('anna', 'any');
  }

  /** The ranks of all whom the text may mean but does not match: the best first, and then alphabetically. */
  find(text: string, search: CloseSearch): number[] {
    const ask = readAsk(text);
    if (!ask) return [];
    const scores: Scores = new Map();
    if (ask.terms.length > 0) {
      this.listByTerms(ask.terms, 'any', search, scores);
      this.listBySmallWords(ask, search, scores);
    } else {
      for (const word of ask.smallWords) this.listByTerms([word], 'spelling', search, scores);
    }
    for (const rank of search.matchesOf(text)) scores.delete(rank);
    this.favour(ask, scores);
    return [...scores.keys()].sort(
      (left, right) => scores.get(right)! - scores.get(left)! || left - right,
    );
  }

  /** What the terms fit best, for someone whom the text found. A group is told by its rank. */
  reasons(rank: number, text: string): { fields: Field[]; groups: number[] } {
    const names = (readAsk(text)?.terms ?? []).flatMap(
      (term) => this.reach(term, 'any').people.get(rank)?.name ?? [],
    );
    const groups = names.map((name) => (name.field === 'group' ? this.names.indexOf(name) : -1));
    return {
      fields: names.map(({ field }) => field),
      groups: [...new Set(groups)].filter((group) => group >= 0),
    };
  }

  private listByTerms(
    terms: string[],
    leeway: Leeway,
    { isWanted, matchesOf }: CloseSearch,
    listed: Scores,
  ): void {
    const reaches = terms.map((term) => this.reach(term, leeway));
    const joins = this.joinsOf(terms);
    const scoring = new Scoring(terms, reaches, joins, this.familyOf);
    const enough = Math.min(ALWAYS_ENOUGH, this.resembles + EACH_FURTHER_TERM * (terms.length - 1));

    const scores: Scores = new Map();
    let best = 0;
    for (const { people } of reaches.concat(joins.map(({ reach }) => reach))) {
      people.forEach((_, rank) => {
        if (scores.has(rank) || !isWanted(rank)) return;
        const score = scoring.score(rank);
        scores.set(rank, scoring.evidence < enough ? 0 : score);
        if (score > best) best = score;
      });
    }

    const list = (rank: number, score: number) => listed.set(rank, (listed.get(rank) ?? 0) + score);
    const matches = matchesOf(terms.join(' '));
    const least =
      best *
      SHARE_OF_BEST[
        terms.length > 1 ? 'ofSeveralTerms' : matches.length > 0 ? 'besideMatches' : 'alone'
      ];
    for (const rank of matches) {
      list(rank, scoring.perfect + (scores.get(rank) ?? 0));
      scores.delete(rank);
    }
    scores.forEach((score, rank) => score > 0 && score >= least && list(rank, score));
  }

  /** Pastor and Don are names too: of someone whom another term fits, or when those fit no one. */
  private listBySmallWords(
    { terms, smallWords }: Ask,
    { isWanted, matchesOf }: CloseSearch,
    listed: Scores,
  ): void {
    const isAlone = listed.size === 0;
    const isReached = (rank: number) =>
      terms.some((term) => this.reach(term, 'any').people.has(rank));
    for (const word of smallWords) {
      for (const rank of matchesOf([...terms, word].join(' ')))
        if (!listed.has(rank)) listed.set(rank, 1);
      for (const { field, ranks } of this.vocabulary.bySpelling.get(word)?.names ?? []) {
        if (field === 'group' || word.length < 3) continue;
        for (const rank of ranks)
          if (!listed.has(rank) && isWanted(rank) && (isAlone || isReached(rank)))
            listed.set(rank, 1);
      }
    }
  }

  private favour({ terms, smallWords, expectsSurname }: Ask, scores: Scores): void {
    const add = (rank: number, bonus: number) =>
      scores.has(rank) && scores.set(rank, scores.get(rank)! + bonus);
    const reaches = terms.map((term) => this.reach(term, 'any'));
    const small = smallWords.map((word) => this.reach(word, 'start'));

    const all = reaches.concat(small);
    all.forEach(({ groups }, nth) => {
      for (const group of groups) {
        if (all.some((other, at) => at < nth && other.groups.has(group)))
          group.ranks.forEach((rank) => add(rank, IN_ONE_GROUP));
      }
    });
    if (small.length === 0) return;
    scores.forEach((_, rank) => {
      smallWords.forEach((word, nth) => {
        const fit = small[nth]!.people.get(rank);
        if (fit && fit.name.field !== 'group' && word.length > 2)
          add(rank, SMALL_WORD * fit.quality);
      });
      const isSurname = ({ people }: Reach) => people.get(rank)?.name.field === 'lastName';
      if (expectsSurname && reaches.some(isSurname)) add(rank, BY_SURNAME);
    });
  }

  /** Each two neighbours as one word, and all of them as one. */
  private joinsOf(terms: string[]): Joined[] {
    const spans = terms.slice(1).map((_, first) => [first, first + 1] as const);
    if (terms.length > 2) spans.push([0, terms.length - 1]);
    return spans
      .map(([first, last]) => ({
        first,
        last,
        reach: this.reach(terms.slice(first, last + 1).join(''), 'spelling'),
      }))
      .filter(({ reach }) => reach.people.size > 0);
  }

  private reach(term: string, leeway: Leeway): Reach {
    const { reaches } = this;
    const key = `${leeway} ${term}`;
    const reach = reaches.get(key) ?? reachOf(term, this.vocabulary, leeway);
    reaches.delete(key);
    reaches.set(key, reach);
    if (reaches.size > REMEMBERED_TERMS) reaches.delete(reaches.keys().next().value!);
    return reach;
  }
}
