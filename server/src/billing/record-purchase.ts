import type { PurchaseRequest } from '@predictions/core';

import { withUserLocked } from '../accounts/lock-user';
import { RefusalError } from '../http/refusal';
import type { Services } from '../services';
import { assignPurchase } from './entitlement-rows';

/** For buying and restoring alike: a purchase belongs to the account that showed its receipt last. */
export async function recordPurchase(
  { database, receiptVerifiers, clock }: Services,
  userId: string,
  { store, receipt }: PurchaseRequest,
): Promise<void> {
  const verifier = receiptVerifiers[store];
  const askedAt = clock.now();

  const purchase = await verifier.verify(receipt);
  if (!purchase) {
    throw new RefusalError(422, 'invalid_receipt', 'receipt: Is not a subscription to this app.');
  }

  await withUserLocked(database, userId, (transaction) =>
    assignPurchase(transaction, userId, purchase, askedAt),
  );
  await verifier.acknowledge?.(purchase);
}
