import type { SignInRequest } from '@predictions/core';
import { createDevServices } from '@predictions/dev-server/dev-services';
import { inject, onTestFinished } from 'vitest';

import { buildServer } from '../../src/build-server';
import { createLog } from '../../src/monitoring/log';
import type { Services } from '../../src/services';
import { signInTo } from './test-user';

type Overrides = Partial<Services> & { databaseUrl?: string };

/** The real server and database, with the dev server's stand-ins unless overridden. */
export async function startTestServer({
  databaseUrl = inject('databaseUrl'),
  ...overrides
}: Overrides = {}) {
  const logLines: string[] = [];
  const log = createLog({ write: (line) => logLines.push(line) });
  const services = Object.assign(createDevServices(databaseUrl, log), overrides);
  const app = await buildServer(services);

  return {
    app,
    services,
    database: services.database,
    /** What production would have logged. */
    logLines,
    /** Starts listening on loopback, and returns the address. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    /** A fresh user, or a second phone when given an earlier `identityToken`. */
    signIn: (request?: Partial<SignInRequest>) => signInTo(app, request),
    refresh: ({ accountId, refreshToken }: { accountId: string; refreshToken: string }) =>
      app.inject({
        method: 'POST',
        url: '/auth/refresh',
        body: { lastAccountId: accountId, refreshToken },
      }),
    async stop() {
      await app.close();
      await services.pool.end();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A server that stops when the running test ends. */
export async function serverForThisTest(overrides?: Overrides) {
  const server = await startTestServer(overrides);
  onTestFinished(server.stop);

  return server;
}
