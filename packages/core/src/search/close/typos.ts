/** Whether one typo explains all of a word, or only its start. */
export type TypoFit = 'word' | 'start' | undefined;

/** Holds a term against a word it does not start: was one letter wrong, extra, missing or swapped? */
export function typoFit(term: string, word: string): TypoFit {
  const surplus = word.length - term.length;
  if (surplus < -1) return undefined;
  let at = 0;
  while (at < term.length && term[at] === word[at]) at++;

  const rest = term.slice(at + 1);
  const isExtra = word.startsWith(rest, at);
  const isMissing = word[at + 1] === term[at] && word.startsWith(rest, at + 2);
  const isSwapped =
    word[at + 1] === term[at] && word[at] === rest[0] && word.startsWith(rest.slice(1), at + 2);
  const isWrong = isSwapped || word.startsWith(rest, at + 1);

  if (surplus === -1 ? isExtra : surplus === 0 ? isWrong : surplus === 1 && isMissing)
    return 'word';
  return isExtra || isMissing || isWrong ? 'start' : undefined;
}
