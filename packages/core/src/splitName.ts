import { isWrittenLastFirst, type Named } from './names';

const PARTICLE = /^(al|bin|d[aeiou]|d[ao]s|de[lnr]|el|l[aeo]s?|te[nr]|van|von)$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** A guess at the parts of an applicant's name, for an admin to confirm. One word has no last name. */
export function splitName(name: string): Named {
  const words = name.split(/[\s,]+/).filter(Boolean);
  const [initial = '', ...rest] = words.length > 1 ? words : name;
  const lastFirst = { lastName: initial, firstName: rest.join('') };
  if (isWrittenLastFirst(lastFirst)) return lastFirst;
  if (words.length < 2) return { firstName: name, lastName: '' };

  let start = words.length - 1;
  if (start > 1 && SUFFIX.test(words[start]!)) start--;
  while (start > 1 && PARTICLE.test(words[start - 1]!)) start--;
  return { firstName: words.slice(0, start).join(' '), lastName: words.slice(start).join(' ') };
}
