import { expect, test } from 'vitest';

import { reportPeriod } from '../../src';
import { createDateWriter } from '../../src/therapist-report/date-writer';
import { aResolvedWorry, aWorry, NOW, ZONE } from '../support/worries';
import { aReport } from './support';

const at = Date.parse;

test.each([
  ['week', '2027-03-04', '2027-03-11'],
  ['month', '2027-02-09', '2027-03-11'],
  ['all', '2026-12-25', '2027-03-11'],
  [{ from: at('2027-01-05T15:00Z'), to: at('2027-01-07T09:00Z') }, '2027-01-05', '2027-01-08'],
  [{ from: at('2027-01-07T09:00Z'), to: at('2027-01-05T15:00Z') }, '2027-01-05', '2027-01-08'],
])('the range %j runs from the start of %s to the start of %s', (range, start, end) => {
  const worries = [aWorry({ createdAt: at('2026-12-25T20:00Z') })];

  expect(reportPeriod(range, worries, NOW, ZONE)).toEqual({ start: at(start), end: at(end) });
});

test('a report lists what was logged or resolved in its dates, the oldest first', () => {
  const logged = aWorry({ createdAt: at('2027-03-01') });
  const resolved = aResolvedWorry({ createdAt: at('2027-01-01'), resolvedAt: at('2027-03-02') });
  const before = aResolvedWorry({ createdAt: at('2027-01-01'), resolvedAt: at('2027-01-02') });

  expect(aReport([logged, resolved, before]).worries).toEqual([resolved, logged]);
});

test('a worry resolved after the last date is in none of the figures', () => {
  const worry = aResolvedWorry({ createdAt: at('2027-03-01'), resolvedAt: at('2027-04-01') });

  expect(aReport([worry]).score).toBeNull();
});

test.each([
  ['Europe/London', '2027-03-28T00:59Z', '2027-03-28 00:59'],
  ['Europe/London', '2027-03-28T01:00Z', '2027-03-28 02:00'],
  ['Europe/London', '2027-07-01T23:30Z', '2027-07-02 00:30'],
  ['Asia/Kathmandu', '2026-12-31T20:00Z', '2027-01-01 01:45'],
])('in %s, %s is written %s', (zone, time, written) => {
  expect(createDateWriter(zone).minute(at(time))).toBe(written);
});
