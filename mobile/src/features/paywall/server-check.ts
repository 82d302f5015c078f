import { entitlementSchema, type PurchaseRequest } from '@predictions/core';

import type { Account } from '../../data/account';
import { RefusedError } from '../../data/api/errors';
import type { HttpRequest } from '../../data/api/http';
import type { StorePurchase } from '../../device/store';
import type { Services } from '../../shell/services';
import { KNOWN_ENTITLEMENT, UNVERIFIED_PURCHASE } from './remembered';

interface ServerCheck {
  /** Unlocks the app on the store's word, until `run` has the server's. */
  trust(purchase: StorePurchase, confirmedAt: number): void;
  /** Hands the server every purchase that it may not have, and remembers the entitlement. */
  run(): Promise<void>;
}

export function createServerCheck(
  { store, clock, monitoring }: Services,
  { api, local }: Account,
): ServerCheck {
  function trust({ productId, receipt }: StorePurchase, confirmedAt: number): void {
    const earlier = local.get(UNVERIFIED_PURCHASE);
    if (earlier && earlier.confirmedAt > confirmedAt) return;

    local.set(UNVERIFIED_PURCHASE, { store: store.id, productId, receipt, confirmedAt });
  }

  async function run(): Promise<void> {
    const unfinished = await unfinishedPurchases();
    const purchases = unfinished.filter(({ isRenewal }) => !isRenewal);
    const renewals = unfinished.filter(({ isRenewal }) => isRenewal);

    for (const purchase of purchases) await settle(purchase);

    // A restored purchase was finished long ago, so the store did not list it above.
    const unverified = local.get(UNVERIFIED_PURCHASE);
    if (unverified) await record(unverified.receipt);

    await askForEntitlement({ method: 'GET', path: '/entitlement' });

    // The server hears of renewals from the store. Sending one would move the subscription to
    // whoever happens to be signed in on this phone.
    for (const renewal of renewals) await renewal.finish().catch(monitoring.report);
  }

  /** A phone whose store is out of order must still hear of a subscription bought elsewhere. */
  async function unfinishedPurchases(): Promise<StorePurchase[]> {
    try {
      return await store.unfinishedPurchases();
    } catch (error) {
      monitoring.report(error);
      return [];
    }
  }

  async function settle(purchase: StorePurchase): Promise<void> {
    trust(purchase, purchase.purchasedAt);

    const { isRecorded } = await record(purchase.receipt);
    if (isRecorded) await purchase.finish().catch(monitoring.report);
  }

  async function record(receipt: string): Promise<{ isRecorded: boolean }> {
    const body: PurchaseRequest = { store: store.id, receipt };
    let isRecorded = true;

    try {
      await askForEntitlement({ method: 'POST', path: '/purchases', body });
    } catch (error) {
      if (!isInvalidReceipt(error)) throw error;

      monitoring.report(error);
      isRecorded = false;
    }

    if (local.get(UNVERIFIED_PURCHASE)?.receipt === receipt) local.remove(UNVERIFIED_PURCHASE);
    return { isRecorded };
  }

  async function askForEntitlement(request: HttpRequest): Promise<void> {
    const entitlement = await api.request({ ...request, response: entitlementSchema });

    local.set(KNOWN_ENTITLEMENT, { entitlement, heardAt: clock.now() });
  }

  return { trust, run };
}

function isInvalidReceipt(error: unknown): boolean {
  return error instanceof RefusedError && error.code === 'invalid_receipt';
}
