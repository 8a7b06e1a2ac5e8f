import type { Person } from './contracts/directory';
import { groupBy } from './multimap';
import { foldName } from './search';

/** Words that mean the same in an address. The first stands for them all, and the last line for nothing. */
const SYNONYMS = [
  'st street str saint',
  'rd road',
  'av ave avenue avenida avda',
  'dr drive',
  'ln lane',
  'ct court',
  'blvd boulevard bulevar',
  'pl place',
  'cir circle',
  'ter terr terrace',
  'hwy highway',
  'pkwy parkway',
  'sq square',
  'trl trail',
  'cres crescent',
  'cl close',
  'gdns gardens',
  'rt rte route',
  'mt mount',
  'ft fort',
  'n north',
  's south',
  'e east',
  'w west',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
  'c calle',
  'col colonia',
  ' apt apartment unit flat suite ste no num numero depto dpto int',
];
const SHORT_FORMS = new Map(
  SYNONYMS.flatMap((line) => line.split(' ').map((word, _, [short = '']) => [word, short])),
);

/** Equal for addresses that differ in case, accents, punctuation, line breaks or abbreviations. */
export function foldAddress(text: string): string {
  let folded = '';
  for (const written of text.split(/[\s.,#/()-]+/)) {
    const word = foldName(written);
    // "1 23rd" is not "12 3rd".
    if (/^\d/.test(word)) folded += ' ';
    folded += SHORT_FORMS.get(word) ?? word;
  }
  return folded;
}

export function isSameAddress(one: Person['address'], other: Person['address']): boolean {
  return Boolean(one && other && foldAddress(one) === foldAddress(other));
}

/**
 * Those who live at the family's address: the one that most of them have. There is none where several
 * addresses are equally common.
 */
export function peopleAtSharedAddress(household: readonly Person[]): Person[] {
  const homes = groupBy(household, ({ address }) => address && foldAddress(address));
  const [largest = [], next] = [...homes.values()].sort((one, other) => other.length - one.length);
  return next?.length === largest.length ? [] : largest;
}
