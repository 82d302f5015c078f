import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';

/** Whether the current code was seen, typed or offered on this phone. */
export const KNOWS_OF_CODE: LocalValue<boolean> = {
  key: 'recovery.knows-of-code',
  schema: z.boolean(),
  fallback: false,
};

/** How many unreadable records Home has already spoken of. */
export const UNREADABLE_SEEN: LocalValue<number> = {
  key: 'recovery.unreadable-seen',
  schema: z.int(),
  fallback: 0,
};
