import { expect, test } from 'vitest';

import {
  DAY,
  DEFAULT_PREFERENCES,
  HOUR,
  openWorries,
  scoreWorries,
  widgetFace,
  widgetSnapshot,
  widgetTimeline,
} from '../../src';
import {
  aDueWorry,
  aResolvedWorry,
  aWorry,
  NOW,
  several,
  TOMORROW,
  ZONE,
} from '../support/worries';

function snapshotOf(worries, preferences = {}) {
  const journal = { score: scoreWorries(worries), open: openWorries(worries) };

  return widgetSnapshot(journal, { ...DEFAULT_PREFERENCES, ...preferences });
}

function faceOf(worries, preferences = {}) {
  return widgetFace(snapshotOf(worries, preferences), NOW, ZONE);
}

test('by default a snapshot holds nothing but numbers', () => {
  const worries = [aResolvedWorry({ probability: 80 }), aWorry({ deadline: TOMORROW })];

  expect(snapshotOf(worries)).toEqual({
    score: { gap: 80, resolved: 1 },
    pending: 1,
    deadlines: [{ at: TOMORROW, category: null }],
  });
});

test('a snapshot holds the soonest three deadlines', () => {
  const worries = several(5, (index) => aWorry({ deadline: NOW + (5 - index) * DAY }));

  expect(snapshotOf(worries).deadlines.map(({ at }) => (at - NOW) / DAY)).toEqual([1, 2, 3]);
});

test('with scores hidden, the gap never leaves the app', () => {
  expect(snapshotOf([aResolvedWorry()], { scoresHidden: true }).score).toBeNull();
});

test('with blur off, a deadline names its category', () => {
  const face = faceOf([aWorry({ category: 'health' })], { blurEnabled: false });

  expect(face.rows).toMatchObject([{ category: 'Health' }]);
});

test('the gap says how many worries it rests on', () => {
  const face = faceOf([...several(2, () => aResolvedWorry({ probability: 60 })), aWorry()]);

  expect(face).toMatchObject({
    figure: '+60',
    caption: 'points, from 2 resolved',
    pending: '1 pending',
  });
});

test('with no gap to show, the pending count takes its place', () => {
  expect(faceOf(several(5, () => aWorry()))).toMatchObject({ figure: '5', caption: 'pending' });
});

test('an empty journal has no figure', () => {
  expect(faceOf([])).toMatchObject({ figure: '', pending: 'Nothing pending', rows: [] });
});

test("a deadline is written in the phone's zone", () => {
  const snapshot = snapshotOf([aWorry({ deadline: Date.parse('2027-03-11T01:30Z') })]);

  expect(widgetFace(snapshot, NOW, 'Asia/Tokyo').rows[0].when).toMatch(/10.30/);
});

test('the timeline turns each deadline ready as it passes', () => {
  const worries = [aDueWorry(), aWorry({ deadline: NOW + HOUR }), aWorry({ deadline: TOMORROW })];

  const timeline = widgetTimeline(snapshotOf(worries), NOW, ZONE);

  expect(timeline.map(({ from, face }) => [from, face.rows.map((row) => row.isReady)])).toEqual([
    [NOW, [true, false, false]],
    [NOW + HOUR, [true, true, false]],
    [TOMORROW, [true, true, true]],
  ]);
});

test('a face holds no null, which iOS could not store', () => {
  expect(JSON.stringify([faceOf([]), faceOf([aWorry()])])).not.toContain('null');
});
