import { expect, test } from 'vitest';

import {
  busiestDaySentence,
  closestCategorySentence,
  earlierWeek,
  lastWeek,
  MINUTE,
  weeklyReport,
} from '../../src';
import { aResolvedWorry, aWorry, NOW, several, ZONE } from '../support/worries';

// Last week ran from Monday 1 March to Sunday 7 March.
const onMarch = (day) => Date.UTC(2027, 2, day, 12);
const reportOf = (worries, zone = ZONE) => weeklyReport(worries, lastWeek(NOW, zone), zone);

test.each([
  ['2027-03-07T23:59:59Z', '2027-02-22'],
  ['2027-03-08T00:00:00Z', '2027-03-01'],
  ['2027-01-04T09:00:00Z', '2026-12-28'],
])('at %s, last week began on Monday %s', (now, monday) => {
  expect(lastWeek(Date.parse(now), ZONE).start).toBe(Date.parse(monday));
});

test.each([
  [[1, 2, 2, 7], "Tuesday was your busiest day, with 2 of the week's 4 worries."],
  [[1, 1, 3, 7, 7], 'Monday and Sunday were your busiest days, with 2 worries each.'],
  [[5, 8, 8], 'You logged 1 worry, on Friday.'],
  [[8], 'You logged no new worries.'],
])('worries logged on March %j read "%s"', (days, sentence) => {
  const worries = days.map((day) => aWorry({ createdAt: onMarch(day) }));

  expect(busiestDaySentence(reportOf(worries))).toBe(sentence);
});

test.each([
  ['Europe/London', 'Tuesday'],
  ['America/Los_Angeles', 'Monday'],
])('a worry at 01:00 UTC on Tuesday counts, in %s, on %s', (zone, weekday) => {
  const worry = aWorry({ createdAt: Date.parse('2027-03-02T01:00Z') });

  expect(reportOf([worry], zone).busiestDays).toEqual([weekday]);
});

test('a worry is scored in the week that it was resolved', () => {
  const { score } = reportOf([
    aResolvedWorry({ createdAt: Date.parse('2027-02-01'), resolvedAt: onMarch(3), outcome: 'not' }),
    aResolvedWorry({ createdAt: onMarch(3), resolvedAt: onMarch(9), outcome: 'happened' }),
  ]);

  expect(score).toMatchObject({ resolved: 1, falseAlarms: 1 });
});

test('the most accurate category is named', () => {
  const { categories } = reportOf([
    aResolvedWorry({ category: 'work', probability: 80, resolvedAt: onMarch(3) }),
    aResolvedWorry({ category: 'social', probability: 20, resolvedAt: onMarch(3) }),
  ]);

  expect(closestCategorySentence(categories)).toBe(
    'Your predictions came closest in Social, at 96%.',
  );
});

test('a week in which nothing was done is quiet', () => {
  expect(reportOf([aWorry({ createdAt: onMarch(9) })]).isQuiet).toBe(true);
});

test('a week with only a resolve is not quiet', () => {
  const worry = aResolvedWorry({ createdAt: Date.parse('2027-02-01'), resolvedAt: onMarch(3) });

  expect(reportOf([worry]).isQuiet).toBe(false);
});

test.each([
  'Europe/London',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('a year of weeks in %s counts every worry exactly once', (zone) => {
  const first = Date.parse('2026-03-01');
  const worries = several(365 * 48, (index) => aWorry({ createdAt: first + index * 30 * MINUTE }));

  const days = several(55, (index) => earlierWeek(index + 1, NOW, zone)).flatMap(
    (week) => weeklyReport(worries, week, zone).days,
  );

  expect(days.reduce((total, day) => total + day.logged, 0)).toBe(worries.length);
});
