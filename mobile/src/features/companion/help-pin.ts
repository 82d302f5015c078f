import { timeSchema } from '@predictions/core';

import type { LocalValue } from '../../data/local-values';

/** Keeps crisis help pinned on this phone after the message that pinned it has been cleared. */
export const HELP_PINNED_UNTIL: LocalValue<number> = {
  key: 'helpPinnedUntil',
  schema: timeSchema,
  fallback: 0,
};
