import { isWrittenLastFirst, type Named } from './names';

const TITLE =
  /^(mr|mrs|ms|miss|mx|dra?|prof|revd?|reverend|fr|pastora?|deacon|elder|bro|sis|sra?|srta|hn[oa]|doña)\.?$/i;
const DEGREE = /^(Ph\.?D|PHD|Th\.?D|Ed\.?D|M\.?D|D\.?D\.?S|D\.?Min|M\.?Div|RN|CPA|Esq|[MO]BE)\.?$/;
const SUFFIX = /^(jn?r|sn?r|ii|iii|iv)\.?$/i;
const PARTICLE = /^(al|bin|d[aeiou]|d[ao]s|de[lnr]|della|el|l[aeo]s?|st\.?|te[nr]|v[ao]n|y)$/i;
/** The common Korean and Chinese last names of two characters. */
const LONG_EAST_ASIAN =
  /^(남궁|황보|제갈|선우|독고|사공|[欧歐][阳陽]|司[马馬徒]|[诸諸]葛|上官)(?=.)/;

/** How a list writes its names, where a comma does not say. */
export interface NameStyle {
  lastFirst?: boolean;
  twoSurnames?: boolean;
}

const wordsOf = (text: string) => text.split(/[\s,]+/).filter(Boolean);

/** A suffix such as `Jr.`, or a degree. */
export function isAppended(word: string): boolean {
  return SUFFIX.test(word) || DEGREE.test(word);
}

export function isTitle(word: string): boolean {
  return TITLE.test(word);
}

/** Drops titles while more than `fewest` words are left, and degrees, and sets suffixes apart. */
function bareWords(text: string, fewest: number): { words: string[]; suffixes: string[] } {
  const all = wordsOf(text);
  while (all.length > fewest && isTitle(all[0]!)) all.shift();
  return {
    words: all.filter((word, at) => at === 0 || !isAppended(word)),
    suffixes: all.filter((word, at) => at > 0 && SUFFIX.test(word)),
  };
}

/** `Tarrow` for `Tarrow Jr.` */
export function withoutSuffix(lastName: string): string {
  return lastName.includes(' ') ? bareWords(lastName, Infinity).words.join(' ') : lastName;
}

/** Without titles and degrees, and with a suffix such as `Jr.` after the last name. */
export function tidyName({ firstName, lastName }: Named): Named {
  const [first, last] = [bareWords(firstName, 1), bareWords(lastName, Infinity)];
  const suffix = last.suffixes[0] ?? first.suffixes[0] ?? [];
  return {
    firstName: first.words.join(' '),
    lastName: last.words.length > 0 ? last.words.concat(suffix).join(' ') : '',
  };
}

/** With `de la` or `ten` joined to the word after it. */
function partsOf(words: string[], { lastFirst }: NameStyle): string[] {
  const parts: string[] = [];
  for (const [at, word] of words.entries()) {
    const joins = at > (lastFirst ? 0 : 1) && (word === 'y' || PARTICLE.test(words[at - 1]!));
    parts.push(joins ? `${parts.pop()} ${word}` : word);
  }
  return parts;
}

function splitEastAsian([word = '', ...rest]: string[]): Named | undefined {
  const [initial = ''] = LONG_EAST_ASIAN.exec(word) ?? word;
  const name =
    rest.length > 0
      ? { lastName: word, firstName: rest.join('') }
      : { lastName: initial, firstName: word.slice(initial.length) };
  return isWrittenLastFirst(name) ? name : undefined;
}

/** A guess at the parts of a full name, for an admin to confirm. One word has no last name. */
export function splitName(name: string, style: NameStyle = {}): Named {
  const [head = '', ...tail] = name.split(',').filter((piece) => piece.trim());
  const isGiven = (piece: string) => !wordsOf(piece).every(isAppended);
  if (tail.some(isGiven)) {
    const appended = tail.filter((piece) => !isGiven(piece));
    const firstName = tail.filter(isGiven).join(' ');
    return tidyName({ firstName, lastName: [head, ...appended].join(' ') });
  }

  const { words, suffixes } = bareWords(name, 2);
  const parts = partsOf(words, style);
  const eastAsian = splitEastAsian(words);
  if (eastAsian) return eastAsian;
  if (parts.length < 2) return { firstName: [...parts, ...suffixes].join(' '), lastName: '' };

  const surnames = style.twoSurnames && parts.length > 2 ? 2 : 1;
  const last = parts.splice(style.lastFirst ? 0 : -surnames, surnames);
  return { firstName: parts.join(' '), lastName: [...last, ...suffixes].join(' ') };
}
