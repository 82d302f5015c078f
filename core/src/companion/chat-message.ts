import { z } from 'zod';

import { EXERCISE_IDS } from '../exercises/names';
import { recordIdSchema } from '../sync/rows';
import { typedText } from '../text';
import { timeSchema } from '../time';

export const MAX_MESSAGE_LENGTH = 1000;
export const messageTextSchema = typedText({ min: 1, max: MAX_MESSAGE_LENGTH });

export const chatMessageSchema = z.object({
  id: recordIdSchema,
  role: z.enum(['user', 'assistant']),
  text: messageTextSchema,
  createdAt: timeSchema,
  /** Set on a user's message. The crisis card stands where its reply would. */
  flaggedCrisis: z.boolean(),
  /** The exercise that a reply suggests. */
  exercise: z.enum(EXERCISE_IDS).optional(),
  /** Set on a reply once the user has reported it. */
  reported: z.boolean().optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export function messageProblem(text: string): string | undefined {
  return messageTextSchema.safeParse(text).error?.issues[0]?.message;
}
