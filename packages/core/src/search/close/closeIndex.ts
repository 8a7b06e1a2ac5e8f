import type { Named } from '../../names';
import { foldName, spelledTerms } from '../fold';
import { KeyTable, PrefixIndex } from '../keyTable';
import { END, looseKeyMaker, SKELETON, SOUND, spellingsOf } from './looseKeys';
import { relatedNames } from './relatedNames';
import { skeletonOf, soundOf } from './sounds';
import { corrections } from './typos';

const MOST_RESULTS = 20;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_BY_SOUND = 3;
/** The start of a shorter sound is the start of too many names: Joe would bring every Jo. */
const SHORTEST_START_OF_SOUND = 5;
/** No one's name has more words, or a longer one. */
const MOST_TERMS = 12;
const LONGEST_TERM = 100;

/** How far a term is from a name that it reaches in each way. */
const DISTANCE = {
  word: 1,
  startOfWord: 2,
  nickname: 3,
  sound: 4,
  typo: 5,
  otherNickname: 6,
  startOfSound: 7,
  typoInStart: 8,
  skeleton: 9,
};
const UNREACHED = 255;

export interface CloseOptions {
  withTypos: boolean;
  isWanted: (rank: number) => boolean;
}

/** Finds people by what their names are also called or spelled. It knows them by their rank. */
export class CloseIndex {
  private readonly size: number;
  private readonly firstNames: PrefixIndex;
  private readonly lastNames: PrefixIndex;

  constructor(people: readonly Named[]) {
    const keysOf = looseKeyMaker();
    const order = people.map((_, rank) => rank);
    const index = (names: string[]) => new PrefixIndex(new KeyTable([names], keysOf), order);
    this.size = people.length;
    this.firstNames = index(people.map((person) => person.firstName));
    this.lastNames = index(people.map((person) => person.lastName));
  }

  /** The nearest first, by the sum of their terms' distances, and then alphabetically. */
  find(text: string, { withTypos, isWanted }: CloseOptions): number[] {
    const terms = spelledTerms(text).filter(foldName);
    if (terms.length > MOST_TERMS || terms.some(({ length }) => length > LONGEST_TERM)) return [];

    const measured = new Map<string, Uint8Array>();
    const distancesOf = (term: string): Uint8Array => {
      if (!measured.has(term)) measured.set(term, this.measure(term, withTypos));
      return measured.get(term)!;
    };
    const nearest = new Map<number, number>();
    for (const reading of readingsOf(terms)) {
      const [first, ...others] = reading.map(distancesOf);
      first!.forEach((distance, rank) => {
        if (distance === UNREACHED || others.some((other) => other[rank] === UNREACHED)) return;
        const total = others.reduce((sum, other) => sum + other[rank]!, distance);
        if (isWanted(rank) && total < (nearest.get(rank) ?? Infinity)) nearest.set(rank, total);
      });
    }
    return [...nearest]
      .sort(([leftRank, left], [rightRank, right]) => left - right || leftRank - rightRank)
      .slice(0, MOST_RESULTS)
      .map(([rank]) => rank);
  }

  /** How far one term is from each person. */
  private measure(term: string, withTypos: boolean): Uint8Array {
    const distances = new Uint8Array(this.size).fill(UNREACHED);
    const bothNames = [this.firstNames, this.lastNames];
    const reach = (key: string, distance: number, indexes = bothNames) => {
      for (const index of indexes) {
        index.find(key).forEach((rank) => (distances[rank] = Math.min(distances[rank]!, distance)));
      }
    };

    const spellings = spellingsOf(term);
    const folded = spellings[0]!;
    reach(folded, DISTANCE.startOfWord);
    for (const spelling of spellings) {
      reach(spelling + END, spelling === folded ? DISTANCE.word : DISTANCE.sound);
      if (spelling.length < SHORTEST_BY_SOUND) continue;
      const sound = soundOf(spelling);
      reach(SOUND + sound + END, DISTANCE.sound);
      if (sound.length >= SHORTEST_START_OF_SOUND) reach(SOUND + sound, DISTANCE.startOfSound);
      const skeleton = skeletonOf(spelling);
      if (skeleton.length > 1) reach(SKELETON + skeleton + END, DISTANCE.skeleton);
    }

    const { direct, indirect } = relatedNames(folded);
    for (const name of direct) reach(name + END, DISTANCE.nickname, [this.firstNames]);
    for (const name of direct)
      reach(SOUND + soundOf(name) + END, DISTANCE.otherNickname, [this.firstNames]);
    for (const name of indirect) reach(name + END, DISTANCE.otherNickname, [this.firstNames]);

    if (!withTypos || folded.length < SHORTEST_WITH_TYPO) return distances;
    for (const index of bothNames) {
      for (const meant of corrections(folded, index.keys)) {
        reach(meant + END, DISTANCE.typo, [index]);
        reach(meant, DISTANCE.typoInStart, [index]);
      }
    }
    return distances;
  }
}

/** The terms as typed, with each two neighbours as one (`mc donald`), and with all as one. */
function readingsOf(terms: string[]): string[][] {
  const joined = terms
    .slice(1)
    .map((term, at) => [...terms.slice(0, at), terms[at] + term, ...terms.slice(at + 2)]);
  return terms.length > 2 ? [terms, ...joined, [terms.join('')]] : [terms, ...joined];
}
