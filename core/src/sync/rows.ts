import { z } from 'zod';

import { isoTimeSchema } from '../time';
import { categorySchema, outcomeSchema, probabilitySchema } from '../worry/worry';

export const SEALED_KINDS = ['exerciseSession', 'programDay', 'chatMessage', 'milestone'] as const;
export type SealedKind = (typeof SEALED_KINDS)[number];

export const recordKindSchema = z.enum(['worry', ...SEALED_KINDS]);
export type RecordKind = z.infer<typeof recordKindSchema>;

/** A random UUID, or a fixed name such as "milestone-5". Unique within an account and a kind. */
export const recordIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Must be 1 to 64 letters, digits or dashes.');

export const MAX_CIPHERTEXT_LENGTH = 65_536;
const ciphertextSchema = z
  .string()
  .max(MAX_CIPHERTEXT_LENGTH, { abort: true })
  .regex(/^[\w+/=.-]+$/, 'Must be base64 ciphertext.');

export const worryRowSchema = z
  .object({
    kind: z.literal('worry'),
    id: recordIdSchema,
    updatedAt: isoTimeSchema,
    deleted: z.literal(false),
    category: categorySchema,
    probability: probabilitySchema,
    createdAt: isoTimeSchema,
    deadline: isoTimeSchema,
    outcome: outcomeSchema.nullable(),
    resolvedAt: isoTimeSchema.nullable(),
    /** The sealed text and scenarios. */
    textEnc: ciphertextSchema,
    /** The sealed reflection. */
    noteEnc: ciphertextSchema.nullable(),
  })
  .refine((row) => (row.outcome === null) === (row.resolvedAt === null), {
    path: ['resolvedAt'],
    message: 'Must be set exactly when outcome is.',
  });
export type WorryRow = z.infer<typeof worryRowSchema>;

export const sealedRowSchema = z.object({
  kind: z.enum(SEALED_KINDS),
  id: recordIdSchema,
  updatedAt: isoTimeSchema,
  deleted: z.literal(false),
  bodyEnc: ciphertextSchema,
});
export type SealedRow = z.infer<typeof sealedRowSchema>;

export const tombstoneSchema = z.object({
  kind: recordKindSchema,
  id: recordIdSchema,
  updatedAt: isoTimeSchema,
  deleted: z.literal(true),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** A record as it travels between phone and server. */
export const rowSchema = z.discriminatedUnion('deleted', [
  z.discriminatedUnion('kind', [worryRowSchema, sealedRowSchema]),
  tombstoneSchema,
]);
export type Row = z.infer<typeof rowSchema>;
