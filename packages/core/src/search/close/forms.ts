import type { Named } from '../../names';
import { ONE_PLAIN_WORD, runOn, spelledWords } from '../fold';
import { append } from '../../multimap';
import { skeletonsOf, soundsOf } from './sounds';
import { spellingsOf } from './spellings';

/** From Hebrew to Khmer: the scripts whose letters leave a name's vowels in doubt. */
const VAGUE_VOWELS = /[\u0590-\u109f\u1200-\u17ff]/;

/** The people who share one first name, or one last name. */
export interface Holders {
  isFirstName: boolean;
  ranks: number[];
}

/** One way to write a word of someone's name, or several of its words run together. */
export interface Form {
  spelling: string;
  sound: string;
  /** Only for a word whose script leaves its vowels in doubt. */
  skeleton: string | undefined;
  holders: Holders[];
}

function holdersByWord(people: readonly Named[]): Map<string, Holders[]> {
  const holdersOfWord = new Map<string, Holders[]>();
  for (const field of ['firstName', 'lastName'] as const) {
    const ranksOfName = new Map<string, number[]>();
    people.forEach((person, rank) => append(ranksOfName, person[field], rank));
    ranksOfName.forEach((ranks, name) => {
      const holders = { isFirstName: field === 'firstName', ranks };
      if (ONE_PLAIN_WORD.test(name)) return append(holdersOfWord, name, holders);
      const words = spelledWords(name);
      words
        .concat(runOn(words).slice(0, -1))
        .forEach((word) => append(holdersOfWord, word, holders));
    });
  }
  return holdersOfWord;
}

export function formsOf(people: readonly Named[]): Form[] {
  const forms: Form[] = [];
  const transliterated: Form[] = [];
  holdersByWord(people).forEach((holders, word) => {
    spellingsOf(word).forEach((spelling, nth) => {
      const form = { spelling, sound: '', skeleton: undefined, holders };
      forms.push(form);
      if (nth > 0 && VAGUE_VOWELS.test(word)) transliterated.push(form);
    });
  });
  const spelled = (some: Form[]) => some.map((form) => form.spelling);
  soundsOf(spelled(forms)).forEach((sound, at) => (forms[at]!.sound = sound));
  skeletonsOf(spelled(transliterated)).forEach(
    (bones, at) => (transliterated[at]!.skeleton = bones),
  );
  return forms;
}
