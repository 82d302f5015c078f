import type { App } from '@predictions/server/src/http/app';
import { z } from 'zod';

import type { RecordingMailer } from './stand-ins/mailer';

/** Lets a test in another process read an inbox. */
export function mailRoutes(app: App, mailer: RecordingMailer): void {
  app.get('/dev/mail', { schema: { querystring: z.object({ to: z.string() }) } }, (request) =>
    mailer.sent.filter(({ to }) => to === request.query.to),
  );
}
