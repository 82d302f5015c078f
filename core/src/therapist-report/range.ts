import { DateTime } from 'luxon';

import { type Period, periodAround } from '../insights/calendar';
import type { WorryFacts } from '../worry/worry';

/** How many days each covers, today included. */
const PRESET_DAYS = { week: 7, month: 30, quarter: 90 };

export type RangePreset = keyof typeof PRESET_DAYS | 'all';
/** A preset, or any time on each of two days. */
export type ReportRange = RangePreset | { from: number; to: number };

/** The whole local days that a range covers. */
export function reportPeriod(
  range: ReportRange,
  worries: readonly WorryFacts[],
  now: number,
  zone: string,
): Period {
  if (typeof range === 'object') return daysBetween(range.from, range.to, zone);

  if (range === 'all') {
    const first = worries.reduce((earliest, { createdAt }) => Math.min(earliest, createdAt), now);
    return daysBetween(first, now, zone);
  }

  const firstDay = DateTime.fromMillis(now, { zone }).minus({ days: PRESET_DAYS[range] - 1 });
  return daysBetween(firstDay.toMillis(), now, zone);
}

function daysBetween(one: number, other: number, zone: string): Period {
  return {
    start: periodAround(Math.min(one, other), 'day', zone).start,
    end: periodAround(Math.max(one, other), 'day', zone).end,
  };
}
