import { z } from 'zod';

import { EXERCISE_IDS } from '../exercises/names';
import { lessonRequestSchema } from '../program/lesson';
import { MAX_LESSON_LENGTH } from '../program/program-record';
import { typedText } from '../text';
import { SECOND } from '../time';
import { CATEGORIES, categorySchema } from '../worry/worry';
import { chatMessageSchema, messageTextSchema } from './chat-message';

export const MAX_MESSAGES_SENT = 20;
export const MAX_MESSAGES_PER_DAY = 50;
/** How long the phone waits for an answer. */
export const CHAT_TIMEOUT = 20 * SECOND;

const turnSchema = chatMessageSchema.pick({ role: true, text: true });
export type ChatTurn = z.infer<typeof turnSchema>;

const countSchema = z.int().min(0);
const categoryStatisticsSchema = z.object({
  category: categorySchema,
  logged: countSchema,
  resolved: countSchema,
  falseAlarms: countSchema,
});
export type CategoryStatistics = z.infer<typeof categoryStatisticsSchema>;

const conversationSchema = z.object({
  kind: z.literal('conversation'),
  messages: z
    .array(turnSchema)
    .max(MAX_MESSAGES_SENT)
    .refine((turns) => turns.at(-1)?.role === 'user', "Must end with the user's message."),
  statistics: z.array(categoryStatisticsSchema).max(CATEGORIES.length),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const chatRequestSchema = z.discriminatedUnion('kind', [
  conversationSchema,
  lessonRequestSchema.extend({ kind: z.literal('lesson') }),
]);
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const conversationAnswerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('crisis') }),
  z.object({
    kind: z.literal('reply'),
    text: messageTextSchema,
    exercise: z.enum(EXERCISE_IDS).optional(),
    messagesLeft: countSchema,
  }),
]);
export type ConversationAnswer = z.infer<typeof conversationAnswerSchema>;

export const lessonAnswerSchema = z.object({
  kind: z.literal('lesson'),
  text: typedText({ min: 1, max: MAX_LESSON_LENGTH }),
});
export type LessonAnswer = z.infer<typeof lessonAnswerSchema>;

export const replyReportSchema = z.object({ text: messageTextSchema });
export type ReplyReport = z.infer<typeof replyReportSchema>;
