import { expect, test } from 'vitest';

import {
  DAY,
  findPatterns,
  needsSymptomCaution,
  patternFalseAlarms,
  patternSize,
  patternTitle,
} from '../../src';
import { aResolvedWorry, aWorry, NOW, several } from '../support/worries';

const LONG_AGO = NOW - 100 * DAY;

const about = (text, count, changes) =>
  several(count, () => aResolvedWorry({ text, createdAt: LONG_AGO, ...changes }));
const patternsIn = (...groups) => findPatterns(groups.flat(), NOW);
const titlesIn = (...groups) => patternsIn(...groups).map(patternTitle);

test('a keyword needs three worries to be a pattern', () => {
  expect(titlesIn(about('boss', 3), about('rent', 2))).toEqual(['“boss”']);
});

test('a keyword is followed across categories', () => {
  const [pattern] = patternsIn(
    about('party', 1, { category: 'work' }),
    about('party', 2, { category: 'social' }),
  );

  expect(patternSize(pattern)).toBe('3 worries in Social and Work');
});

test('the keyword with the most worries comes first', () => {
  expect(titlesIn(about('boss', 3), about('rent', 4))).toEqual(['“rent”', '“boss”']);
});

test('only the five strongest keywords are shown', () => {
  expect(patternsIn(about('boss rent sleep party sister car', 3))).toHaveLength(5);
});

test.each([
  [30, ['Finances']],
  [31, []],
])('with its third worry %i days old, a category gives the patterns %j', (age, titles) => {
  const worries = [0, 1, age].map((days) =>
    aWorry({ category: 'finances', words: null, createdAt: NOW - days * DAY }),
  );

  expect(titlesIn(worries)).toEqual(titles);
});

test.each([
  [2, '50% false alarms (2 of 4)'],
  [3, null],
])('two false alarms beside %i that happened show the rate %s', (happened, rate) => {
  const [pattern] = patternsIn(about('boss', 2), about('boss', happened, { outcome: 'happened' }));

  expect(patternFalseAlarms(pattern)).toBe(rate);
});

test.each([
  ['health', true],
  ['work', false],
])('whether false alarms in %s need the caution about symptoms is %s', (category, expected) => {
  const [pattern] = patternsIn(about('headache', 3, { category }));

  expect(needsSymptomCaution(pattern)).toBe(expected);
});
