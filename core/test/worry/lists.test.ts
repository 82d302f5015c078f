import { expect, test } from 'vitest';

import {
  createWorrySearch,
  EMPTY_REFLECTION,
  NO_FILTER,
  openWorries,
  resolvedWorries,
} from '../../src';
import { aDueWorry, aResolvedWorry, aWorry, NOW } from '../support/worries';

function search(worries, filter) {
  return createWorrySearch(worries)({ ...NO_FILTER, ...filter });
}

test('open worries come soonest deadline first', () => {
  const [later, sooner] = [aWorry(), aDueWorry()];

  expect(openWorries([later, aResolvedWorry(), sooner])).toEqual([sooner, later]);
});

test('open worries with one deadline come in the order they were logged', () => {
  const [first, second] = [aWorry({ createdAt: NOW - 1 }), aWorry({ createdAt: NOW })];

  expect(openWorries([second, first])).toEqual([first, second]);
});

test('resolved worries come most recent first', () => {
  const [older, newer] = [aResolvedWorry(), aResolvedWorry({ resolvedAt: NOW })];

  expect(resolvedWorries([older, aWorry(), newer])).toEqual([newer, older]);
});

test.each([
  ['My fiancée will leave', 'FIANCEE'],
  ['My fiancee will leave', 'fiancée'],
  ['I can’t sleep', "can't"],
  ['The rent will go up', ' up  rent '],
  ['It costs $5 (or more)', '$5 ('],
])('"%s" is found by "%s"', (text, query) => {
  const worry = aWorry({ text });

  expect(search([worry, aWorry()], { query })).toEqual([worry]);
});

test('a worry is found by its note', () => {
  const worry = aResolvedWorry({ reflection: { ...EMPTY_REFLECTION, note: 'They loved it' } });

  expect(search([worry, aResolvedWorry()], { query: 'loved' })).toEqual([worry]);
});

test('words that this phone cannot open match nothing', () => {
  expect(search([aWorry({ words: null })], { query: 'undefined' })).toEqual([]);
});

test('filters narrow each other', () => {
  const wanted = aResolvedWorry({ category: 'health', outcome: 'partial' });
  const others = [aResolvedWorry({ category: 'health' }), aResolvedWorry({ outcome: 'partial' })];

  expect(search([wanted, ...others], { category: 'health', outcome: 'partial' })).toEqual([wanted]);
});
