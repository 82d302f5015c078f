import { Info } from 'luxon';

import { DAY, MINUTE } from '../time';

// No zone changes its clocks twice in this long, so a span whose ends agree has a single offset.
const SPAN = 14 * DAY;

export interface DateWriter {
  /** "Mar 2027" */
  month(time: number): string;
  /** "09 Mar 2027" */
  day(time: number): string;
  /** "2027-03-09 18:30", which spreadsheets read as a time. */
  minute(time: number): string;
}

/** Writes thousands of local times. Asking the zone about each one would take seconds on a phone. */
export function createDateWriter(zoneName: string): DateWriter {
  const zone = Info.normalizeZone(zoneName);
  const offsets = new Map<number, number>();

  function offsetAtStartOf(span: number): number {
    const offset = offsets.get(span) ?? zone.offset(span * SPAN);
    offsets.set(span, offset);

    return offset;
  }

  /** A date whose UTC fields read as the local clock did. */
  function wallClock(time: number): Date {
    const span = Math.floor(time / SPAN);
    const atStart = offsetAtStartOf(span);
    const offset = atStart === offsetAtStartOf(span + 1) ? atStart : zone.offset(time);

    return new Date(time + offset * MINUTE);
  }

  // The language fixes both forms: "Tue, 09 Mar 2027 18:30:00 GMT" and "2027-03-09T18:30:00.000Z".
  return {
    month: (time) => wallClock(time).toUTCString().slice(8, 16),
    day: (time) => wallClock(time).toUTCString().slice(5, 16),
    minute: (time) => wallClock(time).toISOString().slice(0, 16).replace('T', ' '),
  };
}
