import { z } from 'zod';

import { recordIdSchema } from '../sync/rows';
import { typedText } from '../text';
import { timeSchema } from '../time';

export const MAX_MESSAGE_LENGTH = 1000;

export const chatMessageSchema = z.object({
  id: recordIdSchema,
  role: z.enum(['user', 'assistant']),
  text: typedText({ min: 1, max: MAX_MESSAGE_LENGTH }),
  createdAt: timeSchema,
  flaggedCrisis: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
