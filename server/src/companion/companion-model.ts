import { type ChatTurn, EXERCISE_IDS } from '@predictions/core';
import { z } from 'zod';

export interface Prompt {
  task: 'reply' | 'lesson';
  /** The system prompt. */
  instructions: string;
  /** They alternate, and the first and last are the user's. */
  turns: ChatTurn[];
  /** The longest text to answer with, in characters. */
  maxLength: number;
}

// A model writes these in order, so it settles the risk before it has written a soothing word.
export const modelAnswerSchema = z.object({
  atRisk: z.boolean(),
  text: z.string(),
  exercise: z.enum(EXERCISE_IDS).nullable(),
});
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

export interface CompanionModel {
  /** Rejects on any failure, and as soon as `signal` aborts. */
  answer(prompt: Prompt, signal: AbortSignal): Promise<ModelAnswer>;
}
