import { DateTime, FixedOffsetZone, Info } from 'luxon';

import { MINUTE } from '../time';

/** From `start` up to, but not including, `end`. */
export interface Period {
  start: number;
  end: number;
}

/** A week runs from Monday to Sunday. */
type Unit = 'day' | 'week' | 'month';

export function isWithin(time: number | null, { start, end }: Period): boolean {
  return time !== null && time >= start && time < end;
}

/**
 * The local day, week or month that holds this time. Zone arithmetic is slow on a phone, so call
 * this once for a period and compare numbers for each worry.
 */
export function periodAround(time: number, unit: Unit, zone: string): Period {
  const start = startOfPeriod(time, unit, zone);
  const inTheNext = DateTime.fromMillis(start, { zone }).plus({ [unit]: 1 });

  return { start, end: startOfPeriod(inTheNext.toMillis(), unit, zone) };
}

export function startOfPeriod(time: number, unit: Unit, zone: string): number {
  // Luxon asks a named zone for its offset many times, which is slow. A fixed offset gives the same
  // answer, unless the clocks have changed since the period began.
  const rules = Info.normalizeZone(zone);
  const offset = rules.offset(time);
  const local = DateTime.fromMillis(time, { zone: FixedOffsetZone.instance(offset) });
  const start = local.startOf(unit).toMillis();

  return rules.offset(start - 1) === offset ? start : startBeforeClockChange(time, unit, zone);
}

function startBeforeClockChange(time: number, unit: Unit, zone: string): number {
  const midnight = DateTime.fromMillis(time, { zone }).startOf(unit);
  // Where the clocks go back at 01:00, midnight comes twice. The period starts at the first.
  const minutesRepeated = midnight.zone.offset(midnight.toMillis() - 1) - midnight.offset;

  return midnight.toMillis() - Math.max(0, minutesRepeated) * MINUTE;
}
