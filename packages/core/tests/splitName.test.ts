import { expect, test } from 'vitest';
import { splitName } from '../src';

test.each([
  ['Ana Ruiz', 'Ana', 'Ruiz'],
  ['Ruiz, Ana', 'Ana', 'Ruiz'],
  ['Ruiz Peña, Dra. Ana María', 'Ana María', 'Ruiz Peña'],
  ['Corrie ten Boom', 'Corrie', 'ten Boom'],
  ['Mary Ann de la Cruz', 'Mary Ann', 'de la Cruz'],
  ['José Ortega y Gasset', 'José', 'Ortega y Gasset'],
  ['Van Morrison', 'Van', 'Morrison'],
  ['Rev. Dr. Ivo Brandt, PhD', 'Ivo', 'Brandt'],
  ['Al Green, Jr.', 'Al', 'Green Jr.'],
  ['Green, Al Jr.', 'Al', 'Green Jr.'],
  ['Green, Jr., Al', 'Al', 'Green Jr.'],
  ['Pastor López', 'Pastor', 'López'],
  ['김민수', '민수', '김'],
  ['남궁민수', '민수', '남궁'],
  ['山田 太郎', '太郎', '山田'],
  ['Madonna', 'Madonna', ''],
  ['', '', ''],
])('"%s" is split into "%s" and "%s"', (name, firstName, lastName) => {
  expect(splitName(name)).toEqual({ firstName, lastName });
});
