import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeCongregation } from '../../../../bench/congregation';
import { Random } from '../../../../bench/congregation/random';
import { slip } from '../../../../bench/suites/search/mistakes';
import { indexDirectory } from '../../src';
import { shownBy } from './support';

const church = makeCongregation({ size: 600, seed: 4, today: '2027-01-06' });
const index = indexDirectory(church);

const smallWord = fc.constantFrom(
  ...`Mr. Mrs ms Dr pastor Rev. brother sister the a an and & from in of members family team please
  hermana Hno. señora don doña los la el de del y familia miembros 집사님 先生 さん`.split(/\s+/),
);
const word = fc.oneof(
  fc.constantFrom(...church.people.flatMap(({ firstName, lastName }) => [firstName, lastName])),
  fc.constantFrom(...church.groups.map(({ name }) => name)),
  fc.constantFrom('bill', 'pepe', 'wbs', 'ㄱㅁ', 'xylophone', 'pastor', 'don', 'fam'),
);
const asTyped = fc.oneof(
  word,
  fc.tuple(word, fc.integer({ min: 1, max: 5 })).map(([whole, length]) => whole.slice(0, length)),
  fc
    .tuple(word, fc.nat())
    .map(([whole, seed]) => (whole.length > 1 ? slip(whole, new Random(seed)) : whole)),
);
const chips = fc.constantFrom({}, {}, { groupId: church.groups[0].id });

test('adding a title or a small word never loses a person whom the text found without it', () => {
  const words = fc.array(fc.oneof({ arbitrary: asTyped, weight: 4 }, smallWord), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(words, smallWord, fc.nat(3), chips, (before, added, at, filters) => {
      fc.pre(before.some((each) => /\p{L}/u.test(each)));
      const after = [...before.slice(0, at), added, ...before.slice(at)];
      const kept = new Set(shownBy(index, after.join(' '), filters));
      const lost = shownBy(index, before.join(' '), filters).filter((person) => !kept.has(person));
      expect(lost).toEqual([]);
    }),
    { seed: 10, numRuns: 1000 },
  );
});
