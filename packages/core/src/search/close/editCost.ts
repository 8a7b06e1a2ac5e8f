/*
 * What it costs to turn one spelling into another, where any wrong letter costs 10 and the mistakes
 * that people really make cost less. No library's distance takes a cost for each letter in its
 * place. The classes are model-labelled, and their costs were fitted to published lists of variants.
 */
const ANY_LETTER = 10;
const SWAP = 6;
/** A name that goes on after a half-typed term. */
const UNFINISHED = 6;
const EACH_UNTYPED = 1;

const VOWELS = 'aeiouy';
const KEYBOARD_NEIGHBOURS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].flatMap((row) =>
  [...row].slice(1).map((key, at) => row[at] + key),
);
const ALIKE: [cost: number, pairs: string[]][] = [
  [9, KEYBOARD_NEIGHBOURS],
  [8, [...VOWELS].flatMap((one) => [...VOWELS].map((other) => one + other))],
  [7, 'dt bp gk gq cg jh jy jx gh lr uw uv wo jz js ji ly bf bw hk il nu nr'.split(' ')],
  [5, 'ae ei ou ao ey'.split(' ')],
  [4, 'ck cs sz kq cq iy bv fv vw mn fp gj xs xz xk cz'.split(' ')],
];

/** From 1 to 26. */
export const letterAt = (word: string, at: number): number => word.charCodeAt(at) & 31;

const REPLACING = new Uint8Array(32 * 32).fill(ANY_LETTER);
for (const [cost, pairs] of ALIKE) {
  for (const pair of pairs) {
    const [one, other] = [letterAt(pair, 0), letterAt(pair, 1)];
    REPLACING[one * 32 + other] = REPLACING[other * 32 + one] = cost;
  }
}
for (let letter = 0; letter < 32; letter++) REPLACING[letter * 33] = 0;

const FIRST_IS_SILENT = new Set('ck cq sc tc tz ts dg dt gh kn wr cz sz ps pf ks'.split(' '));
const SECOND_IS_SILENT = new Set('ck sc dt mb mp aw ew ow cz sz'.split(' '));

function costOfSkipping(before: string, letter: string, after: string): number {
  if (letter === before || (letter === 'e' && after === ' ')) return 3;
  if (letter === 'h' || (letter === 's' && after === ' ')) return 4;
  if (VOWELS.includes(letter)) return VOWELS.includes(before) || VOWELS.includes(after) ? 4 : 6;
  return FIRST_IS_SILENT.has(letter + after) || SECOND_IS_SILENT.has(before + letter) ? 5 : 7;
}

/** A word of the letters a to z, ready to be compared. */
export interface Letters {
  codes: number[];
  /** What it costs that the other spelling lacks each. */
  skips: number[];
}

export function lettersOf(word: string): Letters {
  const letters: Letters = { codes: [], skips: [] };
  for (let at = 0; at < word.length; at++) {
    letters.codes.push(letterAt(word, at));
    letters.skips.push(costOfSkipping(word[at - 1] ?? ' ', word[at]!, word[at + 1] ?? ' '));
  }
  return letters;
}

/** The last three rows of the table of costs, kept between calls. */
const ROWS: [number[], number[], number[]] = [[], [], []];

/** A weighted Damerau–Levenshtein distance. It is `Infinity` as soon as it must exceed `limit`. */
export function editCost(
  typed: Letters,
  { codes, skips }: Letters,
  mayBeUnfinished: boolean,
  limit: number,
): number {
  const length = codes.length;
  let older = ROWS[0];
  let above = ROWS[1];
  let row = ROWS[2];
  row[0] = 0;
  for (let at = 0; at < length; at++) row[at + 1] = row[at]! + skips[at]!;

  for (let nth = 0, typedBefore = 0; nth < typed.codes.length; nth++) {
    const spare = older;
    older = above;
    above = row;
    row = spare;
    const letter = typed.codes[nth]!;
    const skip = typed.skips[nth]!;
    const replacing = letter * 32;
    let diagonal = above[0]!;
    let cost = (row[0] = diagonal + skip);
    let least = cost;
    for (let at = 0, before = 0; at < length;) {
      const code = codes[at]!;
      cost += skips[at]!;
      let other = diagonal + REPLACING[replacing + code]!;
      if (other < cost) cost = other;
      diagonal = above[++at]!;
      if ((other = diagonal + skip) < cost) cost = other;
      if (before === letter && code === typedBefore && (other = older[at - 2]! + SWAP) < cost)
        cost = other;
      row[at] = cost;
      if (cost < least) least = cost;
      before = code;
    }
    if (least > limit) return Infinity;
    typedBefore = letter;
  }

  let cost = row[length]!;
  for (let at = 1; mayBeUnfinished && at < length; at++) {
    const unfinished = row[at]! + UNFINISHED + EACH_UNTYPED * (length - at);
    if (unfinished < cost) cost = unfinished;
  }
  return cost;
}
