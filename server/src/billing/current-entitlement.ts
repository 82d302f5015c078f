import {
  type Entitlement,
  ENTITLEMENT_LEEWAY,
  isRunning,
  MINUTE,
  NO_ENTITLEMENT,
  type Subscription,
  toIsoTime,
} from '@predictions/core';

import type { Services } from '../services';
import { rowsOf, updatePurchase } from './entitlement-rows';
import type { EntitlementRow } from './tables';

// Both stores ration their APIs, and a phone asks each time it comes to the foreground.
const EXPIRY_BELIEVED_FOR = 10 * MINUTE;

/** The account's best subscription. Nobody is locked out before the store has been asked. */
export async function currentEntitlement(services: Services, userId: string): Promise<Entitlement> {
  const now = services.clock.now();
  const rows = await rowsOf(services.database, userId);

  const stored = bestOf(rows.map(subscriptionOf), now);
  if (isRunning(stored, now)) return stored;

  return bestOf(await Promise.all(rows.map((row) => checkWithStore(services, row, now))), now);
}

function bestOf(subscriptions: Subscription[], now: number): Entitlement {
  const latestFirst = subscriptions.sort(
    (a, b) => Date.parse(b.expiresAt) - Date.parse(a.expiresAt),
  );
  const running = latestFirst.find((subscription) => isRunning(subscription, now));
  if (running) return running;

  const [latest] = latestFirst;
  return latest ? { ...latest, status: 'expired' } : NO_ENTITLEMENT;
}

async function checkWithStore(
  { database, receiptVerifiers, log }: Services,
  row: EntitlementRow,
  now: number,
): Promise<Subscription> {
  const stored = subscriptionOf(row);
  const wasJustChecked = now - row.checkedAt.getTime() < EXPIRY_BELIEVED_FOR;
  if (row.status === 'expired' && wasJustChecked) return stored;

  try {
    const purchase = await receiptVerifiers[row.store].lookUp(row.purchaseId);
    const subscription = purchase?.subscription ?? ended(stored);

    await updatePurchase(database, { id: row.purchaseId, subscription }, now);
    return subscription;
  } catch (err) {
    log.warn({ err }, 'A subscription that looks expired could not be checked');
    if (row.status === 'expired') return stored;

    return { ...stored, expiresAt: toIsoTime(row.expiresAt.getTime() + ENTITLEMENT_LEEWAY) };
  }
}

function subscriptionOf({
  status,
  renewal,
  store,
  productId,
  expiresAt,
}: EntitlementRow): Subscription {
  return { status, renewal, store, productId, expiresAt: expiresAt.toISOString() };
}

function ended(subscription: Subscription): Subscription {
  return { ...subscription, status: 'expired', renewal: 'cancelled' };
}
