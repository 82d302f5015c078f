import { entitlementOnPhone, isRunning } from '@predictions/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../data/account';
import { createScheduler } from '../../data/sync/scheduler';
import type { Setback, StorePurchase } from '../../device/store';
import type { PlanOffer } from '../../device/store-offers';
import type { Services } from '../../shell/services';
import { KNOWN_ENTITLEMENT, UNVERIFIED_PURCHASE } from './remembered';
import { createServerCheck } from './server-check';

/** "refused": the store on this phone said yes, and the server found no running subscription. */
export type PurchaseResult = Setback | 'subscribed' | 'nothingToRestore' | 'refused' | 'failed';

/** Keeps one account's entitlement in step with the store and the server. Nothing here rejects. */
export interface Billing {
  state: StoreApi<{ hasCheckFailed: boolean }>;
  check(): Promise<void>;
  buy(offer: PlanOffer): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Checks now and whenever something may have changed. Returns how to stop. */
  start(): () => void;
}

export function createBilling(services: Services, account: Account): Billing {
  const { store, clock, network, monitoring } = services;
  const { local, session } = account;
  const state = createStore(() => ({ hasCheckFailed: false }));
  const serverCheck = createServerCheck(services, account);
  const scheduler = createScheduler(services, check);

  async function check(): Promise<void> {
    try {
      await serverCheck.run();
      state.setState({ hasCheckFailed: false });
    } catch (error) {
      state.setState({ hasCheckFailed: true });
      throw error;
    }
  }

  async function buy(offer: PlanOffer): Promise<PurchaseResult> {
    const answer = await store.buy(offer);
    if (answer === 'alreadyOwned') return restore();

    return typeof answer === 'string' ? answer : subscribeWith(answer);
  }

  async function restore(): Promise<PurchaseResult> {
    const answer = await store.restore();
    if (typeof answer === 'string') return answer;

    const [latest] = answer.sort((a, b) => b.purchasedAt - a.purchasedAt);
    return latest ? subscribeWith(latest) : 'nothingToRestore';
  }

  async function subscribeWith(purchase: StorePurchase): Promise<PurchaseResult> {
    serverCheck.trust(purchase, clock.now());
    await scheduler.run();

    const now = clock.now();
    const entitlement = entitlementOnPhone(
      local.get(KNOWN_ENTITLEMENT),
      local.get(UNVERIFIED_PURCHASE),
      now,
    );
    return isRunning(entitlement, now) ? 'subscribed' : 'refused';
  }

  function explainFailure(error: unknown): PurchaseResult {
    if (!network.isOnline()) return 'offline';

    monitoring.report(error);
    return 'failed';
  }

  function start(): () => void {
    // Even with the server out of reach, a check finds what the store has confirmed.
    const checkNow = (): void => void scheduler.run();
    const stops = [
      scheduler.stop,
      store.onPurchase(checkNow),
      clock.onChange(scheduler.nudge),
      session.state.subscribe(scheduler.nudge),
    ];

    scheduler.start();
    checkNow();

    return () => stops.forEach((stop) => stop());
  }

  return {
    state,
    check: scheduler.run,
    buy: (offer) => buy(offer).catch(explainFailure),
    restore: () => restore().catch(explainFailure),
    start,
  };
}
