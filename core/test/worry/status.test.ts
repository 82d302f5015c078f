import { expect, test } from 'vitest';

import { allowedOutcomes, statusOf } from '../../src';
import { aDueWorry, aResolvedWorry, aWorry, NOW } from '../support/worries';

test('a worry is pending until its deadline', () => {
  expect(statusOf(aWorry({ deadline: NOW + 1 }), NOW)).toBe('pending');
});

test('a worry is due from the moment of its deadline', () => {
  expect(statusOf(aWorry({ deadline: NOW }), NOW)).toBe('due');
});

test.each([
  ['pending', ['happened'], aWorry()],
  ['due', ['happened', 'partial', 'not'], aDueWorry()],
  ['resolved', [], aResolvedWorry()],
])('a %s worry can be resolved as %j', (_, outcomes, worry) => {
  expect(allowedOutcomes(worry, NOW)).toEqual(outcomes);
});
