import { z } from 'zod';

import { preferencesSchema } from '../account/preferences';
import type { RecordKind } from '../sync/rows';

export const EXPORT_FORMAT = 'predictions-journal';
export const EXPORT_VERSION = 1;

export const MAX_IMPORT_MEGABYTES = 200;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;
/** As many as the server keeps for one account. */
export const MAX_IMPORT_RECORDS = 500_000;
/** An export nests four deep. */
export const MAX_IMPORT_DEPTH = 16;

/** What the file calls its list of each kind of record. */
export const LIST_NAMES = {
  worry: 'worries',
  exerciseSession: 'exerciseSessions',
  programDay: 'program',
  chatMessage: 'chatMessages',
  milestone: 'milestones',
} as const satisfies Record<RecordKind, string>;

export const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) });

// Each record is checked alone, so that a damaged one cannot hold up the rest.
const listSchema = z.custom<unknown[]>(Array.isArray).default([]);

export const contentsSchema = z.object({
  preferences: preferencesSchema.pick({ anxietyTypes: true }).optional(),
  worries: listSchema,
  exerciseSessions: listSchema,
  program: listSchema,
  chatMessages: listSchema,
  milestones: listSchema,
});
