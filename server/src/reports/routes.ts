import {
  confirmEmailRequestSchema,
  emailCodeRequestSchema,
  pushTokenRequestSchema,
  weeklyEmailSchema,
} from '@predictions/core';
import { z } from 'zod';

import { sessionOf } from '../accounts/require-session';
import type { App } from '../http/app';
import type { Services } from '../services';
import { redeemCode, sendCode } from './email/codes';
import { findSubscription, subscribe, unsubscribe } from './email/subscription';
import { savePushToken } from './push/tokens';

export function reportRoutes(app: App, services: Services): void {
  const { database } = services;

  app.get('/weekly-email', {
    schema: { summary: 'Read where the weekly email goes', response: { 200: weeklyEmailSchema } },
    async handler(request) {
      const subscription = await findSubscription(database, sessionOf(request).userId);
      return { address: subscription?.address ?? null };
    },
  });

  app.post('/weekly-email/code', {
    schema: {
      summary: 'Send a code to an address',
      body: emailCodeRequestSchema,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await sendCode(services, sessionOf(request).userId, request.body.address);
      return reply.status(204).send();
    },
  });

  app.put('/weekly-email', {
    schema: {
      summary: 'Turn the weekly email on, for the address that this code was sent to',
      body: confirmEmailRequestSchema,
      response: { 200: weeklyEmailSchema },
    },
    async handler(request) {
      const { userId } = sessionOf(request);
      const address = await redeemCode(services, userId, request.body.code);

      await subscribe(services, userId, address);
      return { address };
    },
  });

  app.delete('/weekly-email', {
    schema: { summary: 'Turn the weekly email off', response: { 204: z.undefined() } },
    async handler(request, reply) {
      await unsubscribe(services, { userId: sessionOf(request).userId });
      return reply.status(204).send();
    },
  });

  app.put('/push-token', {
    schema: {
      summary: "Give this phone's push token, for as long as its session lasts",
      body: pushTokenRequestSchema,
      response: { 204: z.undefined() },
    },
    async handler(request, reply) {
      await savePushToken(database, sessionOf(request), request.body.token);
      return reply.status(204).send();
    },
  });
}
