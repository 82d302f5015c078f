import { expect, test } from 'vitest';

import { scoreByCategory, scoreWorries } from '../../src';
import { aResolvedWorry, aWorry } from '../support/worries';

const WORRIES = [
  aResolvedWorry({ probability: 80, outcome: 'not' }),
  aResolvedWorry({ probability: 60, outcome: 'not' }),
  aResolvedWorry({ probability: 70, outcome: 'partial' }),
  aResolvedWorry({ probability: 90, outcome: 'happened' }),
];

test('calibration is one minus the mean squared error', () => {
  expect(scoreWorries(WORRIES).calibration).toBeCloseTo(1 - (0.64 + 0.36 + 0.04 + 0.01) / 4, 10);
});

test('a partial outcome is not a false alarm', () => {
  expect(scoreWorries(WORRIES).falseAlarmRate).toBe(2 / 4);
});

test('the gap is the mean prediction minus the mean outcome, in points', () => {
  expect(scoreWorries(WORRIES).gap).toBe(75 - 37.5);
});

test('the expected number is the sum of the probabilities', () => {
  expect(scoreWorries(WORRIES).expected).toBe(3);
});

test('a partial outcome counts as half of one that came true', () => {
  expect(scoreWorries(WORRIES).actualRate).toBe(1.5 / 4);
});

test('an open worry changes no figure', () => {
  expect(scoreWorries([...WORRIES, aWorry()])).toEqual(scoreWorries(WORRIES));
});

test('there is no score until something is resolved', () => {
  expect(scoreWorries([aWorry()])).toBeNull();
});

test('only a category with a resolved worry has a score', () => {
  const worries = [aResolvedWorry({ category: 'social' }), aWorry({ category: 'work' })];

  expect(scoreByCategory(worries)).toMatchObject([{ category: 'social', score: { resolved: 1 } }]);
});
