import { recordIdSchema, type Row, toIsoTime } from '@predictions/core';
import { z } from 'zod';

import { sessionOf } from '../accounts/require-session';
import type { App } from '../http/app';
import { RefusalError } from '../http/refusal';
import type { Services } from '../services';
import { applyChanges } from './apply-changes';
import { listWorries } from './read-rows';
import { rowFromBody, toResource, worryBodySchema, worryResourceSchema } from './worry-resource';

const MAX_PAGE_SIZE = 100;

const params = z.object({ id: recordIdSchema });
const querystring = z.object({
  after: recordIdSchema.optional().describe("The previous page's `next`."),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});
const pageSchema = z.object({
  worries: z.array(worryResourceSchema),
  next: recordIdSchema.nullable().describe('Null on the last page.'),
});

/** One worry at a time, under the same rules as POST /sync. */
export function worryRoutes(app: App, services: Services): void {
  const { pool, clock } = services;

  app.put('/worries/:id', {
    schema: {
      summary: 'Save or resolve a worry, and get the version that won',
      params,
      body: worryBodySchema,
      response: { 200: worryResourceSchema },
    },
    async handler(request) {
      const { userId } = sessionOf(request);
      const row = rowFromBody(request.params.id, request.body, clock.now());

      const winner = await applyChange(services, userId, row);
      if (winner.deleted || winner.kind !== 'worry') {
        throw new RefusalError(409, 'worry_deleted', 'This worry was deleted.');
      }

      return toResource(winner, userId, clock.now());
    },
  });

  app.get('/worries', {
    schema: {
      summary: 'List worries, a page at a time',
      querystring,
      response: { 200: pageSchema },
    },
    async handler(request) {
      const { userId } = sessionOf(request);
      const { after = '', limit } = request.query;

      // The extra row shows whether another page follows.
      const rows = await listWorries(pool, userId, { after, limit: limit + 1 });
      const worries = rows.slice(0, limit).map((row) => toResource(row, userId, clock.now()));
      const lastOfFullPage = rows.length > limit ? worries.at(-1) : undefined;

      return { worries, next: lastOfFullPage?.id ?? null };
    },
  });

  app.delete('/worries/:id', {
    schema: { summary: 'Delete a worry for good', params, response: { 204: z.undefined() } },
    async handler(request, reply) {
      await applyChange(services, sessionOf(request).userId, {
        kind: 'worry',
        id: request.params.id,
        updatedAt: toIsoTime(clock.now()),
        deleted: true,
      });

      return reply.status(204).send();
    },
  });
}

async function applyChange(services: Services, userId: string, row: Row): Promise<Row> {
  const applied = await applyChanges(services, userId, { epoch: null, cursor: 0, changes: [row] });
  const [result] = applied.results;
  if (result?.status === 'merged') return result.row;

  // The route has checked the row, so only a limit is left to refuse it.
  throw new RefusalError(409, 'account_full', result?.reason ?? 'The account is full.');
}
