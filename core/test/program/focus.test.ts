import { expect, test } from 'vitest';

import { chooseFocus, DAY } from '../../src';
import { aWorry, NOW, several } from '../support/worries';

const worriesAbout = (text, category, count, changes) =>
  several(count, () => aWorry({ text, category, ...changes }));

test('the focus is the busiest category, with its repeated word', () => {
  const worries = [
    ...worriesAbout('My boss', 'work', 3),
    ...worriesAbout('This headache', 'health', 4),
  ];

  expect(chooseFocus(worries, [], NOW)).toEqual({ category: 'health', keyword: 'headache' });
});

test("this month's worries count for more than last year's", () => {
  const worries = [
    ...worriesAbout('The rent', 'finances', 9, { createdAt: NOW - 365 * DAY }),
    ...worriesAbout('My boss', 'work', 3),
  ];

  expect(chooseFocus(worries, [], NOW)).toEqual({ category: 'work', keyword: 'boss' });
});

test('a pattern counts for more than the anxiety type', () => {
  expect(chooseFocus(worriesAbout('My boss', 'work', 3), ['health'], NOW).category).toBe('work');
});

test('with no pattern, an anxiety type that is a category decides', () => {
  expect(chooseFocus([aWorry()], ['chronic', 'social'], NOW)).toEqual({
    category: 'social',
    keyword: null,
  });
});

test('one worry is not enough to be given its category', () => {
  expect(chooseFocus([aWorry()], ['chronic'], NOW)).toEqual({ category: null, keyword: null });
});
