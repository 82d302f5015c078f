import {
  claimKeyRequestSchema,
  claimKeyResponseSchema,
  refreshRequestSchema,
  sessionTokensSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '@predictions/core';
import { z } from 'zod';

import type { App } from '../http/app';
import { limitRate } from '../http/limit-rate';
import type { Services } from '../services';
import { claimKey } from './claim-key';
import { deleteAccount, refuseIfDeleted } from './deletion';
import { sessionOf } from './require-session';
import { endSession, refreshSession } from './sessions';
import { signIn } from './sign-in';

export function signInRoutes(app: App, services: Services): void {
  app.post('/auth/sign-in', {
    schema: {
      summary: "Trade a platform's identity token for a session",
      body: signInRequestSchema,
      response: { 200: signInResponseSchema },
    },
    onRequest: limitRate(app, { perMinute: services.limits.signInsPerMinutePerAddress }),
    handler: (request) => signIn(services, request.body),
  });

  app.post('/auth/refresh', {
    schema: {
      summary: 'Trade a refresh token for a new pair of tokens',
      body: refreshRequestSchema,
      response: { 200: sessionTokensSchema },
    },
    async handler(request) {
      await refuseIfDeleted(services.database, request.body.lastAccountId);
      return refreshSession(services, request.body);
    },
  });
}

export function accountRoutes(app: App, services: Services): void {
  app.post('/auth/sign-out', {
    schema: { summary: 'Revoke this session', response: { 204: z.undefined() } },
    async handler(request, reply) {
      await endSession(services.database, sessionOf(request));
      return reply.status(204).send();
    },
  });

  app.put('/account/key', {
    schema: {
      summary: 'Claim the id of the key that the account seals with',
      body: claimKeyRequestSchema,
      response: { 200: claimKeyResponseSchema },
    },
    handler: async (request) => ({
      keyId: await claimKey(services.database, sessionOf(request).userId, request.body),
    }),
  });

  app.delete('/account', {
    schema: { summary: 'Delete the account for good', response: { 204: z.undefined() } },
    async handler(request, reply) {
      await deleteAccount(services, sessionOf(request).userId);
      return reply.status(204).send();
    },
  });
}
