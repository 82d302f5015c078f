import { z } from 'zod';

import type { LocalValue } from '../../../data/local-values';

const noteDraftSchema = z.string();

/** The note on a worry that has no outcome yet. */
export function noteDraft(worryId: string): LocalValue<string> {
  return { key: `noteDraft.${worryId}`, schema: noteDraftSchema, fallback: '' };
}
