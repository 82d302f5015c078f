import { z } from 'zod';

import { isoTimeSchema } from '../time';
import { productIdSchema, storeIdSchema } from './plans';

export const subscriptionSchema = z.object({
  status: z.enum(['trial', 'active', 'expired']),
  /** A failed payment is a grace period while the status is active, and a hold once expired. */
  renewal: z.enum(['automatic', 'cancelled', 'payment_failed', 'paused', 'refunded']),
  store: storeIdSchema,
  productId: productIdSchema,
  expiresAt: isoTimeSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const entitlementSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('none') }),
  subscriptionSchema,
]);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { status: 'none' };

/** "journal" is Home, Insights and Tools. Resolving, deleting, exporting and sync are never locked. */
export type Feature = 'journal' | 'newWorry' | 'chat' | 'program';

export function entitlementAllows(
  entitlement: Entitlement,
  feature: Feature,
  now: number,
): boolean {
  if (entitlement.status === 'none') return false;

  return feature === 'journal' || isRunning(entitlement, now);
}

export function isRunning(entitlement: Entitlement, now: number): boolean {
  if (entitlement.status === 'none' || entitlement.status === 'expired') return false;

  return now < Date.parse(entitlement.expiresAt);
}
