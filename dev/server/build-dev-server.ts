import cors from '@fastify/cors';
import { addAreas } from '@predictions/server/src/build-server';
import type { App } from '@predictions/server/src/http/app';
import { createApp } from '@predictions/server/src/http/create-app';

import { clockRoutes } from './clock-routes';
import type { DevServices } from './dev-services';
import { entitlementRoutes } from './entitlement-routes';
import { mailRoutes } from './mail-routes';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The real server, with the dev menu's routes and with CORS for the browser preview. */
export async function buildDevServer(services: DevServices): Promise<App> {
  const app = await createApp(services);

  await app.register(cors, {
    origin: LOCAL_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  await addAreas(app, services);
  clockRoutes(app, services.clock);
  entitlementRoutes(app, services);
  mailRoutes(app, services.mailer);

  return app;
}
