import { expect, test } from 'vitest';

import { milestoneToCelebrate, newlyReached } from '../../src';

test('four false alarms reach no milestone', () => {
  expect(newlyReached(4, [])).toEqual([]);
});

test('the fifth false alarm reaches the first milestone', () => {
  expect(newlyReached(5, [])).toEqual([5]);
});

test('a recorded milestone is not reached again', () => {
  expect(newlyReached(5, [5])).toEqual([]);
});

test('a jump in the count reaches every milestone on the way', () => {
  expect(newlyReached(60, [5])).toEqual([10, 25, 50]);
});

test('of several new milestones only the highest is celebrated', () => {
  expect(milestoneToCelebrate(60, [5])).toBe(50);
});

test('nothing is celebrated between milestones', () => {
  expect(milestoneToCelebrate(7, [5])).toBeNull();
});

test('a milestone that the tree has outgrown is not celebrated', () => {
  expect(milestoneToCelebrate(12, [10])).toBeNull();
});
