import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** Twenty-four hours. A calendar day can be shorter or longer: ask luxon for those. */
export const DAY = 24 * HOUR;

const END_OF_YEAR_9999 = 253_402_300_799_999;

/** A moment, in milliseconds since 1970. */
export const timeSchema = z.int().min(0).max(END_OF_YEAR_9999);

/** A moment as it is written on the wire and in files, such as "2027-03-04T09:00:00Z". */
export const isoTimeSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => Date.parse(text) >= 0, 'Must not be before 1970.')
  .refine((text) => Date.parse(text) <= END_OF_YEAR_9999, 'Must be before the year 10000.');

export function toIsoTime(time: number): string {
  return new Date(time).toISOString();
}
