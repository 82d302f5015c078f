import { z } from 'zod';

import { typedText } from '../text';
import { timeSchema } from '../time';

export const CATEGORIES = ['health', 'work', 'relationships', 'finances', 'social'] as const;
export const categorySchema = z.enum(CATEGORIES, 'Choose a category.');
export type Category = z.infer<typeof categorySchema>;

export const OUTCOMES = ['happened', 'partial', 'not'] as const;
export const outcomeSchema = z.enum(OUTCOMES);
export type Outcome = z.infer<typeof outcomeSchema>;

export const COMPARISONS = ['better', 'same', 'worse'] as const;
/** How a fear that came true compared with what was feared. */
export type Comparison = (typeof COMPARISONS)[number];

export const PROBABILITY_STEP = 5;
export const probabilitySchema = z.int().min(0).max(100).multipleOf(PROBABILITY_STEP);

export const MAX_WORRY_LENGTH = 500;
export const MAX_SCENARIO_LENGTH = 300;
export const MAX_NOTE_LENGTH = 500;

/** What was written with the prediction. A scenario that was left out is an empty string. */
export const worryWordsSchema = z.object({
  text: typedText({ min: 3, max: MAX_WORRY_LENGTH }),
  worst: typedText({ max: MAX_SCENARIO_LENGTH }),
  best: typedText({ max: MAX_SCENARIO_LENGTH }),
  likely: typedText({ max: MAX_SCENARIO_LENGTH }),
});
export type WorryWords = z.infer<typeof worryWordsSchema>;

const noteSchema = typedText({ max: MAX_NOTE_LENGTH });

export function noteProblem(note: string): string | undefined {
  return noteSchema.safeParse(note).error?.issues[0]?.message;
}

/** What was written once the outcome was known. */
export const reflectionSchema = z.object({
  note: noteSchema,
  comparison: z.enum(COMPARISONS).nullable(),
  coping: noteSchema,
});
export type Reflection = z.infer<typeof reflectionSchema>;

export const EMPTY_REFLECTION: Reflection = { note: '', comparison: null, coping: '' };

/** The part of a worry that the server can read. */
export interface WorryFacts {
  id: string;
  category: Category;
  probability: number;
  createdAt: number;
  deadline: number;
  outcome: Outcome | null;
  resolvedAt: number | null;
}

export interface Worry extends WorryFacts {
  /** Null when they are sealed with a key that this phone does not have. */
  words: WorryWords | null;
  /** Null when none was written, or when this phone cannot open it. */
  reflection: Reflection | null;
}

/** Everything that saving locks. */
export const predictionSchema = z.object({
  id: z.string(),
  category: categorySchema,
  probability: probabilitySchema,
  createdAt: timeSchema,
  deadline: timeSchema,
  words: worryWordsSchema,
});
export type Prediction = z.infer<typeof predictionSchema>;

export type Resolved<T extends WorryFacts> = T & { outcome: Outcome; resolvedAt: number };

export function isResolved<T extends WorryFacts>(worry: T): worry is Resolved<T> {
  return worry.outcome !== null && worry.resolvedAt !== null;
}
