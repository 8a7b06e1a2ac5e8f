import { append } from '../../multimap';
import { foldName, ONE_PLAIN_WORD, runOn, spelledWords } from '../fold';
import { LetterPairs } from './letterPairs';
import type { Name } from './names';
import type { Spelled } from './similarity';
import { isSmallWord } from './smallWords';
import { skeletonsOf, soundsOf } from './sounds';
import { spellingsOf } from './spellings';

/** From Hebrew to Khmer: the scripts whose letters leave a name's vowels in doubt. */
export const VAGUE_VOWELS = /[\u0590-\u109f\u1200-\u17ff]/;
export const ONLY_LETTERS = /^[a-z]+$/;

/** One way to write a word, or several words run together, with the names that hold it. */
export interface Form extends Spelled {
  names: Name[];
}

function formOf(spelling: string, names: Name[]): Form {
  return { spelling, sound: '', letters: undefined, metaphones: undefined, names };
}

function byKey(forms: Form[], keys: string[]): Map<string, Form[]> {
  const formsOfKey = new Map<string, Form[]>();
  keys.forEach((key, at) => append(formsOfKey, key, forms[at]!));
  return formsOfKey;
}

const spellings = (forms: Form[]) => forms.map(({ spelling }) => spelling);

function namesByWord(names: Name[]): Map<string, Name[]> {
  const namesOfWord = new Map<string, Name[]>();
  for (const name of names) {
    if (ONE_PLAIN_WORD.test(name.text)) {
      append(namesOfWord, name.text, name);
    } else {
      const words = spelledWords(name.text);
      for (const word of words.concat(runOn(words).slice(0, -1))) append(namesOfWord, word, name);
    }
  }
  return namesOfWord;
}

/** With its small words and without: Women of the Word is WOTW and WW. */
function initialsOf({ text }: Name): string[] {
  const words = text
    .split(/[\s&/-]+/)
    .map(foldName)
    .filter(Boolean);
  return [words, words.filter((word) => !isSmallWord(word))]
    .filter(({ length }) => length > 1)
    .map((some) => some.map((word) => word[0]).join(''));
}

/** Every distinct word of a directory's names, in each of its spellings, and the ways to look one up. */
export class Vocabulary {
  readonly bySpelling = new Map<string, Form>();
  readonly byInitials = new Map<string, Form>();
  /** Only the forms of words whose script leaves their vowels in doubt. */
  readonly vagueBySkeleton: Map<string, Form[]>;

  private readonly forms: Form[];
  private readonly latin: Form[];
  /** Every spelling after a line break, so that the engine's own search runs through them all. */
  private readonly text: string;
  private readonly starts: number[] = [];
  private readonly built: {
    bySound?: Map<string, Form[]>;
    bySkeleton?: Map<string, Form[]>;
    letterPairs?: LetterPairs;
  } = {};

  constructor(names: Name[]) {
    const file = (forms: Map<string, Form>, spelling: string, holders: Name[]) => {
      const form = forms.get(spelling);
      if (form) form.names = form.names.concat(holders);
      else forms.set(spelling, formOf(spelling, holders));
    };
    const vague: Form[] = [];
    namesByWord(names).forEach((holders, word) => {
      const spelled = spellingsOf(word);
      for (const spelling of spelled) file(this.bySpelling, spelling, holders);
      if (spelled.length > 1 && VAGUE_VOWELS.test(word))
        vague.push(...spelled.slice(1).map((spelling) => formOf(spelling, holders)));
    });
    for (const name of names) {
      if (name.field === 'group')
        initialsOf(name).forEach((each) => file(this.byInitials, each, [name]));
    }

    this.forms = [...this.bySpelling.values()];
    this.text = `\n${spellings(this.forms).join('\n')}`;
    let start = 1;
    for (const { spelling } of this.forms) {
      this.starts.push(start);
      start += spelling.length + 1;
    }
    this.latin = this.forms.filter(({ spelling }) => ONLY_LETTERS.test(spelling));
    this.vagueBySkeleton = byKey(vague, skeletonsOf(spellings(vague)));
  }

  /** A form knows its own sound only once this was asked for. */
  get bySound(): Map<string, Form[]> {
    if (this.built.bySound) return this.built.bySound;
    const sounds = soundsOf(spellings(this.latin));
    sounds.forEach((sound, at) => (this.latin[at]!.sound = sound));
    return (this.built.bySound = byKey(this.latin, sounds));
  }

  get bySkeleton(): Map<string, Form[]> {
    return (this.built.bySkeleton ??= byKey(this.latin, skeletonsOf(spellings(this.latin))));
  }

  get letterPairs(): LetterPairs {
    return (this.built.letterPairs ??= new LetterPairs(spellings(this.latin)));
  }

  /** Visits each form that holds `part`, or only those that start with it, and says where it is. */
  visitHolding(part: string, atStartOnly: boolean, visit: (form: Form, at: number) => void): void {
    const { text, starts } = this;
    const [sought, lead] = atStartOnly ? [`\n${part}`, 1] : [part, 0];
    let low = 0;
    for (let found = text.indexOf(sought); found >= 0; found = text.indexOf(sought, found + 1)) {
      for (let high = starts.length - 1; low < high;) {
        const middle = (low + high + 1) >> 1;
        if (starts[middle]! <= found + lead) low = middle;
        else high = middle - 1;
      }
      visit(this.forms[low]!, found + lead - starts[low]!);
    }
  }

  /** Visits the forms that look most like a word of the letters a to z, for as long as `visit` says. */
  visitLikely(word: string, visit: (form: Form) => boolean): void {
    this.letterPairs.visitLikely(word, (number) => visit(this.latin[number]!));
  }
}
