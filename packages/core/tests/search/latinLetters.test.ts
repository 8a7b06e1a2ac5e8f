import anyAscii from 'any-ascii';
import { expect, test } from 'vitest';

test('the table of Latin letters is any-ascii’s, for those that Unicode does not decompose', async () => {
  const lettersOf = {};
  for (let code = 0x80; code < 0x20000; code++) {
    const letter = String.fromCodePoint(code);
    if (!/\p{Script=Latin}/u.test(letter) || letter.normalize('NFKD').toLowerCase() !== letter)
      continue;
    const plain = anyAscii(letter)
      .toLowerCase()
      .replace(/[^a-z0-9]/g, '-');
    lettersOf[plain] = (lettersOf[plain] ?? '') + letter;
  }
  await expect(
    `// Generated from any-ascii (ISC licence) by \`vitest run latinLetters -u\`.
// prettier-ignore
export const LATIN_LETTERS: Record<string, string> = ${JSON.stringify(lettersOf, null, 2)};
`,
  ).toMatchFileSnapshot('../../src/search/latinLetters.ts');
});
