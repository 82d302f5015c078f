import type { App } from '@predictions/server/src/http/app';
import { z } from 'zod';

import type { MovableClock } from './stand-ins/clock';

/** Lets the app's dev menu move the server's clock along with its own. */
export function clockRoutes(app: App, clock: MovableClock): void {
  app.get('/dev/clock', () => ({ offset: clock.offset }));

  app.put('/dev/clock', { schema: { body: z.object({ offset: z.int() }) } }, (request) => {
    clock.offset = request.body.offset;
    return { offset: clock.offset };
  });
}
