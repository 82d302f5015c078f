import { z } from 'zod';

import { recordIdSchema } from '../sync/rows';
import { typedText } from '../text';
import { timeSchema } from '../time';

export const MAX_ANSWER_LENGTH = 1000;

const ratingSchema = z.int().min(0).max(10).nullable();

export const exerciseSessionSchema = z.object({
  id: recordIdSchema,
  techniqueId: z.string().max(64),
  kind: z.enum(['cbt', 'act', 'dbt', 'breathing', 'grounding']),
  startedAt: timeSchema,
  completed: z.boolean(),
  willingness: ratingSchema,
  distressBefore: ratingSchema,
  distressAfter: ratingSchema,
  /** What was written or chosen, by step. */
  answers: z.record(z.string().max(64), typedText({ max: MAX_ANSWER_LENGTH })),
});
export type ExerciseSession = z.infer<typeof exerciseSessionSchema>;
