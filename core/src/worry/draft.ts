import { z } from 'zod';

import { deadlineChoiceSchema, deadlineFor, deadlineProblem } from './deadline';
import { categorySchema, type Prediction, probabilitySchema, worryWordsSchema } from './worry';

/** A worry while it is being written. It holds whatever was typed, valid or not. */
export const worryDraftSchema = z.object({
  text: z.string(),
  worst: z.string(),
  best: z.string(),
  likely: z.string(),
  category: categorySchema.nullable(),
  probability: probabilitySchema,
  deadline: deadlineChoiceSchema,
});
export type WorryDraft = z.infer<typeof worryDraftSchema>;

export const EMPTY_WORRY_DRAFT: WorryDraft = {
  text: '',
  worst: '',
  best: '',
  likely: '',
  category: null,
  probability: 50,
  deadline: 'tomorrow',
};

const completeDraftSchema = worryWordsSchema.extend({
  category: categorySchema,
  probability: probabilitySchema,
});

export type DraftProblems = Partial<Record<keyof WorryDraft, string>>;

interface Saving {
  id: string;
  now: number;
  zone: string;
}

type LockResult = { ok: true; prediction: Prediction } | { ok: false; problems: DraftProblems };

/** Turns a draft into the prediction that saving locks, or says what is wrong with each field. */
export function lockDraft(draft: WorryDraft, { id, now, zone }: Saving): LockResult {
  const result = completeDraftSchema.safeParse(draft);
  const problems: DraftProblems = Object.fromEntries(
    result.error?.issues.map(({ path, message }) => [String(path[0]), message] as const) ?? [],
  );

  const deadline = deadlineFor(draft.deadline, now, zone);
  const outOfRange = deadlineProblem(deadline, now);
  if (outOfRange) problems.deadline = outOfRange;

  if (!result.success || outOfRange) return { ok: false, problems };

  const { category, probability, ...words } = result.data;

  return { ok: true, prediction: { id, createdAt: now, category, probability, deadline, words } };
}
