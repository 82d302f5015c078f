import { expect, test } from 'vitest';

import { HOUR, isWithin, periodAround } from '../../src';

test.each([
  ['week', 'Europe/London', '2027-03-25', '2027-03-22T00:00Z', 167],
  ['week', 'Europe/London', '2026-10-22', '2026-10-19T00:00+01:00', 169],
  ['week', 'Asia/Kathmandu', '2027-01-01', '2026-12-28T00:00+05:45', 168],
  ['day', 'Australia/Lord_Howe', '2026-10-04', '2026-10-04T00:00+10:30', 23.5],
  ['day', 'America/Santiago', '2026-09-06', '2026-09-06T01:00-03:00', 23],
  ['day', 'America/Havana', '2026-11-01', '2026-11-01T00:00-04:00', 25],
  ['month', 'UTC', '2028-02-29', '2028-02-01T00:00Z', 29 * 24],
])('the %s in %s around %s starts at %s for %d hours', (unit, zone, date, startsAt, hours) => {
  const start = Date.parse(startsAt);

  expect(periodAround(Date.parse(`${date}T10:00Z`), unit, zone)).toEqual({
    start,
    end: start + hours * HOUR,
  });
});

test.each([
  [99, false],
  [100, true],
  [199, true],
  [200, false],
  [null, false],
])('whether %s is within 100 to 200 is %s', (time, expected) => {
  expect(isWithin(time, { start: 100, end: 200 })).toBe(expected);
});
