import type { Fit, Reach } from './reach';

/** Two terms that fit always outweigh one, however rare. */
const RARITY = 0.1;
/** The terms of one group's name share this weight, or `ruth food pantry` would list the whole pantry. */
const WHOLE_GROUP_NAME = 1.2;
/** How well a first name must fit to count for the rest of its household, and how much it then does. */
const SURE_FIRST_NAME = 0.7;
const HOUSEMATE = 0.8;
/** How well two terms run together must fit: `mc donald`. */
const SURE_JOINED = 0.7;
/** A letter or two start so many names that, unless they are one, they are little reason to list anyone. */
const INITIAL = /^[a-z]{1,2}$/i;
const WHOLE_WORD = 0.92;
const BY_CHANCE = 0.3;

/** The terms from `first` to `last`, run together. */
export interface Joined {
  first: number;
  last: number;
  reach: Reach;
}

const isFirstName = ({ name, quality }: Fit) =>
  quality >= SURE_FIRST_NAME && (name.field === 'firstName' || name.field === 'otherNames');

/** Adds up what each term of an ask does for a person. */
export class Scoring {
  /** The score of someone whom every term fits exactly. */
  readonly perfect: number;
  /** After `score`: the sum of the terms' qualities, whatever their weights. */
  evidence = 0;

  private readonly weights: number[];
  private readonly isInitial: boolean[];
  /** For each term, by family: how well it fits a first name there. */
  private readonly households: Map<number, number>[];
  private readonly qualities: number[] = [];
  private readonly words: (string | undefined)[] = [];

  constructor(
    terms: string[],
    private readonly reaches: Reach[],
    private readonly joins: Joined[],
    /** By rank, or -1. */
    private readonly familyOf: Int32Array,
  ) {
    this.weights = reaches.map(({ commonness, best }) => {
      const weight = 1 + RARITY * Math.log((familyOf.length + 1) / (commonness + 1));
      const together = best && reaches.filter(({ groups }) => groups.has(best.name)).length;
      return together && together > 1 ? (weight * WHOLE_GROUP_NAME) / together : weight;
    });
    this.isInitial = terms.map((term) => terms.length > 1 && INITIAL.test(term));
    this.perfect = this.weights.reduce((sum, weight) => sum + weight, 0);
    this.households = reaches.map(({ people }) => {
      const best = new Map<number, number>();
      if (reaches.length === 1) return best;
      people.forEach((fit, rank) => {
        if (isFirstName(fit) && !best.has(familyOf[rank]!)) best.set(familyOf[rank]!, fit.quality);
      });
      best.delete(-1);
      return best;
    });
  }

  score(rank: number): number {
    const { reaches, qualities, words, joins } = this;
    const count = reaches.length;
    let firstNameTerm = -1;
    words.length = 0;
    for (let nth = 0; nth < count; nth++) {
      const fit = reaches[nth]!.people.get(rank);
      qualities[nth] = fit ? fit.quality : 0;
      words[nth] = fit?.word;
      if (!fit || count === 1) continue;
      if (isFirstName(fit) && (firstNameTerm < 0 || fit.quality > qualities[firstNameTerm]!))
        firstNameTerm = nth;
      const rival = fit.word === undefined ? nth : words.indexOf(fit.word);
      if (rival < nth) this.giveWay(rank, rival, nth);
    }
    if (firstNameTerm >= 0) this.creditHousemates(rank, words[firstNameTerm]);
    for (let at = 0; at < joins.length; at++) {
      const { first, last, reach } = joins[at]!;
      const quality = reach.people.get(rank)?.quality ?? 0;
      if (quality < SURE_JOINED) continue;
      for (let nth = first; nth <= last; nth++)
        if (quality > qualities[nth]!) qualities[nth] = quality;
    }

    let score = 0;
    this.evidence = 0;
    for (let nth = 0; nth < count; nth++) {
      score += qualities[nth]! * this.weights[nth]!;
      const quality = qualities[nth]!;
      this.evidence += this.isInitial[nth] && quality < WHOLE_WORD ? quality * BY_CHANCE : quality;
    }
    return score;
  }

  /** Mary Johnson is not `john johnson`: of two terms that took one word, one must do with another. */
  private giveWay(rank: number, one: number, other: number): void {
    const { reaches, qualities, words } = this;
    const lossOf = (nth: number) =>
      qualities[nth]! - (reaches[nth]!.runnersUp.get(rank)?.quality ?? 0);
    const loser = lossOf(one) < lossOf(other) ? one : other;
    const next = reaches[loser]!.runnersUp.get(rank);
    const isFree = next && !words.includes(next.word);
    qualities[loser] = isFree ? next.quality : 0;
    words[loser] = isFree ? next.word : undefined;
  }

  /** `sam & joy`: to each of the two, the other's first name fits as well. */
  private creditHousemates(rank: number, ownWord: string | undefined): void {
    const { reaches, qualities } = this;
    for (let nth = 0; nth < reaches.length; nth++) {
      const best = this.households[nth]!.get(this.familyOf[rank]!);
      if (best === undefined || HOUSEMATE * best <= qualities[nth]!) continue;
      const own = reaches[nth]!.people.get(rank);
      if (!own || own.word !== ownWord || own.quality < best) qualities[nth] = HOUSEMATE * best;
    }
  }
}
