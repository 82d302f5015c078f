import { expect, test } from 'vitest';

import { checkItem } from '../../src';
import { anExport } from '../support/exports';
import { aWorry, NOW } from '../support/worries';

function checkWorryWith(changes) {
  const [exported] = JSON.parse(anExport({ worries: [aWorry()] })).worries;

  return checkItem({ kind: 'worry', position: 1, content: { ...exported, ...changes } });
}

test.each([
  ['probability', { probability: 140 }],
  ['probability', { probability: 0.8 }],
  ['category', { category: 'weather' }],
  ['id', { id: '../other' }],
  ['words.text', { words: { text: 'x'.repeat(501), worst: '', best: '', likely: '' } }],
  ['outcome', { outcome: 'not', resolvedAt: null }],
])('a worry with a bad "%s" is refused by that name', (field, changes) => {
  expect(checkWorryWith(changes)).toEqual({
    status: 'damaged',
    problem: `Its "${field}" is missing or not allowed`,
  });
});

test.each(['03/04/2027', '2027-03-04', '2027-03-04T09:00:00', '2027-02-30T09:00:00Z', NOW])(
  'the time %s is refused rather than guessed at',
  (deadline) => {
    expect(checkWorryWith({ deadline }).problem).toBe(
      'Its "deadline" should be a time such as 2027-03-04T09:00:00Z',
    );
  },
);

test.each([null, 7, 'a worry', [[]]])('the item %j is refused', (content) => {
  expect(checkItem({ kind: 'worry', position: 1, content }).status).toBe('damaged');
});

test('a field that the app does not know is left behind', () => {
  expect(checkWorryWith({ sync: 'synced' }).record.value).not.toHaveProperty('sync');
});
