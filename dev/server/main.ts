import { companionEnvironmentSchema } from '@predictions/server/src/companion/environment';
import { createHostedModel } from '@predictions/server/src/companion/hosted-model';
import { migrate } from '@predictions/server/src/database/migrate';
import { readEnvironmentOrExit } from '@predictions/server/src/environment/read-environment';
import { portVariable } from '@predictions/server/src/environment/variables';
import { startJob } from '@predictions/server/src/job/start-job';
import { createSmtpMailer } from '@predictions/server/src/reports/email/smtp-mailer';
import { mailEnvironmentSchema } from '@predictions/server/src/reports/environment';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { z } from 'zod';

import { buildDevServer } from './build-dev-server';
import { createDevServices } from './dev-services';
import { adviceFor, createDatabaseIfMissing, developmentDatabaseUrl } from './local-postgres';
import { consoleMailer, createRecordingMailer } from './stand-ins/mailer';

const environment = readEnvironmentOrExit(
  z.object({
    // This server signs anyone in, so it stays off the network unless it is told otherwise.
    HOST: z.string().default('127.0.0.1'),
    PORT: portVariable.default(3000),
  }),
);

const databaseUrl = developmentDatabaseUrl();
try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  console.error(adviceFor(error));
  process.exit(1);
}

// Unlike the production log, this one shows only trouble, and shows errors whole.
const log = pino({ level: 'warn', base: null, timestamp: false }, process.stderr);
const services = createDevServices(databaseUrl, log);
if (process.env.COMPANION_MODEL_URL) {
  services.companionModel = createHostedModel(readEnvironmentOrExit(companionEnvironmentSchema));
}
services.mailer = createRecordingMailer(
  process.env.SMTP_URL
    ? createSmtpMailer(readEnvironmentOrExit(mailEnvironmentSchema))
    : consoleMailer,
);

await migrate(services.database);
const app = await buildDevServer(services);
services.publicUrl = await app.listen({ host: environment.HOST, port: environment.PORT });
const job = await startJob(services);

closeWithGrace({ logger: false }, async ({ err }) => {
  if (err) console.error(err);

  await Promise.all([app.close(), job.stop()]);
  await services.pool.end();
});

console.log(`Dev server listening at ${services.publicUrl}`);
