import { DateTime } from 'luxon';

import { DAY } from '../time';
import {
  type DayNumber,
  LAST_DAY,
  PROGRAM_DAYS,
  type ProgramRecord,
  recordsOf,
} from './program-record';

export type ScheduledDay =
  | { day: DayNumber; status: 'finished' | 'open' }
  | { day: DayNumber; status: 'locked'; daysToWait: number };

/** The date on the wall in this zone, such as "2027-03-10". */
export function localDate(now: number, zone: string): string {
  return DateTime.fromMillis(now, { zone, numberingSystem: 'latn' }).toFormat('yyyy-MM-dd');
}

/**
 * Where each day stands, or null before the start. One day unlocks each local calendar day. A day
 * that was opened stays open, also when travel turns the calendar back.
 */
export function programSchedule(
  records: readonly ProgramRecord[],
  now: number,
  zone: string,
): ScheduledDay[] | null {
  const [start] = recordsOf(records, 'started');
  if (!start) return null;

  // Bare dates parse as UTC, where every day is the same length.
  const daysSinceStart = (Date.parse(localDate(now, zone)) - Date.parse(start.date)) / DAY;
  // A start in the future was dated by a wrong clock, and nobody should have to wait for it.
  const calendarDay = start.at > now + DAY ? LAST_DAY : daysSinceStart + 1;
  const furthestReached = Math.max(...records.map((record) => ('day' in record ? record.day : 1)));
  const finished = recordsOf(records, 'finished').map((record) => record.day);

  return PROGRAM_DAYS.map((day) => {
    if (finished.includes(day)) return { day, status: 'finished' };
    if (day <= Math.max(calendarDay, furthestReached)) return { day, status: 'open' };

    return { day, status: 'locked', daysToWait: day - calendarDay };
  });
}

/** The first day that is not finished, so a missed day waits. There is none once all are. */
export function nextProgramDay(schedule: readonly ScheduledDay[]): ScheduledDay | undefined {
  return schedule.find(({ status }) => status !== 'finished');
}
