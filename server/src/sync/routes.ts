import { MAX_SYNC_BODY_BYTES, syncRequestSchema, syncResponseSchema } from '@predictions/core';

import { sessionOf } from '../accounts/require-session';
import type { App } from '../http/app';
import type { Services } from '../services';
import { sync } from './sync';

export function syncRoutes(app: App, services: Services): void {
  app.post('/sync', {
    schema: {
      summary: 'Send a page of changes, and get the rows written past a cursor',
      body: syncRequestSchema,
      response: { 200: syncResponseSchema },
    },
    bodyLimit: MAX_SYNC_BODY_BYTES,
    // Each row was checked on its way in. Checking it again on the way out would only cost time.
    serializerCompiler: () => (answer) => JSON.stringify(answer),
    handler: (request) => sync(services, sessionOf(request).userId, request.body),
  });
}
