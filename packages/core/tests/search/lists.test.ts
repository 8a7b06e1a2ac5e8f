import { expect, test } from 'vitest';
import { findFamilies, findGroups, indexDirectory } from '../../src';
import asks from './asks.json';
import { ids } from './support';

const index = indexDirectory(asks);
const listed = ({ matches, close }) => [ids(matches), ids(close())];

test.each([
  ['', ['baker', 'munoz', 'okafor'], []],
  ['ruth', ['baker'], []],
  ['sam & joy', ['okafor'], []],
  ['familia muñoz', ['munoz'], []],
  ['the bakers', [], ['baker']],
  ['lupe', [], ['munoz']],
  ['okafer', [], ['okafor']],
  ['choir', [], []],
])('among families, "%s" matches %j and offers %j', (text, matches, close) => {
  expect(listed(findFamilies(index, text))).toEqual([matches, close]);
});

test.each([
  ['ushers team', ['ushers'], []],
  ['the ushers', [], ['ushers']],
  ['chior', [], ['choir', 'nchoir']],
  ['coro', [], ['choir', 'nchoir']],
  ['vbs', [], ['vbs']],
  ['xylophone', [], []],
])('among groups, "%s" matches %j and offers %j', (text, matches, close) => {
  expect(listed(findGroups(index, text))).toEqual([matches, close]);
});
