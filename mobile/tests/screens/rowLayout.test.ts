import { lineCount } from '@/screens/directory/list/lineCount';
import { RowLayout } from '@/screens/directory/list/RowLayout';

/** A capital is a row of 20, and a small letter one of 50. */
const layoutOf = (keys) =>
  new RowLayout(
    [...keys].map((key) => ({ key, height: key < 'a' ? 20 : 50 })).values(),
    keys.length,
  );

test('the top of a long list is laid out without reading the rest', () => {
  let read = 0;
  const layout = new RowLayout(
    { next: () => ({ value: { key: String(read++), height: 50 } }) },
    50_000,
  );
  expect([layout.positionAt(499), layout.height, read]).toEqual([9, 2_500_000, 10]);
});

test('a place beyond either end gives the nearest row', () => {
  const layout = layoutOf('Aab');
  expect([-5, 19, 20, 70, 999].map((y) => layout.positionAt(y))).toEqual([0, 0, 1, 2, 2]);
  expect(layout.height).toBe(120);
  expect([layoutOf('').positionAt(10), layoutOf('').height]).toEqual([0, 0]);
});

test.each([
  ['rows came above', 'AxyabCcd', 180],
  ['rows came below', 'AabCcdxy', 80],
  ['a row went from above', 'AbCcd', 30],
  ['the row itself went', 'AxyaCcd', 130],
  ['every row went', 'xyz', 80],
])('the reader’s place is kept when %s', (_, keys, y) => {
  expect(layoutOf(keys).samePlace(layoutOf('AabCcd'), 80)).toBe(y);
});

test.each([
  ['Ana Ruiz', 1],
  ['Maria Ruiz', 1],
  ['Marian Ruiz', 2],
  ['Marian Garcia Lopez', 3],
  ['Wolfeschlegelstein Al', 3],
])('%s takes %i lines of ten characters', (text, lines) => {
  expect(lineCount(text, 10)).toBe(lines);
});
