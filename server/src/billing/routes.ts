import { entitlementSchema, purchaseRequestSchema, storeIdSchema } from '@predictions/core';
import { z } from 'zod';

import { limitAccountRate, sessionOf } from '../accounts/require-session';
import type { App } from '../http/app';
import type { Services } from '../services';
import { applyNotification } from './apply-notification';
import { currentEntitlement } from './current-entitlement';
import { recordPurchase } from './record-purchase';

// Each receipt spends some of the quota that the store gives the whole app.
const RECEIPTS_PER_MINUTE = 20;

export function billingRoutes(app: App, services: Services): void {
  app.get('/entitlement', {
    schema: { summary: "The account's subscription", response: { 200: entitlementSchema } },
    handler: (request) => currentEntitlement(services, sessionOf(request).userId),
  });

  app.post('/purchases', {
    schema: {
      summary: "Verify a store's receipt, and give its subscription to this account",
      body: purchaseRequestSchema,
      response: { 200: entitlementSchema },
    },
    onRequest: limitAccountRate(app, RECEIPTS_PER_MINUTE),
    async handler(request) {
      const { userId } = sessionOf(request);

      await recordPurchase(services, userId, request.body);
      return currentEntitlement(services, userId);
    },
  });
}

export function storeNotificationRoutes(app: App, services: Services): void {
  app.post('/store-notifications/:store', {
    schema: {
      summary: 'Where the App Store and Google Play report renewals and refunds',
      params: z.object({ store: storeIdSchema }),
      response: { 204: z.undefined() },
    },
    async handler({ params, body, headers: { authorization } }, reply) {
      await applyNotification(services, params.store, { body, authorization });
      return reply.status(204).send();
    },
  });
}
