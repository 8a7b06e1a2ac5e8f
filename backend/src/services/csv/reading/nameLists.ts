import { isAppended, isTitle } from '@church-directory/core';

export const AND = /\s?[&+/]\s?|\s(?:and|y)\s/i;
const BETWEEN_NAMES = new RegExp(`;|${AND.source}`, 'i');
const UNNAMED_KIN =
  /,?\s?(?:[&+]|\b(?:and|with|y|e)\s)\s?(?:family|familia|children|kids|hijos|wife|husband|espos[ao])$/i;
/** `José Ortega y Gasset` and `Ortega y Gasset, José` are one person. */
const JOINED_SURNAMES = /^[^\s,]+ [^,;&]+ y \S+$|^[^\s,]+ y \S+,[^,;&]+$/;
const INITIAL = /^\p{L}\.?$/u;

/** `Lyle` for `Lyle & family`. */
export function withoutUnnamedKin(text: string): string {
  return text.replace(UNNAMED_KIN, '');
}

/** The comma before `Jr.`, a degree, a title or an initial starts no new name. */
function splitAtCommas(text: string): string[] {
  const parts: string[] = [];
  for (const part of text.split(',').filter((each) => each.trim())) {
    const words = part.match(/[\p{L}.]+/gu) ?? [];
    const isNoName = (word: string) =>
      isAppended(word) || (parts.length > 1 && (isTitle(word) || INITIAL.test(word)));
    parts.push(parts.length > 0 && words.every(isNoName) ? `${parts.pop()},${part}` : part);
  }
  return parts;
}

/** Whether a column has more names like `Lyle Tarrow` than like `Tarrow, Lyle`. */
export function doFirstNamesLead(cells: string[]): boolean {
  const plain = cells.filter((text) => text.includes(' ') && !text.includes(','));
  const inverted = cells.filter((text) => text.includes(',') && !BETWEEN_NAMES.test(text));
  return plain.length > inverted.length;
}

/**
 * A piece of the text for each person. `Tarrow, Lyle & Petra Quill` and `Lyle, Petra & Sam Tarrow` have
 * one shape, so `startsList` decides from the names after the first comma whether it is a list's.
 */
export function splitPeople(text: string, startsList: (names: string[]) => boolean): string[] {
  if (JOINED_SURNAMES.test(text)) return [text];
  const [first = [], ...others] = text.split(BETWEEN_NAMES).map(splitAtCommas);
  const all = [...first, ...others.flat()];
  if (first.length < 2 || (all.length > 2 && startsList(all.slice(1)))) return all;
  // `Tarrow, Lyle, Owen` may have a middle name, and `Tarrow, Lyle & Quill, Petra` is two people.
  if (others.length === 0 && first.length < 4) return [text];
  if (others.length === 1 && first.length === 2 && all.length === 4)
    return text.split(BETWEEN_NAMES);
  return [all.slice(0, 2).join(','), ...all.slice(2)];
}
