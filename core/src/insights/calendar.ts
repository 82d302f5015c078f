import { DateTime } from 'luxon';

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: number;
  end: number;
}

export function isWithin(time: number, { start, end }: Period): boolean {
  return time >= start && time < end;
}

/**
 * The local day, Monday-to-Sunday week or month that holds this time. Zone arithmetic is slow on a
 * phone, so call this once for a period and compare numbers for each worry.
 */
export function periodAround(time: number, unit: 'day' | 'week' | 'month', zone: string): Period {
  const start = DateTime.fromMillis(time, { zone }).startOf(unit);
  // Where a clock change skips midnight, a period starts at 01:00. The next one does not.
  const end = start.plus({ [unit]: 1 }).startOf(unit);

  return { start: start.toMillis(), end: end.toMillis() };
}
