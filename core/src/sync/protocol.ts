import { z } from 'zod';

import { preferencesSchema } from '../account/preferences';
import { rowSchema } from './rows';

export const MAX_CHANGES_PER_SYNC = 200;
export const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;

export const keyIdSchema = z.string().regex(/^[0-9a-f]{16}$/, 'Must be 16 hexadecimal digits.');

export const syncRequestSchema = z.object({
  /** Null on a phone's first sync. */
  epoch: z.uuid().nullable(),
  cursor: z.int().min(0),
  /** Rows. Each is checked alone, so that one bad record cannot hold up the rest. */
  changes: z.array(z.unknown()).max(MAX_CHANGES_PER_SYNC),
  /** Only the preferences that changed on this phone. */
  preferences: preferencesSchema.partial().optional(),
  /** An IANA name. The server ignores one that it does not know. */
  timeZone: z.string().max(64).optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const changeResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('merged'), row: rowSchema }),
  z.object({ status: z.literal('refused'), reason: z.string() }),
]);
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const syncResponseSchema = z.object({
  accountId: z.uuid(),
  epoch: z.uuid(),
  /**
   * True when the request's epoch is stale or its cursor is ahead of the server. Nothing was
   * applied: the phone marks everything pending and starts again from cursor 0.
   */
  startOver: z.boolean(),
  /** One for each change, in order. A merged one carries the row that won. */
  results: z.array(changeResultSchema),
  /** Rows written past the request's cursor, apart from those already in `results`. */
  rows: z.array(rowSchema),
  cursor: z.int(),
  /** How many rows are still past `cursor`. */
  remaining: z.int(),
  /** The id of the key that the account seals with, once a phone has claimed one. */
  keyId: keyIdSchema.nullable(),
  preferences: preferencesSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** Compare-and-set: the server takes `keyId` only while its current id is `replaces`. */
export const claimKeyRequestSchema = z.object({
  keyId: keyIdSchema,
  replaces: keyIdSchema.nullable(),
});
export type ClaimKeyRequest = z.infer<typeof claimKeyRequestSchema>;

/** The account's key id after the claim, whoever won. */
export const claimKeyResponseSchema = z.object({ keyId: keyIdSchema.nullable() });
