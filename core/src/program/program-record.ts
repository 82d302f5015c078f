import { z } from 'zod';

import { answerSchema } from '../exercises/exercise-session';
import { recordIdSchema } from '../sync/rows';
import { typedText } from '../text';
import { timeSchema } from '../time';
import { categorySchema, MAX_WORRY_LENGTH } from '../worry/worry';

export const PROGRAM_DAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type DayNumber = (typeof PROGRAM_DAYS)[number];
export const LAST_DAY = 7;

/** The days whose content follows the user's own worries. */
export const FOCUSED_DAYS = [4, 5, 6, 7] as const;
export type FocusedDay = (typeof FOCUSED_DAYS)[number];

export function isFocusedDay(day: DayNumber): day is FocusedDay {
  return day >= FOCUSED_DAYS[0];
}

export const MAX_LESSON_LENGTH = 1200;

const stamp = { id: recordIdSchema, at: timeSchema };

/**
 * One thing that happened in the program. Sync keeps only the newest copy of a record, so each
 * event has a random id of its own, and no phone can overwrite what another did. Where two phones
 * recorded the same event, the earlier one counts.
 */
export const programRecordSchema = z.discriminatedUnion('event', [
  z.object({
    ...stamp,
    event: z.literal('started'),
    /** The date on the user's own calendar, which travel must not change. */
    date: z.iso.date(),
  }),
  z.object({ ...stamp, event: z.literal('opened'), day: z.literal(PROGRAM_DAYS) }),
  z.object({
    ...stamp,
    event: z.literal('focused'),
    category: categorySchema.nullable(),
    keyword: typedText({ min: 1, max: MAX_WORRY_LENGTH }).nullable(),
  }),
  z.object({
    ...stamp,
    event: z.literal('worded'),
    day: z.literal(FOCUSED_DAYS),
    /** Whose lesson the model reworded. */
    category: categorySchema.nullable(),
    lesson: typedText({ min: 1, max: MAX_LESSON_LENGTH }),
  }),
  z.object({
    ...stamp,
    event: z.literal('finished'),
    day: z.literal(PROGRAM_DAYS),
    reflection: answerSchema,
  }),
]);
export type ProgramRecord = z.infer<typeof programRecordSchema>;

export type RecordOf<Event extends ProgramRecord['event']> = Extract<
  ProgramRecord,
  { event: Event }
>;

/** The earliest first, in an order that every phone agrees on. */
export function recordsOf<Event extends ProgramRecord['event']>(
  records: readonly ProgramRecord[],
  event: Event,
): RecordOf<Event>[] {
  return records
    .filter((record): record is RecordOf<Event> => record.event === event)
    .sort((first, second) => first.at - second.at || (first.id < second.id ? -1 : 1));
}
