import { z } from 'zod';

import { recordIdSchema } from '../sync/rows';
import { typedText } from '../text';
import { timeSchema } from '../time';

export const MAX_ANSWER_LENGTH = 1000;
export const answerSchema = typedText({ max: MAX_ANSWER_LENGTH });

export function answerProblem(answer: string): string | undefined {
  return answerSchema.safeParse(answer).error?.issues[0]?.message;
}

export const MAX_RATING = 10;
const ratingSchema = z.int().min(0).max(MAX_RATING).nullable();

export const exerciseSessionSchema = z.object({
  id: recordIdSchema,
  /** An exercise's id. The safety plan is stored here too, so that nothing shows who has one. */
  techniqueId: z.string().max(64),
  kind: z.enum(['cbt', 'act', 'dbt', 'breathing', 'grounding']),
  startedAt: timeSchema,
  completed: z.boolean(),
  willingness: ratingSchema,
  distressBefore: ratingSchema,
  distressAfter: ratingSchema,
  /** What was written or chosen, by step. */
  answers: z.record(z.string().max(64), answerSchema),
  /** The worry that the exercise was started from. It may have been deleted since. */
  worryId: recordIdSchema.optional(),
});
export type ExerciseSession = z.infer<typeof exerciseSessionSchema>;
export type ExerciseKind = ExerciseSession['kind'];
