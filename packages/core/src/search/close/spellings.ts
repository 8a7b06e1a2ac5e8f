import { foldName } from '../fold';
import { alphabetSpellings } from './alphabets';
import { eastAsianSpellings } from './eastAsian';

export const EAST_ASIAN = /[\u3005-\u9fff\uac00-\ud7af\ud840-\ud884]/;
/** Accents that folding leaves nothing to say about, as in most Spanish and French names. */
const ONLY_SILENT_ACCENTS = /^[a-zà-ãç-ïò-õù-ûý]+$/i;

/** A word folded, and then the other ways to write it in ASCII. */
export function spellingsOf(word: string): string[] {
  const spellings = [foldName(word)];
  if (ONLY_SILENT_ACCENTS.test(word)) return spellings;
  const composed = word.normalize('NFKC').toLowerCase();
  const spell = EAST_ASIAN.test(composed) ? eastAsianSpellings : alphabetSpellings;
  for (const other of spell(composed)) {
    const plain = other.toLowerCase().replace(/[^a-z0-9]/g, '');
    if (plain && !spellings.includes(plain)) spellings.push(plain);
  }
  return spellings;
}
