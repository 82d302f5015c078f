import { z } from 'zod';

import { DAY, timeSchema, toIsoTime } from '../time';
import { type Entitlement, entitlementSchema, isRunning, NO_ENTITLEMENT } from './entitlement';
import { productIdSchema } from './plans';
import { purchaseRequestSchema } from './receipt';

/** How long a subscription is taken on trust while it cannot be checked. */
export const ENTITLEMENT_LEEWAY = 3 * DAY;

export const knownEntitlementSchema = z.object({
  entitlement: entitlementSchema,
  /** By the phone's clock. */
  heardAt: timeSchema,
});
/** The server's last answer. */
export type KnownEntitlement = z.infer<typeof knownEntitlementSchema>;

export const unverifiedPurchaseSchema = purchaseRequestSchema.extend({
  productId: productIdSchema,
  confirmedAt: timeSchema,
});
/** A purchase that the store confirmed and the server has yet to record. */
export type UnverifiedPurchase = z.infer<typeof unverifiedPurchaseSchema>;

/** What a phone goes by between answers from the server. */
export function entitlementOnPhone(
  known: KnownEntitlement | null,
  unverified: UnverifiedPurchase | null,
  now: number,
): Entitlement {
  const remembered = known ? withLeeway(known) : NO_ENTITLEMENT;
  if (unverified === null || isRunning(remembered, now)) return remembered;

  const { store, productId, confirmedAt } = unverified;
  const expiresAt = toIsoTime(confirmedAt + ENTITLEMENT_LEEWAY);
  return { status: 'active', renewal: 'automatic', store, productId, expiresAt };
}

function withLeeway({ entitlement, heardAt }: KnownEntitlement): Entitlement {
  if (entitlement.status === 'none' || entitlement.status === 'expired') return entitlement;

  // A phone whose clock runs ahead hears "active" after the expiry, and must still believe it.
  const lastSure = Math.max(Date.parse(entitlement.expiresAt), heardAt);
  return { ...entitlement, expiresAt: toIsoTime(lastSure + ENTITLEMENT_LEEWAY) };
}
