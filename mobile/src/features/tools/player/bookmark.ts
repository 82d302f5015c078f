import { exerciseSessionSchema } from '@predictions/core';
import { z } from 'zod';

import type { Account } from '../../../data/account';
import type { LocalValue } from '../../../data/local-values';

const bookmarkSchema = z.object({
  /** Its answers are whatever was typed, valid or not. */
  session: exerciseSessionSchema.extend({ answers: z.record(z.string(), z.string()) }),
  /** Null on the summary. */
  stepKey: z.string().nullable(),
});

/** A place in an exercise. It is kept at every keystroke, and the session only at every step. */
export type Bookmark = z.infer<typeof bookmarkSchema>;

export function storedBookmark(exerciseId: string): LocalValue<Bookmark | null> {
  return {
    key: `exerciseBookmark.${exerciseId}`,
    schema: bookmarkSchema.nullable(),
    fallback: null,
  };
}

/** Where this exercise was left, unless nothing was answered or its session has been deleted. */
export function waitingBookmark({ local, journal }: Account, exerciseId: string): Bookmark | null {
  const bookmark = local.get(storedBookmark(exerciseId));
  if (bookmark === null || Object.keys(bookmark.session.answers).length === 0) return null;

  return journal.has('exerciseSession', bookmark.session.id) ? bookmark : null;
}
