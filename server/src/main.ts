import { SECOND } from '@predictions/core';
import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { migrate } from './database/migrate';
import { environmentSchema } from './environment/environment';
import { readEnvironmentOrExit } from './environment/read-environment';
import { createRealServices } from './real-services';
import { startReportsJob } from './reports/job';

// Long enough for the slowest request, a companion reply, to finish.
const SHUTDOWN_GRACE = 25 * SECOND;

const environment = readEnvironmentOrExit(environmentSchema);
const services = await createRealServices(environment);
const { database, pool, log, monitor } = services;

await migrate(database);
const app = await buildServer(services);
const reportsJob = await startReportsJob(services);

closeWithGrace({ delay: SHUTDOWN_GRACE, logger: false }, async ({ err, signal }) => {
  if (err) {
    log.fatal({ err }, 'Crashed');
    monitor.reportError(err);
  }

  log.info({ signal }, 'Stopping');
  await Promise.all([app.close(), reportsJob.stop()]);
  await pool.end();
  await monitor.close();
});

await app.listen({ host: environment.HOST, port: environment.PORT });
