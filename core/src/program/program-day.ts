import { z } from 'zod';

import { recordIdSchema } from '../sync/rows';
import { timeSchema } from '../time';

export const programDaySchema = z.object({
  id: recordIdSchema,
  day: z.int().min(1).max(7),
  completedAt: timeSchema,
});
export type ProgramDay = z.infer<typeof programDaySchema>;
