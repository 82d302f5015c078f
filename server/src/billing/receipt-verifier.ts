import type { Subscription } from '@predictions/core';

import { RefusalError } from '../http/refusal';

/** What a store says of one purchase, at the moment that it is asked. */
export interface VerifiedPurchase {
  /** It stays the same through renewals. */
  id: string;
  subscription: Subscription;
  /** The id of the purchase that this one follows. Google issues a new one on resubscribing. */
  replaces?: string;
  needsAcknowledging?: boolean;
}

export interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/** Each method throws `storeUnavailable` when it gets no answer from the store. */
export interface ReceiptVerifier {
  /** Null unless the receipt is for a subscription to this app that someone bought. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
  /** Null when the store does not know the purchase, or has forgotten it. */
  lookUp(purchaseId: string): Promise<VerifiedPurchase | null>;
  /** Tells the store that the buyer got what they paid for. Only Google asks for this. */
  acknowledge?(purchase: VerifiedPurchase): Promise<void>;
  /** The id of the purchase that changed, if one did. Refuses what the store did not send. */
  readNotification(notification: StoreNotification): Promise<string | null>;
}

export function storeUnavailable(cause: unknown): RefusalError {
  const message = 'The store cannot be reached. Try again soon.';

  return new RefusalError(503, 'unavailable', message, { cause });
}

export function notFromTheStore(): RefusalError {
  return new RefusalError(401, 'unauthorized', 'This notification is not from the store.');
}
