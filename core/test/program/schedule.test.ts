import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';

import { DAY, nextProgramDay, programSchedule } from '../../src';
import { aFinishedDay, aProgramRecord, aStart } from '../support/exercises';
import { NOW, ZONE } from '../support/worries';

const LONDON = 'Europe/London';
const TOKYO = 'Asia/Tokyo';
const HONOLULU = 'Pacific/Honolulu';

const at = (wallTime, zone) => DateTime.fromISO(wallTime, { zone }).toMillis();
const startedAt = (wallTime, zone) => aStart(at(wallTime, zone), zone);

function daysUnlocked(records, wallTime, zone) {
  return programSchedule(records, at(wallTime, zone), zone).filter(
    ({ status }) => status !== 'locked',
  ).length;
}

test('there is no schedule before the start', () => {
  expect(programSchedule([], NOW, ZONE)).toBeNull();
});

test.each([
  ['the rest of the first day', '2027-03-10T00:01', '2027-03-10T23:59', 1],
  ['midnight, a minute after starting', '2027-03-10T23:59', '2027-03-11T00:00', 2],
  ['the end of a 23-hour day', '2027-03-28T00:00', '2027-03-29T00:00', 2],
  ['the last hour of a 25-hour day', '2027-10-31T00:00', '2027-10-31T23:30', 1],
  ['the new year', '2027-12-30T12:00', '2028-01-02T08:00', 4],
  ['a month away', '2027-03-10T12:00', '2027-04-10T12:00', 7],
])('one day unlocks each calendar day: %s', (_, start, now, unlocked) => {
  expect(daysUnlocked([startedAt(start, LONDON)], now, LONDON)).toBe(unlocked);
});

describe('travel', () => {
  test('going east, the next day opens at the new midnight', () => {
    expect(daysUnlocked([startedAt('2027-03-10T20:00', LONDON)], '2027-03-12T00:00', TOKYO)).toBe(
      3,
    );
  });

  test('going west does not move the date of the start', () => {
    expect(
      daysUnlocked([startedAt('2027-03-10T06:00', LONDON)], '2027-03-10T23:00', HONOLULU),
    ).toBe(1);
  });

  test('day 1 stays open on arriving the day before it began', () => {
    expect(daysUnlocked([startedAt('2027-03-10T08:00', TOKYO)], '2027-03-09T22:00', HONOLULU)).toBe(
      1,
    );
  });

  test('a day that was opened stays open when the calendar turns back', () => {
    const records = [startedAt('2027-03-10T08:00', TOKYO), aProgramRecord('opened', { day: 3 })];

    expect(daysUnlocked(records, '2027-03-11T22:00', HONOLULU)).toBe(3);
  });
});

test('a start dated by a clock that was years ahead locks nobody out', () => {
  expect(daysUnlocked([startedAt('2037-03-10T12:00', LONDON)], '2027-03-11T12:00', LONDON)).toBe(7);
});

test('of two starts, the earlier one counts', () => {
  const records = [startedAt('2027-03-12T09:00', LONDON), startedAt('2027-03-10T09:00', LONDON)];

  expect(daysUnlocked(records, '2027-03-12T10:00', LONDON)).toBe(3);
});

describe('the next day', () => {
  const next = (records) => nextProgramDay(programSchedule(records, NOW, ZONE));

  test('is the first one that was missed', () => {
    expect(next([aStart(NOW - 5 * DAY), aFinishedDay(1), aFinishedDay(3)])).toEqual({
      day: 2,
      status: 'open',
    });
  });

  test("is tomorrow's once today's is finished", () => {
    expect(next([aStart(), aFinishedDay(1)])).toEqual({ day: 2, status: 'locked', daysToWait: 1 });
  });
});
