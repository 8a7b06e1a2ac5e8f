import type { Form } from './forms';
import { relatedNames } from './relatedNames';
import { skeletonsOf, soundsOf } from './sounds';
import { spellingsOf } from './spellings';
import { typoFit } from './typos';

/** How far a term is from a name that it reaches in each way. */
const WORD = 1;
const START_OF_WORD = 2;
const NICKNAME = 3;
const SOUND = 4;
const TYPO = 5;
const OTHER_NICKNAME = 6;
const START_OF_SOUND = 7;
const TYPO_IN_START = 8;
const SKELETON = 9;
export const UNREACHED = 255;

const SHORTEST_WITH_TYPO = 4;
const SHORTEST_BY_SOUND = 3;
/** The start of a shorter sound is the start of too many names: Joe would bring every Jo. */
const SHORTEST_START_OF_SOUND = 5;

export interface Leeway {
  withTypos: boolean;
  /** Beside another term, even a short one may hold a typo: `riz` could be anyone, `ana riz` not. */
  isAlone: boolean;
}

export interface Distances {
  bySpelling: (form: Form) => number;
  /** For first names only: Tom is not short for the Thomas family. */
  byNickname: (form: Form) => number;
}

function nicknameDistances(folded: string): Distances['byNickname'] {
  const { direct, indirect } = relatedNames(folded);
  if (direct.length === 0) return () => UNREACHED;
  const near = new Set(direct);
  const far = new Set(indirect);
  const nearSounds = new Set(soundsOf(direct).filter(({ length }) => length >= SHORTEST_BY_SOUND));
  return ({ spelling, sound }) => {
    if (near.has(spelling)) return NICKNAME;
    return far.has(spelling) || nearSounds.has(sound) ? OTHER_NICKNAME : UNREACHED;
  };
}

/** Prepares one term, as it was typed, to be held against every form. */
export function distancesFrom(term: string, { withTypos, isAlone }: Leeway): Distances {
  const spellings = spellingsOf(term);
  const folded = spellings[0]!;
  const audible = spellings.filter(({ length }) => length >= SHORTEST_BY_SOUND);
  const sounds = soundsOf(audible);
  const soundStart = sounds.find(({ length }) => length >= SHORTEST_START_OF_SOUND);
  const skeletons = skeletonsOf(audible).filter(({ length }) => length > 1);
  const isLong = folded.length >= SHORTEST_WITH_TYPO;
  const mayHoldTypo = withTypos && (isLong || (!isAlone && folded.length > 1));

  const bySpelling = ({ spelling, sound, skeleton }: Form): number => {
    if (spelling.startsWith(folded)) return spelling === folded ? WORD : START_OF_WORD;
    if (sounds.includes(sound) || spellings.includes(spelling)) return SOUND;
    const typo = mayHoldTypo ? typoFit(folded, spelling) : undefined;
    if (typo === 'word') return TYPO;
    if (soundStart && sound.startsWith(soundStart)) return START_OF_SOUND;
    if (typo && isLong) return TYPO_IN_START;
    return skeleton && skeletons.includes(skeleton) ? SKELETON : UNREACHED;
  };
  return { bySpelling, byNickname: nicknameDistances(folded) };
}
