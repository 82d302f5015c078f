import { describe, expect, test } from 'vitest';

import { reliefSentence, whatHelps, willingnessHistory } from '../../src';
import { aSession, ratedSessions } from '../support/exercises';
import { several } from '../support/worries';

describe('what helps', () => {
  test('tools are ranked by their average drop, however often they were used', () => {
    const sessions = [
      ...ratedSessions({ techniqueId: 'breathing', count: 9, before: 6, after: 4 }),
      ...ratedSessions({ techniqueId: 'tipp', count: 3, before: 9, after: 5 }),
    ];

    expect(whatHelps(sessions)).toEqual([
      { id: 'tipp', rated: 3, averageDrop: 4 },
      { id: 'breathing', rated: 9, averageDrop: 2 },
    ]);
  });

  test('a session that was rated only once does not make up the three', () => {
    expect(whatHelps([...ratedSessions({ count: 2 }), aSession({ distressBefore: 8 })])).toEqual(
      [],
    );
  });

  test('zero counts as a rating', () => {
    expect(whatHelps(ratedSessions({ before: 2, after: 0 }))).toMatchObject([{ averageDrop: 2 }]);
  });

  test('the safety plan is never ranked', () => {
    expect(whatHelps(ratedSessions({ techniqueId: 'safety-plan' }))).toEqual([]);
  });

  test.each([
    [7 / 3, 'Distress fell by 2.3 points on average, over 3 rated sessions.'],
    [0.04, 'Distress stayed the same on average, over 3 rated sessions.'],
    [-1, 'Distress rose by 1 point on average, over 3 rated sessions.'],
  ])('a drop of %d is told as it is', (averageDrop, sentence) => {
    expect(reliefSentence({ rated: 3, averageDrop })).toBe(sentence);
  });
});

test('the willingness chart holds the latest thirty check-ins, oldest first', () => {
  const sessions = several(40, (index) => aSession({ startedAt: 39 - index, willingness: 0 }));

  expect(willingnessHistory(sessions).map(({ startedAt }) => startedAt)).toEqual(
    several(30, (index) => 10 + index),
  );
});
