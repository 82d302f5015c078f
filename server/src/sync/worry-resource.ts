import { statusOf, toIsoTime, type WorryRow, worryRowSchema } from '@predictions/core';
import { z } from 'zod';

const fields = z.object(worryRowSchema.shape).omit({ kind: true, deleted: true });

/** A worry as the /worries routes show it. */
export const worryResourceSchema = fields.extend({
  userId: z.string(),
  status: z.enum(['pending', 'due', 'resolved']),
});
type WorryResource = z.infer<typeof worryResourceSchema>;

/** The session says whose worry it is, and the address gives its id. */
export const worryBodySchema = worryResourceSchema
  .omit({ userId: true, id: true })
  .partial({
    createdAt: true,
    updatedAt: true,
    status: true,
    outcome: true,
    resolvedAt: true,
    noteEnc: true,
  })
  .refine((body) => body.outcome || (body.status !== 'resolved' && !body.resolvedAt), {
    path: ['outcome'],
    message: 'Must be set for a resolved worry.',
  });

export function rowFromBody(
  id: string,
  body: z.infer<typeof worryBodySchema>,
  now: number,
): WorryRow {
  const { category, probability, deadline, textEnc, outcome = null, noteEnc = null } = body;
  const resolvedAt = body.resolvedAt ?? (outcome === null ? null : toIsoTime(now));

  return {
    kind: 'worry',
    id,
    // Were the default now, a repeat of the request that created a worry would undo its resolution.
    updatedAt: body.updatedAt ?? resolvedAt ?? toIsoTime(0),
    deleted: false,
    category,
    probability,
    createdAt: body.createdAt ?? toIsoTime(now),
    deadline,
    outcome,
    resolvedAt,
    textEnc,
    noteEnc,
  };
}

export function toResource(row: WorryRow, userId: string, now: number): WorryResource {
  const { kind, deleted, ...worry } = row;
  const facts = {
    ...worry,
    createdAt: Date.parse(row.createdAt),
    deadline: Date.parse(row.deadline),
    resolvedAt: row.resolvedAt === null ? null : Date.parse(row.resolvedAt),
  };

  return { ...worry, userId, status: statusOf(facts, now) };
}
