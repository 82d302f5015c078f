import { expect, test } from 'vitest';

import { treeGrowth } from '../../src';

test.each([
  [0, 'seed'],
  [4, 'seed'],
  [5, 'sprout'],
  [9, 'sprout'],
  [10, 'sapling'],
  [24, 'sapling'],
  [25, 'youngTree'],
  [49, 'youngTree'],
  [50, 'tree'],
  [99, 'tree'],
  [100, 'oak'],
  [10_000, 'oak'],
])('at %i false alarms the stage is %s', (falseAlarms, stage) => {
  expect(treeGrowth(falseAlarms, []).stage).toBe(stage);
});

test.each([
  { falseAlarms: 0, stage: 'sprout', remaining: 5, fraction: 0 },
  { falseAlarms: 4, stage: 'sprout', remaining: 1, fraction: 0.8 },
  { falseAlarms: 5, stage: 'sapling', remaining: 5, fraction: 0.5 },
  { falseAlarms: 99, stage: 'oak', remaining: 1, fraction: 0.99 },
])('$falseAlarms false alarms are $remaining short of $stage', ({ falseAlarms, ...next }) => {
  expect(treeGrowth(falseAlarms, []).next).toEqual(next);
});

test('no stage follows the oak', () => {
  expect(treeGrowth(100, []).next).toBeNull();
});

test('the tree never shrinks below a recorded milestone', () => {
  expect(treeGrowth(3, [5, 10]).stage).toBe('sapling');
});

test('after deletes the distance counts from the false alarms that are left', () => {
  expect(treeGrowth(3, [5, 10]).next).toMatchObject({ stage: 'youngTree', remaining: 22 });
});
