import { z } from 'zod';

import { SEALED_RECORD_SCHEMAS } from '../sealed-records';
import { recordIdSchema, type RecordKind } from '../sync/rows';
import { timeSchema } from '../time';
import {
  outcomeSchema,
  predictionSchema,
  reflectionSchema,
  worryWordsSchema,
} from '../worry/worry';

const worrySchema = predictionSchema
  .extend({
    id: recordIdSchema,
    words: worryWordsSchema.nullable(),
    outcome: outcomeSchema.nullable(),
    resolvedAt: timeSchema.nullable(),
    reflection: reflectionSchema.nullable(),
  })
  .refine((worry) => (worry.outcome === null) === (worry.resolvedAt === null), {
    path: ['outcome'],
  });

export const journalRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('worry'), value: worrySchema }),
  z.object({ kind: z.literal('exerciseSession'), value: SEALED_RECORD_SCHEMAS.exerciseSession }),
  z.object({ kind: z.literal('programDay'), value: SEALED_RECORD_SCHEMAS.programDay }),
  z.object({ kind: z.literal('chatMessage'), value: SEALED_RECORD_SCHEMAS.chatMessage }),
  z.object({ kind: z.literal('milestone'), value: SEALED_RECORD_SCHEMAS.milestone }),
]);
/** A whole record of any kind. */
export type JournalRecord = z.infer<typeof journalRecordSchema>;

export const RECORD_KIND_LABELS: Record<RecordKind, string> = {
  worry: 'Worry',
  exerciseSession: 'Exercise',
  programDay: 'Program step',
  chatMessage: 'Chat message',
  milestone: 'Milestone',
};

export function madeAt(value: JournalRecord['value']): number {
  if ('createdAt' in value) return value.createdAt;
  if ('startedAt' in value) return value.startedAt;

  return 'reachedAt' in value ? value.reachedAt : value.at;
}
