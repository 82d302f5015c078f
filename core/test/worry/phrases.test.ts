import { expect, test } from 'vitest';

import { countdown, DAY, HOUR, MINUTE, probabilityInWords, SECOND } from '../../src';

test.each([
  [0, 'No chance'],
  [5, '1 time in 20'],
  [10, '1 time in 10'],
  [70, '7 times in 10'],
  [75, '3 times in 4'],
  [85, '17 times in 20'],
  [100, 'Certain'],
])('a probability of %i reads "%s"', (probability, words) => {
  expect(probabilityInWords(probability)).toBe(words);
});

test.each([
  ['1 minute', 5 * SECOND],
  ['1 hour', HOUR - SECOND],
  ['2 hours, 5 minutes', 2 * HOUR + 5 * MINUTE],
  ['1 day, 6 hours', DAY + 6 * HOUR + 30 * MINUTE],
  ['30 days', 30 * DAY],
])('the countdown reads "%s"', (words, left) => {
  expect(countdown(left, 0)).toBe(words);
});
