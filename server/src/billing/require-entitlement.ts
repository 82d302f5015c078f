import { entitlementAllows, type Feature } from '@predictions/core';

import { RefusalError } from '../http/refusal';
import type { Services } from '../services';
import { currentEntitlement } from './current-entitlement';

export async function requireEntitlement(
  services: Services,
  userId: string,
  feature: Feature,
): Promise<void> {
  const now = services.clock.now();
  const entitlement = await currentEntitlement(services, userId);

  if (!entitlementAllows(entitlement, feature, now)) {
    throw new RefusalError(402, 'subscription_required', 'This needs a subscription.');
  }
}
