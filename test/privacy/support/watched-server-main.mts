// The real server with its production log and Sentry, on a database of its own. It answers each
// message from its parent with the tables that hold any of the texts in that message.
import { buildDevServer } from '@predictions/dev-server/build-dev-server';
import { createDevServices } from '@predictions/dev-server/dev-services';
import { createLog } from '@predictions/server/src/monitoring/log';
import { createSentryMonitor } from '@predictions/server/src/monitoring/sentry-monitor';
import { tablesHolding } from '@predictions/server/test/support/tables-holding';
import { flush } from '@sentry/node';

import { createThrowawayDatabase } from '../../support/throwaway-database';

const logLines = [];
const database = await createThrowawayDatabase();
const services = {
  ...createDevServices(database.url, createLog({ write: (line) => logLines.push(line) })),
  monitor: createSentryMonitor({ dsn: process.argv[2], tracesSampleRate: 1 }),
};

const app = await buildDevServer(services);
app.post('/crash', ({ body }) => {
  throw new Error(`Cannot handle ${body}`);
});

process.on('message', async (texts) => {
  const tables = await Promise.all(texts.map((text) => tablesHolding(services.database, text)));
  await flush();

  process.send({ tables: tables.flat(), log: logLines.splice(0).join('') });
});

process.on('disconnect', async () => {
  await app.close();
  await services.pool.end();
  await database.drop();
});

process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
