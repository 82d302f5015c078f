import { sql } from 'kysely';
import { z } from 'zod';

import type { Services } from '../services';
import type { App } from './app';
import { RefusalError } from './refusal';

const response = { 200: z.object({ ok: z.boolean() }) };

export function healthRoutes(app: App, { database }: Services): void {
  app.get('/health', {
    schema: { summary: 'Whether the process is running', response },
    handler: () => ({ ok: true }),
  });

  app.get('/ready', {
    schema: { summary: 'Whether the process can reach its database', response },
    async handler() {
      try {
        await sql`select 1`.execute(database);
        return { ok: true };
      } catch (cause) {
        throw new RefusalError(503, 'unavailable', 'The database cannot be reached.', { cause });
      }
    },
  });
}
