import { foldName, spelledTerms } from '../fold';
import { goesWithSurname, isSmallWord, withoutAttachedTitle } from './smallWords';

/** No one's name has more words, or a longer one. */
const MOST_TERMS = 12;
const LONGEST_TERM = 60;

/** What was typed, as it was spelled, since an accent or a script says how else it may be written. */
export interface Ask {
  /** These alone decide who is listed, so that a title or a small word can never lose anyone. */
  terms: string[];
  smallWords: string[];
  expectsSurname: boolean;
}

/** Nothing for text too long to be anyone's name. */
export function readAsk(text: string): Ask | undefined {
  const ask: Ask = { terms: [], smallWords: [], expectsSurname: false };
  const seen = new Set(['']);
  for (const spelled of spelledTerms(text)) {
    if (spelled.length > LONGEST_TERM) return undefined;
    const folded = foldName(spelled);
    if (seen.has(folded)) continue;
    seen.add(folded);
    if (isSmallWord(folded)) {
      ask.smallWords.push(folded);
      ask.expectsSurname ||= goesWithSurname(folded);
    } else if (ask.terms.push(withoutAttachedTitle(spelled)) > MOST_TERMS) {
      return undefined;
    }
  }
  return ask;
}
