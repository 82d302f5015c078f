import { timeSchema } from '@predictions/core';
import { z } from 'zod';

import type { LocalValue } from '../local-values';

const positionSchema = z.object({
  /** The server's history that `cursor` counts in. Null before the first sync. */
  history: z.object({ accountId: z.uuid(), epoch: z.uuid() }).nullable(),
  cursor: z.int(),
  /** How many rows were still past the last page. */
  remaining: z.int(),
  lastSyncedAt: timeSchema.nullable(),
  /** How many stored records were unreadable. When more turn up, everything is pulled again. */
  unreadable: z.int(),
});
export type Position = z.infer<typeof positionSchema>;

/** How far this phone has pulled. It is kept in the journal's file, so that they go together. */
export const POSITION: LocalValue<Position> = {
  key: 'position',
  schema: positionSchema,
  fallback: { history: null, cursor: 0, remaining: 0, lastSyncedAt: null, unreadable: 0 },
};
