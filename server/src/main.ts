import { SECOND } from '@predictions/core';
import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { migrate } from './database/migrate';
import { environmentSchema } from './environment/environment';
import { readEnvironmentOrExit } from './environment/read-environment';
import { startJob } from './job/start-job';
import { createRealServices } from './real-services';

// Long enough for the slowest request, a companion reply, to finish.
const SHUTDOWN_GRACE = 25 * SECOND;

const environment = readEnvironmentOrExit(environmentSchema);
const services = await createRealServices(environment);
const { database, pool, log, monitor } = services;

await migrate(database);
const app = await buildServer(services);
const job = await startJob(services);

// pg-boss does not await the query that ends a job, so a database restart would stop the server.
process.on('unhandledRejection', (err) => {
  log.error({ err }, 'A failure went unhandled');
  monitor.reportError(err);
});

const shutdown: closeWithGrace.Options = {
  delay: SHUTDOWN_GRACE,
  logger: false,
  skip: ['unhandledRejection'],
};
closeWithGrace(shutdown, async ({ err, signal }) => {
  if (err) {
    log.fatal({ err }, 'Crashed');
    monitor.reportError(err);
  }

  log.info({ signal }, 'Stopping');
  await Promise.all([app.close(), job.stop()]);
  await pool.end();
  await monitor.close();
});

await app.listen({ host: environment.HOST, port: environment.PORT });
