import type { androidpublisher_v3 as Play } from '@googleapis/androidpublisher';
import { isProductId, type Subscription } from '@predictions/core';

import type { VerifiedPurchase } from '../receipt-verifier';

type Standing = Pick<Subscription, 'status' | 'renewal'>;

/** Null for a product that is not one of the app's plans, and for one that nobody has paid for yet. */
export function purchaseFromGoogle(
  token: string,
  answer: Play.Schema$SubscriptionPurchaseV2,
): VerifiedPurchase | null {
  // A plan that the buyer will switch to later is listed too, but has no expiry.
  const item = answer.lineItems?.find(({ expiryTime }) => expiryTime);
  if (!item?.expiryTime || !isProductId(item.productId)) return null;

  const standing = standingOf(answer.subscriptionState, item);
  if (standing === null) return null;

  const expiresAt = new Date(item.expiryTime).toISOString();
  const earlierToken =
    answer.linkedPurchaseToken ?? answer.outOfAppPurchaseContext?.expiredPurchaseToken;
  const isUnacknowledged = answer.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';

  return {
    id: token,
    subscription: { ...standing, store: 'google', productId: item.productId, expiresAt },
    replaces: earlierToken ?? undefined,
    needsAcknowledging: isUnacknowledged && standing.status !== 'expired',
  };
}

function standingOf(
  state: string | null | undefined,
  { offerPhase }: Play.Schema$SubscriptionPurchaseLineItem,
): Standing | null {
  const running = offerPhase?.freeTrial ? 'trial' : 'active';

  switch (state) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return { status: running, renewal: 'automatic' };
    case 'SUBSCRIPTION_STATE_CANCELED':
      return { status: running, renewal: 'cancelled' };
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return { status: 'active', renewal: 'payment_failed' };
    case 'SUBSCRIPTION_STATE_ON_HOLD':
      return { status: 'expired', renewal: 'payment_failed' };
    case 'SUBSCRIPTION_STATE_PAUSED':
      return { status: 'expired', renewal: 'paused' };
    case 'SUBSCRIPTION_STATE_EXPIRED':
      return { status: 'expired', renewal: 'cancelled' };
    default:
      return null;
  }
}
