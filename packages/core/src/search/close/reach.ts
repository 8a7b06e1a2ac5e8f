import { foldName } from '../fold';
import type { Field, Name } from './names';
import { EAST_ASIAN } from './spellings';
import type { Vocabulary } from './vocabulary';
import { wordFits, type Leeway } from './wordFits';

/** The best that one term does for a person. */
export interface Fit {
  quality: number;
  name: Name;
  /** The word of the name that it took, which no other term can have. None if it took several. */
  word: string | undefined;
}

/** Everyone whom a term fits. */
export interface Reach {
  /** By rank, the best first. */
  people: Map<number, Fit>;
  /** The best fit of another word of theirs, for when another term needs the first. */
  runnersUp: Map<number, Fit>;
  groups: Set<Name>;
  best: Fit | undefined;
  /** How many it fits about as well as it fits anyone. */
  commonness: number;
}

const WEIGHT_OF: Record<Field, number> = {
  lastName: 1,
  firstName: 0.99,
  otherNames: 0.97,
  family: 0.93,
  group: 0.9,
};
/** For the rest of a name, so that `chior` has the Choir before the Northside Choir. */
const EACH_OTHER_LETTER = 0.0005;
/** A group brings dozens of people, so a faint likeness to its name is not enough. */
const FAINTEST_GROUP = 0.5;
const ABOUT_AS_WELL = 0.9;

/** A term that fits no word this well may be two names without their space. */
const CONVINCING = 0.9;
const RUN_TOGETHER = 0.95;
const SHORTEST_HALF = 2;

function reachOfFits(fits: Fit[]): Reach {
  fits.sort((left, right) => right.quality - left.quality);
  const people = new Map<number, Fit>();
  const runnersUp = new Map<number, Fit>();
  const reach = { people, runnersUp, groups: new Set<Name>(), best: fits[0], commonness: 0 };
  for (const fit of fits) {
    const { ranks, field } = fit.name;
    if (field === 'group') reach.groups.add(fit.name);
    for (let at = 0; at < ranks.length; at++) {
      const rank = ranks[at]!;
      const better = people.get(rank);
      if (!better) people.set(rank, fit);
      else if (better.word !== fit.word && !runnersUp.has(rank)) runnersUp.set(rank, fit);
    }
    if (fit.quality >= fits[0]!.quality * ABOUT_AS_WELL) reach.commonness = people.size;
  }
  return reach;
}

function fitsAsOneWord(term: string, vocabulary: Vocabulary, leeway: Leeway): Fit[] {
  const fits: Fit[] = [];
  for (const { form, quality, onlyIn } of wordFits(term, vocabulary, leeway)) {
    for (const name of form.names) {
      const { field, text } = name;
      if (onlyIn?.includes(field) === false || (field === 'group' && quality < FAINTEST_GROUP))
        continue;
      const weight =
        WEIGHT_OF[field] - EACH_OTHER_LETTER * Math.max(0, text.length - form.spelling.length);
      fits.push({ quality: quality * weight, name, word: form.spelling });
    }
  }
  return fits;
}

/** `anaruiz`, and 박지훈 for Ji-hoon Park, whose surname is the first character or two. */
function fitsAsTwoWords(term: string, vocabulary: Vocabulary): Fit[] {
  const isEastAsian = EAST_ASIAN.test(term);
  const letters = [...(isEastAsian ? term : foldName(term))];
  const [first, last] = isEastAsian
    ? [1, Math.min(2, letters.length - 1)]
    : [SHORTEST_HALF, letters.length - SHORTEST_HALF];
  const fits: Fit[] = [];
  for (let cut = first; cut <= last; cut++) {
    const head = letters.slice(0, cut).join('');
    if (!isEastAsian && !vocabulary.bySpelling.has(head)) continue;
    const tails = fitsAsOneWord(
      letters.slice(cut).join(''),
      vocabulary,
      isEastAsian ? 'any' : 'spelling',
    );
    if (tails.length === 0) continue;
    const heads = reachOfFits(fitsAsOneWord(head, vocabulary, 'spelling')).people;
    reachOfFits(tails).people.forEach((tail, rank) => {
      const start = heads.get(rank);
      if (!start || start.word === tail.word) return;
      const quality = RUN_TOGETHER * start.quality * tail.quality;
      fits.push({ quality, name: { ...tail.name, ranks: [rank] }, word: undefined });
    });
  }
  return fits;
}

/** Takes a term as it was typed. */
export function reachOf(term: string, vocabulary: Vocabulary, leeway: Leeway): Reach {
  const fits = fitsAsOneWord(term, vocabulary, leeway);
  const mayBeTwo = leeway === 'any' && fits.every(({ quality }) => quality < CONVINCING);
  return reachOfFits(mayBeTwo ? fits.concat(fitsAsTwoWords(term, vocabulary)) : fits);
}
