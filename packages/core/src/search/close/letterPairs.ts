import { letterAt } from './editCost';

/** Consonants that stand in for each other. Vowels, `gh` and the rest have no class. */
const CLASS_OF_LETTER = new Uint8Array(32);
['bfpv', 'cgjkq', 'dt', 'l', 'mn', 'r', 'sxz'].forEach((letters, nth) => {
  for (let at = 0; at < letters.length; at++) CLASS_OF_LETTER[letterAt(letters, at)] = nth + 1;
});
const CLASS_PAIRS_FROM = 32 * 32;

/**
 * A word's neighbouring letters, in either order since they may be swapped, and its neighbouring
 * classes of consonant. Either end is a 0.
 */
function pairsOf(word: string): number[] {
  const pairs: number[] = [];
  let letterBefore = 0;
  let classBefore = 0;
  for (let at = 0; at <= word.length; at++) {
    const isEnd = at === word.length;
    const letter = isEnd ? 0 : letterAt(word, at);
    if (letter === letterBefore) continue;
    const isTurned = !isEnd && letter < letterBefore;
    pairs.push(isTurned ? letter * 32 + letterBefore : letterBefore * 32 + letter);
    letterBefore = letter;
    const consonant =
      at > 0 && word[at] === 'g' && word[at + 1] === 'h' ? 0 : CLASS_OF_LETTER[letter]!;
    if (!isEnd && (consonant === 0 || consonant === classBefore)) continue;
    const pair = CLASS_PAIRS_FROM + classBefore * 8 + consonant;
    if (!pairs.includes(pair)) pairs.push(pair);
    classBefore = consonant;
  }
  return pairs;
}

const LEAST_SHARE = 0.25;
const NUMBER_BITS = 22;

/** Picks out the few words that are worth comparing with a term letter by letter. */
export class LetterPairs {
  private readonly wordsWithPair: number[][] = Array.from(
    { length: CLASS_PAIRS_FROM + 8 * 8 },
    () => [],
  );
  private readonly pairCounts: Uint8Array;
  /** Working space: by word, how many pairs it shares with the term. */
  private readonly shared: Uint8Array;

  constructor(words: readonly string[]) {
    this.pairCounts = new Uint8Array(words.length);
    this.shared = new Uint8Array(words.length);
    words.forEach((word, number) => {
      const pairs = pairsOf(word);
      this.pairCounts[number] = pairs.length;
      for (let at = 0; at < pairs.length; at++) this.wordsWithPair[pairs[at]!]!.push(number);
    });
  }

  /** Visits the words by their numbers, those most like the term first, for as long as `visit` says. */
  visitLikely(term: string, visit: (number: number) => boolean): void {
    const { pairCounts } = this;
    const shared = this.shared.fill(0);
    const pairs = pairsOf(term);
    const least = Math.ceil(pairs.length * LEAST_SHARE);
    const likely: number[] = [];
    for (const pair of pairs) {
      const numbers = this.wordsWithPair[pair]!;
      for (let at = 0, count = numbers.length; at < count; at++) {
        if (++shared[numbers[at]!]! === least) likely.push(numbers[at]!);
      }
    }

    // A word's own length counts for less than the term's, which may be unfinished.
    const ranked = new Int32Array(likely.length);
    for (let at = 0, twice = 2 * pairs.length; at < likely.length; at++) {
      const number = likely[at]!;
      ranked[at] =
        (((255 * shared[number]!) / (twice + pairCounts[number]!)) << NUMBER_BITS) | number;
    }
    ranked.sort();
    for (let at = ranked.length - 1; at >= 0 && visit(ranked[at]! & (2 ** NUMBER_BITS - 1)); at--);
  }
}
