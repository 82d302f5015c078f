import {
  DAY,
  isRunning,
  type ProductId,
  productIdSchema,
  type StoreId,
  type Subscription,
  toIsoTime,
} from '@predictions/core';
import {
  type ReceiptVerifier,
  storeUnavailable,
} from '@predictions/server/src/billing/receipt-verifier';
import type { Clock } from '@predictions/server/src/clock';
import { z } from 'zod';

const TRIAL_LENGTH = 7 * DAY;
const PERIODS: Record<ProductId, number> = {
  'predictions.annual': 365 * DAY,
  'predictions.weekly': 7 * DAY,
};

/** The words of a receipt from the app's stand-in store: "predictions.annual trial anything". */
const receiptSchema = z.tuple([productIdSchema, z.enum(['trial', 'active']), z.string()]);
const notificationSchema = z.object({ receipt: z.string() });

interface StandInReceiptVerifier extends ReceiptVerifier {
  /** The store's books, by receipt. Change an entry to cancel or refund it. */
  subscriptions: Map<string, Subscription>;
  isReachable: boolean;
}

export type StandInReceiptVerifiers = Record<StoreId, StandInReceiptVerifier>;

export function createStandInReceiptVerifiers(clock: Clock): StandInReceiptVerifiers {
  return { apple: createVerifier('apple', clock), google: createVerifier('google', clock) };
}

/** Starts a subscription when it first sees the receipt, and renews it when it runs out. */
function createVerifier(store: StoreId, clock: Clock): StandInReceiptVerifier {
  const subscriptions = new Map<string, Subscription>();

  function startPeriod(id: string, productId: ProductId, status: 'trial' | 'active'): Subscription {
    const expiresAt = toIsoTime(
      clock.now() + (status === 'trial' ? TRIAL_LENGTH : PERIODS[productId]),
    );
    const subscription: Subscription = {
      status,
      renewal: 'automatic',
      store,
      productId,
      expiresAt,
    };

    subscriptions.set(id, subscription);
    return subscription;
  }

  const verifier: StandInReceiptVerifier = {
    subscriptions,
    isReachable: true,
    verify(receipt) {
      const words = receiptSchema.safeParse(receipt.split(' '));
      if (!words.success) return Promise.resolve(null);

      const [productId, status] = words.data;
      if (!subscriptions.has(receipt)) startPeriod(receipt, productId, status);
      return verifier.lookUp(receipt);
    },
    lookUp(id) {
      if (!verifier.isReachable)
        return Promise.reject(storeUnavailable(new Error('Switched off.')));

      const known = subscriptions.get(id);
      if (!known) return Promise.resolve(null);

      const isDue = known.renewal === 'automatic' && !isRunning(known, clock.now());
      const subscription = isDue ? startPeriod(id, known.productId, 'active') : known;
      return Promise.resolve({ id, subscription });
    },
    readNotification: ({ body }) =>
      Promise.resolve(notificationSchema.safeParse(body).data?.receipt ?? null),
  };

  return verifier;
}
