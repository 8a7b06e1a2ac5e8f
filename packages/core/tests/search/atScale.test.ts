import { expect, test } from 'vitest';
import { makeCongregation } from '../../../../bench/congregation';
import { Random } from '../../../../bench/congregation/random';
import { slip } from '../../../../bench/suites/search/mistakes';
import { foldName, highlight, indexDirectory } from '../../src';
import { shownBy } from './support';

const church = makeCongregation({ size: 5000, seed: 7, today: '2027-01-06' });
const index = indexDirectory(church);

const shownFor = (text) => shownBy(index, text);

test('after one typo in a surname, "first last" shows the person 99 times in 100 among 5,000', () => {
  const random = new Random(3);
  const tries = church.people
    .filter(({ lastName }) => /^[a-z]{2,}$/.test(foldName(lastName)))
    .map((person) => ({ person, typed: slip(foldName(person.lastName), random) }))

    .filter((_, at) => at % 4 === 1);
  const shown = tries.filter(({ person, typed }) =>
    shownFor(`${person.firstName} ${typed}`).includes(person),
  );
  expect(tries.length).toBeGreaterThan(1000);
  expect(shown.length / tries.length).toBeGreaterThanOrEqual(0.99);
});

const distinctCharacters = Array.from({ length: 10_000 }, (_, at) =>
  String.fromCharCode(0xa0 + 5 * at),
);

test.each([
  ['emoji', '👨‍👩‍👧 🙏🏽 1️⃣0️⃣0️⃣0️⃣'],
  ['regex characters', '^(zq+)+$ [a-\\ .*? {2,'],
  ['right-to-left text', '\u202eמקרר מטרייה كمبيوتر\u202c'],
  ['lone surrogates', 'zq\ud83d \udc00zq\u0000'],
  ['one word of 10,000 letters', 'ab'.repeat(5000)],
  [
    '10,000 characters of prose',
    'one two three four five six seven eight nine ten eleven twelve thirteen '.repeat(140),
  ],
  ['10,000 different characters', distinctCharacters.join('')],
  ['5,000 different terms', distinctCharacters.slice(0, 5000).join(' ')],
  ['twelve terms of 99 letters', [...'abcdefghijkl'].map((one) => `zq${one}`.repeat(33)).join(' ')],
  ['10,000 accents on a letter', `zq${'\u0301'.repeat(10_000)}`],
])('%s finds no one and breaks nothing', (_, text) => {
  expect(shownFor(text)).toEqual([]);
  expect(
    highlight('Ruiz', text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe('Ruiz');
});

test('text without a letter or digit lists everyone, and one term many times counts once', () => {
  expect(shownFor('🙂 .*( ’-')).toHaveLength(5000);
  expect(index.search('a '.repeat(5000))).toEqual(index.search('a'));
});
