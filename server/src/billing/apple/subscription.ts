import {
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  Status,
} from '@apple/app-store-server-library';
import { isProductId, type Subscription, toIsoTime } from '@predictions/core';

/** Null for a product that is not one of the app's plans. */
export function subscriptionFromApple(
  status: Status | undefined,
  { productId, expiresDate, revocationDate, offerDiscountType }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): Subscription | null {
  if (!isProductId(productId) || expiresDate === undefined) return null;

  const plan = { store: 'apple', productId, expiresAt: toIsoTime(expiresDate) } as const;

  if (revocationDate !== undefined) {
    return {
      ...plan,
      status: 'expired',
      renewal: 'refunded',
      expiresAt: toIsoTime(revocationDate),
    };
  }

  switch (status) {
    case Status.ACTIVE:
      return {
        ...plan,
        status: offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : 'active',
        renewal: autoRenewStatus === AutoRenewStatus.ON ? 'automatic' : 'cancelled',
      };
    case Status.BILLING_GRACE_PERIOD:
      return {
        ...plan,
        status: 'active',
        renewal: 'payment_failed',
        expiresAt: toIsoTime(gracePeriodExpiresDate ?? expiresDate),
      };
    case Status.BILLING_RETRY:
      return { ...plan, status: 'expired', renewal: 'payment_failed' };
    default:
      return { ...plan, status: 'expired', renewal: 'cancelled' };
  }
}
