import { randomUUID } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@predictions/core';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { MAX_BODY_BYTES } from '../limits';
import { recordRequests } from '../monitoring/record-requests';
import type { Services } from '../services';
import { answerBadAddress, answerErrors } from './answer-errors';
import type { App } from './app';
import { closeConnectionsOnShutdown } from './close-connections';
import { limitRate } from './limit-rate';
import { serveOpenApi } from './openapi';
import { validatorCompiler } from './validation';

const MAX_UPLOAD_TIME = 2 * MINUTE;

/** Fastify with what every route shares: validation, refusals, limits and logging. */
export async function createApp(services: Services): Promise<App> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    // Fastify's own request lines hold the URL and the caller's address.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_TIME,
    trustProxy: services.trustedProxies,
    frameworkErrors: answerBadAddress,
    // During shutdown, a request on an open connection is served and the connection then closed.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app, services.monitor);
  recordRequests(app, services.monitor);
  closeConnectionsOnShutdown(app);

  await app.register(rateLimit, { global: false });
  const perMinute = services.limits.requestsPerMinutePerAddress;
  app.addHook('onRequest', limitRate(app, { perMinute }));

  await serveOpenApi(app);
  return app;
}
