import type { StoreId } from '@predictions/core';

import type { Services } from '../services';
import { assignPurchase, ownerOf, updatePurchase } from './entitlement-rows';
import type { StoreNotification } from './receipt-verifier';

/**
 * A notification only tells us which purchase to ask the store about. That makes a repeated or
 * late one harmless.
 */
export async function applyNotification(
  { database, receiptVerifiers, clock }: Services,
  store: StoreId,
  notification: StoreNotification,
): Promise<void> {
  const verifier = receiptVerifiers[store];
  const purchaseId = await verifier.readNotification(notification);
  if (purchaseId === null) return;

  const askedAt = clock.now();
  const purchase = await verifier.lookUp(purchaseId);
  if (!purchase) return;

  if (await ownerOf(database, store, purchase.id)) {
    await updatePurchase(database, purchase, askedAt);
  } else {
    // Someone who resubscribes in the Play Store gets a new purchase without opening the app.
    const earlierOwner = purchase.replaces && (await ownerOf(database, store, purchase.replaces));
    if (!earlierOwner) return;

    await assignPurchase(database, earlierOwner, purchase, askedAt);
  }

  await verifier.acknowledge?.(purchase);
}
