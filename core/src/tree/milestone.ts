import { z } from 'zod';

import { recordIdSchema } from '../sync/rows';
import { timeSchema } from '../time';

export const MILESTONE_THRESHOLDS = [5, 10, 25, 50, 100] as const;

export const milestoneSchema = z.object({
  id: recordIdSchema,
  threshold: z.literal(MILESTONE_THRESHOLDS),
  reachedAt: timeSchema,
  seen: z.boolean(),
});
export type Milestone = z.infer<typeof milestoneSchema>;
