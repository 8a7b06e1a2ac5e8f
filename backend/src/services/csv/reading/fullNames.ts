import { isWrittenLastFirst, type Named } from '@church-directory/core';

const TITLE = /^(mr|mrs|ms|miss|dr|dra|rev|revd|fr|pastor|pastora|sr|sra|srta|hno|hna)\.?$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE =
  /^(de|del|della|la|las|los|da|das|do|dos|di|du|le|van|von|der|den|ter|st\.?|bin|al|el)$/i;
const AND = /^(&|and|y)$/i;

/** How a column's header says its names are written. */
export interface NameStyle {
  lastFirst: boolean;
  twoSurnames: boolean;
}

export function nameStyleOf(headerKey: string): NameStyle {
  return {
    lastFirst: /^(apellido|last|surname)/.test(headerKey),
    twoSurnames: headerKey.includes('nombre'),
  };
}

/** Words, with "de la" joined to the word after it, "Jr." to the one before and "&" to both. */
function partsOf(name: string): string[] {
  const words = name.split(/\s+/).filter(Boolean);
  if (words.length > 2 && TITLE.test(words[0] ?? '') && !AND.test(words[1] ?? '')) words.shift();
  const parts: string[] = [];
  for (const [index, word] of words.entries()) {
    const previous = words[index - 1] ?? '';
    const joins =
      (index > 1 && (PARTICLE.test(previous) || SUFFIX.test(word))) ||
      (index > 0 && (AND.test(word) || AND.test(previous)));
    parts.push(joins ? `${parts.pop()} ${word}` : word);
  }
  return parts;
}

/** `null` for a single word, and for a line such as "Total: 81" under a list. */
export function splitFullName(text: string, { lastFirst, twoSurnames }: NameStyle): Named | null {
  if (/:|\s\d+$|^\d+\s/.test(text)) return null;
  const pieces = text.split(',').map((piece) => piece.trim());
  const suffixes = pieces.filter((piece) => SUFFIX.test(piece));
  const [head = '', ...rest] = pieces.filter((piece) => piece && !SUFFIX.test(piece));
  const lastNameOf = (words: string[]) => [...words, ...suffixes].join(' ');
  if (rest.length > 0) return { firstName: rest.join(' '), lastName: lastNameOf([head]) };

  const parts = partsOf(head);
  const [one, two] = parts;
  if (!one || !two) return null;
  const surnames = twoSurnames && parts.length > 2 ? 2 : 1;
  if (lastFirst || isWrittenLastFirst({ lastName: one, firstName: two }))
    return {
      firstName: parts.slice(surnames).join(' '),
      lastName: lastNameOf(parts.slice(0, surnames)),
    };
  return {
    firstName: parts.slice(0, -surnames).join(' '),
    lastName: lastNameOf(parts.slice(-surnames)),
  };
}
