import {
  isTitle,
  splitName,
  tidyName,
  withoutSuffix,
  type Named,
  type NameStyle,
} from '@church-directory/core';
import { marksDeath, marksPrivacy } from './marks';
import { AND, splitPeople, withoutUnnamedKin } from './nameLists';

/** A person as a cell names them. The last name is empty where it gives none. */
export interface WrittenName extends Named {
  /** What stood in brackets or quotation marks: a nickname, a birthday, "deceased". */
  asides: string[];
}

const LIST = new RegExp(`[,;\\n]|${AND.source}`, 'i');
const ASIDE = /\(([^()]*)\)|["“]([^"“”]*)["”]|([†✝]|^the late |^late )/gi;
/** What offices write under Spouse or Children in place of a name. */
const NO_NAME =
  /^(\P{L}.*|none|no|grown( up)?|adults?|several|married|single|widow(ed|er)?|divorced|separated|ningun[oa]|casad[oa]|solter[oa]|viud[oa])$/iu;
const FAMILY_NAME = /\s(family|household)$|^the \S+s$|^(la )?familia [^,]+$/i;
const TWO_SURNAMES = /^\p{Lu}\p{L}{3,} \p{Lu}/u;
const PLAIN_WORD = /^[\p{L}'’-]+$/u;
/** Where two words may be first and last name, these are more often a second first name. */
const SECOND_NAME =
  /^(\p{L}\.?|anne?|ana|beth|ellen|elizabeth|grace|jane|jean|jo|joy|kate|kay|lou|louise|lynn|ma[ey]|marie|mar[ií]a|rose|sue|bob|david|joe|john|luke|michael|paul|ray|antonio|carlos|jos[eé]|luis|manuel|miguel|pablo|elena|isabel|sof[ií]a|luisa|carmen)$/iu;

export function nameStyleOf(headerKey: string): NameStyle {
  return {
    lastFirst: /^(apellido|last|surname)/.test(headerKey),
    twoSurnames: headerKey.includes('nombre'),
  };
}

/** Splits outside brackets, and gives each piece the asides that stood in it. */
function piecesOf(
  text: string,
  separator: RegExp | ((text: string) => string[]),
): { text: string; asides: string[] }[] {
  const asides: string[] = [];
  const bare = withoutUnnamedKin(text).replace(
    ASIDE,
    (_, ...[bracket, quote, sign]: (string | undefined)[]) => {
      asides.push(sign ? '†' : (bracket ?? quote ?? '').trim());
      return ' \ue000 ';
    },
  );
  return (separator instanceof RegExp ? bare.split(separator) : separator(bare))
    .map((piece) => {
      const parts = piece.split('\ue000');
      return {
        text: parts.join('').replace(/\s+/g, ' ').trim(),
        asides: asides.splice(0, parts.length - 1),
      };
    })
    .filter((piece) => piece.text);
}

const wordsOf = (text: string) => text.split(' ');
const isOnlyTitles = (text: string) => wordsOf(text).every(isTitle);
const asFirstName = (firstName: string, lastName: string) => tidyName({ firstName, lastName });

/** `Petra` and `Mary Ann` take the household's last name; `Petra Quill` has her own. */
function withLastName(text: string, shared: string, style?: NameStyle): Named {
  const { firstName } = asFirstName(text, shared);
  const words = wordsOf(firstName);
  const hasOwn = text.includes(',')
    ? splitName(text).lastName
    : words.length > 1 && !SECOND_NAME.test(words.at(-1)!);
  if (!hasOwn) return asFirstName(text, shared);
  return splitName(
    text,
    firstName.endsWith(` ${shared}`) ? { twoSurnames: shared.includes(' ') } : style,
  );
}

/** "Mr. and Mrs. Lyle Tarrow" names one of two. */
export function hasUnnamedSpouse(text: string): boolean {
  if (!text.includes(' ')) return false;
  const pieces = piecesOf(text.replace(/^[^,]*,/, ''), AND);
  return pieces.length > 1 && pieces.some((piece) => isOnlyTitles(piece.text));
}

/** `Nora`, `Lyle & Petra` or `Owen, Greta, Sam`. Two words around a comma are last and first name. */
export function hasOnlyFirstNames(text: string, familyName: string): boolean {
  const pieces = piecesOf(text, LIST);
  const isFirstName = (piece: { text: string }) =>
    piece.text !== familyName && !withLastName(piece.text, '').lastName;
  return pieces.every(isFirstName) && (!text.includes(',') || text.split(',').length > 2);
}

/** The people of a first-name cell and a last-name cell, such as `Lyle & Petra` and `Tarrow`. */
export function namesInParts(firstNames: string, lastNames: string): WrittenName[] {
  if (PLAIN_WORD.test(firstNames) && PLAIN_WORD.test(lastNames))
    return [{ firstName: firstNames, lastName: lastNames, asides: [] }];
  const all = piecesOf(firstNames, AND.test(firstNames) || /,.*,/.test(firstNames) ? LIST : AND);
  const people = all.length > 1 ? all.filter(({ text }) => !isOnlyTitles(text)) : all;
  const surnames = piecesOf(lastNames, people.length > 1 ? /[&/]| and /i : /$^/);
  return people.map(({ text, asides }, at) => {
    const own = surnames[at];
    const shared = withoutSuffix(surnames[0]?.text ?? '');
    const name = own || at === 0 ? asFirstName(text, own?.text ?? '') : withLastName(text, shared);
    return { ...name, asides: [...asides, ...(own?.asides ?? [])] };
  });
}

/** The people of a cell such as `Tarrow, Lyle and Petra` or `Owen & Greta Vash`. */
export function namesInFull(
  written: string,
  style: NameStyle,
  firstNamesLead: boolean,
): WrittenName[] {
  // A line such as "Total: 81" under a list.
  if (/:|\s\d+$|^\d+\s/.test(written)) return [];
  const text = withoutUnnamedKin(written);
  if (FAMILY_NAME.test(text)) return [];
  const ownName = (piece: string) => withLastName(piece.replaceAll('\ue000', '').trim(), '', style);
  const pieces = piecesOf(text, (bare) =>
    splitPeople(bare, (names) => firstNamesLead && names.some((name) => ownName(name).lastName)),
  );
  const [first, ...others] = pieces.filter(
    (piece) => pieces.length === 1 || !isOnlyTitles(piece.text),
  );
  if (!first) return [];

  const inverted = first.text.includes(',') && splitName(first.text);
  const last = others.at(-1);
  if (inverted && last && isOnlyTitles(inverted.firstName)) {
    // "Tarrow, Mr. and Mrs. Lyle"
    return [{ ...asFirstName(last.text, inverted.lastName), asides: last.asides }];
  }
  const nextFull =
    inverted || style.lastFirst
      ? undefined
      : others.map((other) => ownName(other.text)).find(({ lastName }) => lastName);
  const head = nextFull
    ? withLastName(first.text, withoutSuffix(nextFull.lastName), style)
    : splitName(first.text, style);
  if (isOnlyTitles(head.firstName) && pieces.length > 1) return [];
  const shared = withoutSuffix((nextFull ?? head).lastName);
  return [
    { ...head, asides: first.asides },
    ...others.map((other) => ({
      ...withLastName(other.text, shared, style),
      asides: other.asides,
    })),
  ];
}

/** The people of a spouse or children cell, such as `Sam (12), Jo and Ben`. */
export function namesInList(text: string, lastName: string): WrittenName[] {
  const withAges = text
    .replace(/,\s?(?=[js]r\b)/gi, ' ')
    .replace(/(?<=\p{L})[ -]{1,3}(\d[\d/.-]*)(?![^()]*\))/gu, ' ($1)');
  const shared = withoutSuffix(lastName);
  return piecesOf(withAges, LIST)
    .filter((piece) => !NO_NAME.test(piece.text) && !marksDeath(piece.text))
    .map((piece) => ({
      ...withLastName(piece.text, shared, { twoSurnames: TWO_SURNAMES.test(shared) }),
      asides: piece.asides,
    }));
}

/** The nicknames and maiden names among a person's asides. */
export function otherNamesIn(asides: string[]): string[] {
  return asides
    .filter((aside) => /^\p{Lu}|^n[eé]e /u.test(aside) && !/\d/.test(aside))
    .filter((aside) => !marksDeath(aside) && !marksPrivacy(aside))
    .map((aside) => aside.replace(/^n[eé]e /i, ''));
}
