import { type StoreId, subscriptionSchema } from '@predictions/core';
import {
  type ReceiptVerifier,
  storeUnavailable,
  type VerifiedPurchase,
} from '@predictions/server/src/billing/receipt-verifier';
import { z } from 'zod';

const receiptSchema = subscriptionSchema.extend({ id: z.string() });
const notificationSchema = z.object({ purchaseId: z.string() });

export interface StandInReceiptVerifier extends ReceiptVerifier {
  /** The store's books, by purchase id. Change one to renew or refund it. */
  purchases: Map<string, VerifiedPurchase>;
  isReachable: boolean;
}

export type StandInReceiptVerifiers = Record<StoreId, StandInReceiptVerifier>;

export function createStandInReceiptVerifiers(): StandInReceiptVerifiers {
  return { apple: createStandInReceiptVerifier(), google: createStandInReceiptVerifier() };
}

/** Believes the app's stand-in store, whose receipt is an id and a subscription as a query string. */
function createStandInReceiptVerifier(): StandInReceiptVerifier {
  const purchases = new Map<string, VerifiedPurchase>();

  const verifier: StandInReceiptVerifier = {
    purchases,
    isReachable: true,
    verify(receipt) {
      const parsed = receiptSchema.safeParse(Object.fromEntries(new URLSearchParams(receipt)));
      if (!parsed.success) return Promise.resolve(null);

      const { id, ...subscription } = parsed.data;
      if (!purchases.has(id)) purchases.set(id, { id, subscription });
      return verifier.lookUp(id);
    },
    lookUp: (id) =>
      verifier.isReachable
        ? Promise.resolve(purchases.get(id) ?? null)
        : Promise.reject(storeUnavailable(new Error('The stand-in store is switched off.'))),
    readNotification: ({ body }) =>
      Promise.resolve(notificationSchema.safeParse(body).data?.purchaseId ?? null),
  };

  return verifier;
}
