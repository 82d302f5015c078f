import { DateTime } from 'luxon';

import { isWithin, type Period, periodAround } from '../insights/calendar';
import { type CategoryScore, scoreByCategory } from '../scoring/categories';
import { type Score, scoreWorries } from '../scoring/score';
import type { WorryFacts } from '../worry/worry';

const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
type Weekday = (typeof WEEKDAYS)[number];

export interface DayCount {
  weekday: Weekday;
  logged: number;
}

export interface WeeklyReport {
  week: Period;
  /** How many worries were created in the week. */
  logged: number;
  /** Monday to Sunday. */
  days: DayCount[];
  /** Every day that ties for the most worries created. Empty when none was. */
  busiestDays: Weekday[];
  /** Of the worries resolved in the week, whenever they were created. Null when none was. */
  score: Score | null;
  categories: CategoryScore[];
  /** Nothing was created or resolved. */
  isQuiet: boolean;
}

/** The last whole Monday to Sunday before this time. */
export function lastWeek(now: number, zone: string): Period {
  return earlierWeek(1, now, zone);
}

export function earlierWeek(weeksAgo: number, now: number, zone: string): Period {
  const then = DateTime.fromMillis(now, { zone }).minus({ weeks: weeksAgo });

  return periodAround(then.toMillis(), 'week', zone);
}

export function weeklyReport(
  worries: readonly WorryFacts[],
  week: Period,
  zone: string,
): WeeklyReport {
  const created = worries.filter(({ createdAt }) => isWithin(createdAt, week));
  const resolved = worries.filter(({ resolvedAt }) => isWithin(resolvedAt, week));

  const days = countByDay(created, week, zone);
  const most = Math.max(...days.map((day) => day.logged));
  const busiest = days.filter((day) => day.logged > 0 && day.logged === most);

  return {
    week,
    logged: created.length,
    days,
    busiestDays: busiest.map((day) => day.weekday),
    score: scoreWorries(resolved),
    categories: scoreByCategory(resolved),
    isQuiet: created.length === 0 && resolved.length === 0,
  };
}

function countByDay(created: WorryFacts[], week: Period, zone: string): DayCount[] {
  const counts: DayCount[] = [];
  let midnight = week.start;

  for (const weekday of WEEKDAYS) {
    const day = periodAround(midnight, 'day', zone);
    const logged = created.filter(({ createdAt }) => isWithin(createdAt, day)).length;

    counts.push({ weekday, logged });
    midnight = day.end;
  }

  return counts;
}
