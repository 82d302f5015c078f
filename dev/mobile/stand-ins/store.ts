import { PRODUCT_IDS, type ProductId } from '@predictions/core';
import type { Store, StorePurchase } from '@predictions/mobile/src/device/store';
import type { PlanOffer } from '@predictions/mobile/src/device/store-offers';
import type { Services } from '@predictions/mobile/src/shell/services';

const PRICES: Record<ProductId, string> = {
  'predictions.annual': '$39.99',
  'predictions.weekly': '$2.99',
};

export type PaymentAnswer = 'approve' | 'cancel' | 'defer' | 'fail';

export interface StandInStore extends Store {
  /** How the payment sheet ends from now on. */
  answerWith(answer: PaymentAnswer): void;
  /** Makes a purchase with no sheet, as when a deferred one is approved. */
  completePurchase(productId?: ProductId): StorePurchase;
  /** Lists the next period of a subscription, as the App Store does. */
  renew(purchase: StorePurchase): void;
}

/** Sells at once and for nothing. The dev server believes its receipts. */
export function createStandInStore({
  clock,
  network,
}: Pick<Services, 'clock' | 'network'>): StandInStore {
  const owned: StorePurchase[] = [];
  const unfinished = new Set<StorePurchase>();
  const listeners = new Set<() => void>();
  let paymentAnswer: PaymentAnswer = 'approve';

  function offerOf(productId: ProductId): PlanOffer {
    return {
      productId,
      price: PRICES[productId],
      trialLength: owned.length === 0 ? '1 week' : null,
    };
  }

  function completePurchase(productId: ProductId = 'predictions.annual'): StorePurchase {
    const status = owned.length === 0 ? 'trial' : 'active';
    const receipt = `${productId} ${status} ${Math.random()}`;

    return announce({ productId, receipt, isRenewal: false });
  }

  function announce(details: Omit<StorePurchase, 'purchasedAt' | 'finish'>): StorePurchase {
    const purchase: StorePurchase = {
      ...details,
      purchasedAt: clock.now(),
      finish() {
        unfinished.delete(purchase);
        return Promise.resolve();
      },
    };

    owned.push(purchase);
    unfinished.add(purchase);
    listeners.forEach((listener) => listener());
    return purchase;
  }

  return {
    id: 'apple',
    completePurchase,
    renew: ({ productId, receipt }) => void announce({ productId, receipt, isRenewal: true }),
    answerWith(answer) {
      paymentAnswer = answer;
    },
    offers: () =>
      network.isOnline()
        ? Promise.resolve(PRODUCT_IDS.map(offerOf))
        : Promise.reject(new Error('The store cannot be reached.')),
    buy({ productId }) {
      if (!network.isOnline()) return Promise.resolve('offline');

      switch (paymentAnswer) {
        case 'approve':
          return Promise.resolve(completePurchase(productId));
        case 'cancel':
          return Promise.resolve('cancelled');
        case 'defer':
          return Promise.resolve('pending');
        case 'fail':
          return Promise.reject(new Error('The store could not take the payment.'));
      }
    },
    restore: () => Promise.resolve(network.isOnline() ? [...owned] : 'offline'),
    unfinishedPurchases: () => Promise.resolve([...unfinished]),
    onPurchase(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
  };
}
