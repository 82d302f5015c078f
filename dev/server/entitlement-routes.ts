import { randomUUID } from 'node:crypto';

import { type Entitlement, entitlementSchema } from '@predictions/core';
import { assignPurchase } from '@predictions/server/src/billing/entitlement-rows';
import type { App } from '@predictions/server/src/http/app';
import type { Services } from '@predictions/server/src/services';
import { z } from 'zod';

/** Lets the app's dev menu give an account any entitlement. */
export function entitlementRoutes(app: App, services: Services): void {
  app.put('/dev/entitlements/:accountId', {
    schema: { params: z.object({ accountId: z.uuid() }), body: entitlementSchema },
    async handler(request) {
      await setEntitlement(services, request.params.accountId, request.body);
      return request.body;
    },
  });
}

export async function setEntitlement(
  { database, clock }: Services,
  userId: string,
  entitlement: Entitlement,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('entitlements').where('userId', '=', userId).execute();
    if (entitlement.status === 'none') return;

    const purchase = { id: randomUUID(), subscription: entitlement };
    await assignPurchase(transaction, userId, purchase, clock.now());
  });
}
