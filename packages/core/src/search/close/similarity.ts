import { doubleMetaphone } from 'double-metaphone';
import { editCost, lettersOf, type Letters } from './editCost';

/** A spelling in the letters a to z. The rest is worked out when it is first compared. */
export interface Spelled {
  spelling: string;
  sound: string;
  letters: Letters | undefined;
  metaphones: string[] | undefined;
}

/** What is left of the cost of the edits when the two have this in common. */
const SAME_SOUND = 0.66;
const SAME_METAPHONE = 0.6;
/** Too many names share a code of one or two consonants. */
const SAME_SHORT_METAPHONE = 0.75;
const ONE_INSIDE_OTHER = 0.62;

/** The cost at which nothing is left in common. As in Jaro–Winkler, the same start counts extra. */
const BASE = 7;
const EACH_LETTER = 3.4;
const EACH_OF_SAME_START = 1.9;
const LONGEST_START = 4;
const OTHER_INITIAL = 1;

/** Fewer letters are inside, or nearly the start of, too many names. */
const SHORTEST_PART = 4;

const metaphonesOf = (word: Spelled) => (word.metaphones ??= doubleMetaphone(word.spelling));

/** How much a typed word resembles a name: 1 when they are the same, and 0 when it is below `least`. */
export function similarity(typed: Spelled, name: Spelled, least: number): number {
  const one = typed.spelling;
  const other = name.spelling;
  const shorter = one.length < other.length ? one.length : other.length;
  let start = 0;
  while (start < LONGEST_START && start < shorter && one[start] === other[start]) start++;

  let perCost = 1 / (BASE + EACH_LETTER * shorter + EACH_OF_SAME_START * start);
  if (typed.sound === name.sound) perCost *= SAME_SOUND;
  if (shorter >= SHORTEST_PART && (one.includes(other) || other.includes(one)))
    perCost *= ONE_INSIDE_OTHER;

  const limit = (1 - least) / (perCost * SAME_METAPHONE);
  const cost =
    (start === 0 ? OTHER_INITIAL : 0) +
    editCost(
      (typed.letters ??= lettersOf(one)),
      (name.letters ??= lettersOf(other)),
      one.length >= SHORTEST_PART,
      limit,
    );
  if (cost > limit) return 0;

  const codes = metaphonesOf(name);
  const shared = metaphonesOf(typed).find((code) => codes.includes(code));
  if (shared) perCost *= shared.length > 2 ? SAME_METAPHONE : SAME_SHORT_METAPHONE;
  const found = 1 - cost * perCost;
  return found < least ? 0 : found;
}
