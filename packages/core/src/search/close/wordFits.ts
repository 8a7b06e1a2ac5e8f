import { otherGroupWords } from './groupWords';
import type { Field } from './names';
import { relatedNames } from './relatedNames';
import { similarity, type Spelled } from './similarity';
import { skeletonsOf, soundsOf, spanishSoundsOf } from './sounds';
import { EAST_ASIAN, spellingsOf } from './spellings';
import { ONLY_LETTERS, VAGUE_VOWELS, type Form, type Vocabulary } from './vocabulary';

/** How well a term fits a form: 1 for the very word. Everything that is forgiven is on this one scale. */
export interface WordFit {
  form: Form;
  quality: number;
  /** The fields in which it counts, if not in all: Tom is not short for the Thomas family. */
  onlyIn?: readonly Field[];
}

const OTHER_SCRIPT = 0.95;
const PLURAL = 0.95;
const NICKNAME = 0.9;
const DIMINUTIVE = 0.8;
const STEM_OF_DIMINUTIVE = 0.62;
const WITHOUT_PARTICLE = 0.7;
const GROUP_INITIALS = 0.9;
const SAME_MEANING = 0.85;
const OTHER_NICKNAME = 0.72;
const SAME_CONSONANTS = 0.7;
const HEARD_IN_SPANISH = 0.75;
/** For a name's other spelling: Bill for Wiliam. */
const RESPELLED = 0.9;
/** A slip is never quite as good as the start of a word. */
const WITH_SLIPS = 0.93;
/** A part of a word counts this much, and for more as it covers more of it. */
const PART = { start: 0.8, shortStart: 0.55, end: 0.55, middle: 0.3 };
const WHOLE_PART = 0.97;
/** Less than this says nothing, even beside a term that fits well. */
const FAINTEST = 0.25;

const SHORTEST_WORD = 3;
/** The comparing stops after so many of the likeliest words in a row fit no better than faintly. */
const PATIENCE = 10;
const WORTH_GOING_ON = 0.45;

const GIVEN: Field[] = ['firstName', 'otherNames'];
const GROUP: Field[] = ['group'];

const PLURALS = [
  [/s$/, ''],
  [/es$/, ''],
  [/ies$/, 'y'],
  [/ces$/, 'z'],
] as const;
const DIMINUTIVE_ENDING = /^(.{3,}?)(?:(?:c|qu)?it[oa]|ie|y)$/;
const PARTICLES = 'o mc mac fitz de del dela delos di du la le van vande vander von al el'.split(
  ' ',
);

class Fits {
  readonly found: WordFit[] = [];

  constructor(private readonly vocabulary: Vocabulary) {}

  add(form: Form | undefined, quality: number, onlyIn?: Field[]): void {
    if (form && quality >= FAINTEST) this.found.push({ form, quality, onlyIn });
  }

  whole(spelling: string, quality: number, onlyIn?: Field[]): void {
    this.add(this.vocabulary.bySpelling.get(spelling), quality, onlyIn);
  }

  sounding(sound: string, quality: number, onlyIn?: Field[]): void {
    for (const form of this.vocabulary.bySound.get(sound) ?? []) this.add(form, quality, onlyIn);
  }

  /** The word itself, its start, and its inside: `leod`, `beth`. One Han character is a part already. */
  parts(part: string, isStartOnly: boolean): void {
    const isShort = part.length < SHORTEST_WORD && !EAST_ASIAN.test(part);
    this.vocabulary.visitHolding(part, isShort || isStartOnly, (form, at) => {
      const { length } = form.spelling;
      if (length === part.length) return this.add(form, 1);
      const isEnd = at + part.length === length;
      if (at > 0 && !isEnd && part.length === SHORTEST_WORD) return;
      const least =
        at > 0 ? (isEnd ? PART.end : PART.middle) : isShort ? PART.shortStart : PART.start;
      this.add(form, least + ((WHOLE_PART - least) * part.length) / length);
    });
  }

  sameSound(typed: Spelled, weight: number): void {
    for (const form of this.vocabulary.bySound.get(typed.sound) ?? [])
      this.add(form, weight * similarity(typed, form, FAINTEST));
  }

  slips(typed: Spelled, weight: number): void {
    let misses = 0;
    this.vocabulary.visitLikely(typed.spelling, (form) => {
      if (form.spelling.startsWith(typed.spelling)) return true;
      const found = similarity(typed, form, FAINTEST);
      this.add(form, weight * found);
      misses = found < WORTH_GOING_ON ? misses + 1 : 0;
      return misses < PATIENCE;
    });
  }

  nicknames({ spelling, sound }: Spelled, weight: number): void {
    const { direct, indirect } = relatedNames(spelling, sound);
    for (const name of direct) this.whole(name, weight * NICKNAME, GIVEN);
    for (const name of indirect) this.whole(name, weight * OTHER_NICKNAME, GIVEN);
    for (const other of soundsOf(direct)) {
      if (other.length >= SHORTEST_WORD) this.sounding(other, weight * NICKNAME * RESPELLED, GIVEN);
    }
  }

  /** `bakers` and `baker’s`; `ruthie` and `rosita`. */
  endings(word: string): void {
    for (const [ending, stemEnd] of PLURALS) {
      if (word.length > SHORTEST_WORD && ending.test(word))
        this.whole(word.replace(ending, stemEnd), PLURAL);
    }
    const stem = DIMINUTIVE_ENDING.exec(word)?.[1]!.replace(/(.)\1$/, '$1');
    if (!stem || stem.length < SHORTEST_WORD) return;
    this.vocabulary.visitHolding(stem, false, (form, at) => {
      const after = form.spelling.length - at - stem.length;
      if (at === 0 && after <= 1) this.add(form, DIMINUTIVE, GIVEN);
      else if (at === 0 || after <= 2) this.add(form, STEM_OF_DIMINUTIVE, GIVEN);
    });
  }

  /** `delosreyes` for Reyes. */
  particles(word: string): void {
    for (const particle of PARTICLES) {
      if (word.length > particle.length + SHORTEST_WORD && word.startsWith(particle))
        this.whole(word.slice(particle.length), WITHOUT_PARTICLE);
    }
  }

  /** Hebrew and Arabic do not write their vowels, whichever of the two is the one typed. */
  consonants(spellings: string[], isTypedVague: boolean): void {
    const forms = isTypedVague ? this.vocabulary.bySkeleton : this.vocabulary.vagueBySkeleton;
    if (forms.size === 0) return;
    for (const skeleton of skeletonsOf(spellings)) {
      if (skeleton.length > 1)
        forms.get(skeleton)?.forEach((form) => this.add(form, SAME_CONSONANTS));
    }
  }
}

/** How far a term may be from a word: its start, the same word spelled otherwise, or anything. */
export type Leeway = 'start' | 'spelling' | 'any';

/** Every form that a term, as it was typed, may stand for. A form may come more than once. */
export function wordFits(term: string, vocabulary: Vocabulary, leeway: Leeway): WordFit[] {
  const fits = new Fits(vocabulary);
  const spellings = spellingsOf(term);
  const folded = spellings[0]!;
  fits.parts(folded, leeway !== 'any');
  if (leeway === 'start') return fits.found;

  const latin = spellings.filter((spelling) => ONLY_LETTERS.test(spelling));
  // A syllable of a Han or Hangul name is one slip from dozens of others.
  const shortestWithSlips = EAST_ASIAN.test(term) ? 2 * SHORTEST_WORD - 1 : SHORTEST_WORD;
  soundsOf(latin).forEach((sound, nth) => {
    const spelling = latin[nth]!;
    const typed = { spelling, sound, letters: undefined, metaphones: undefined };
    const weight = spelling === folded ? 1 : OTHER_SCRIPT;
    fits.whole(spelling, weight);
    fits.sameSound(typed, weight * WITH_SLIPS);
    if (leeway !== 'any') return;
    if (!EAST_ASIAN.test(term)) fits.nicknames(typed, weight);
    if (nth === 0 && spelling.length >= shortestWithSlips) fits.slips(typed, weight * WITH_SLIPS);
  });
  if (leeway === 'spelling') return fits.found;

  fits.endings(folded);
  fits.particles(folded);
  for (const sound of spanishSoundsOf(folded)) fits.sounding(sound, HEARD_IN_SPANISH);
  fits.consonants(
    latin.filter(({ length }) => length >= SHORTEST_WORD),
    VAGUE_VOWELS.test(term),
  );
  fits.add(vocabulary.byInitials.get(folded), GROUP_INITIALS);
  for (const word of otherGroupWords(folded)) fits.whole(word, SAME_MEANING, GROUP);
  return fits.found;
}
