import { DAY } from '@predictions/core';
import { buildDevServer } from '@predictions/dev-server/build-dev-server';
import { createDevServices } from '@predictions/dev-server/dev-services';
import { pino } from 'pino';
import { afterAll, expect, inject, test } from 'vitest';

import { runScript } from './support/production-process';
import { aWorryRow } from './support/rows';
import { scratchFolder } from './support/scratch';
import { signInTo } from './support/test-user';

const services = createDevServices(inject('databaseUrl'), pino({ enabled: false }));
const app = await buildDevServer(services);
afterAll(() => app.close().then(() => services.pool.end()));

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example.com', undefined],
])('a refusal sent to a page at %s may be read by %s', async (origin, allowed) => {
  const response = await app.inject({ url: '/worries', headers: { origin } });

  expect(response.headers['access-control-allow-origin']).toBe(allowed);
});

test('moving the clock makes a worry due without ending the session', async () => {
  const user = await signInTo(app);
  await user.sync({ changes: [aWorryRow({ deadline: new Date(Date.now() + DAY).toISOString() })] });

  await app.inject({ method: 'PUT', url: '/dev/clock', body: { offset: 2 * DAY } });

  expect((await user.request('GET', '/worries')).json().worries).toMatchObject([{ status: 'due' }]);
});

test('without PostgreSQL, one line says what to start or set', async () => {
  const DATABASE_URL = `postgresql://someone@localhost/predictions?host=${await scratchFolder()}`;

  const starting = runScript(['--import', 'tsx', '../dev/server/main.ts'], { DATABASE_URL });

  await expect(starting).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /^Could not connect to PostgreSQL: start it .* set DATABASE_URL.*$/m,
    ),
  });
});
