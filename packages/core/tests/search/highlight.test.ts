import { expect, test } from 'vitest';
import { highlight } from '../../src';

const person = (firstName, lastName) => ({ firstName, lastName });

test.each([
  [person('Tomás', 'Álvarez'), 'alv toma', '[Tomá]s [Álv]arez'],
  [person('Luz', 'de la Cruz'), 'delac', 'Luz [de la C]ruz'],
  [person('Luz', 'de la Cruz'), 'l', '[L]uz de [l]a Cruz'],
  [person('Pat', 'O’Dell'), "o'd", 'Pat [O’D]ell'],
  [person('Pat', 'O’Dell'), 'o', 'Pat [O]’Dell'],
  [person('Margaret "Peggy"', 'Lin'), 'peggy', 'Margaret "[Peggy]" Lin'],
  [person('Jürgen', 'Groß'), 'gros', 'Jürgen [Groß]'],
  [person('E\u0301mile', 'Petit'), 'e', '[E\u0301]mile Petit'],
  [person('Ana', 'Ruiz'), 'uiz', 'Ana Ruiz'],
  [person('Ana', 'Ruiz'), '', 'Ana Ruiz'],
  [person('민수', '김'), 'ㄱㅁ', '[김민]수'],
  [person('민수', '김'), '김ㅁ', '[김민]수'],
  [
    person('민수'.normalize('NFD'), '김'),
    '미',
    `김[${'민'.normalize('NFD')}]${'수'.normalize('NFD')}`,
  ],
  [person('小明', '王'), '小', '王[小]明'],
  [person('प्रिया', 'शर्मा'), 'प', '[प्रि]या शर्मा'],
  ['Men’s Breakfast 🥞', 'mens b', '[Men’s] [B]reakfast 🥞'],
])('%o typed as "%s" shows as %s', (name, text, shown) => {
  const marked = highlight(name, text).map((part) => (part.matched ? `[${part.text}]` : part.text));
  expect(marked.join('')).toBe(shown);
});
