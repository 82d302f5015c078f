import { isProductId, PRODUCT_IDS, type ProductId, type StoreId } from '@predictions/core';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { type PlanOffer, planOfferOf } from './store-offers';

export interface StorePurchase {
  productId: ProductId;
  receipt: string;
  purchasedAt: number;
  /** The App Store lists each renewal as a purchase of its own. Google Play does not. */
  isRenewal: boolean;
  /** Until this is called, the store keeps listing the purchase as unfinished. */
  finish(): Promise<void>;
}

/** A purchase is "pending" while it waits for a parent's approval or a slow payment. */
export type Setback = 'cancelled' | 'pending' | 'offline' | 'alreadyOwned';

/** The App Store or Google Play, as the person who is signed in to it. */
export interface Store {
  id: StoreId;
  offers(): Promise<PlanOffer[]>;
  /** Shows the store's payment sheet. */
  buy(offer: PlanOffer): Promise<StorePurchase | Setback>;
  /** The subscriptions that are still running. The store may ask the person to sign in. */
  restore(): Promise<StorePurchase[] | Setback>;
  unfinishedPurchases(): Promise<StorePurchase[]>;
  /** Calls back when a purchase is made, approved or renewed. Returns how to stop listening. */
  onPurchase(listener: () => void): () => void;
}

const SETBACKS = new Map<unknown, Setback>([
  [iap.ErrorCode.UserCancelled, 'cancelled'],
  [iap.ErrorCode.DeferredPayment, 'pending'],
  [iap.ErrorCode.Pending, 'pending'],
  [iap.ErrorCode.NetworkError, 'offline'],
  [iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
]);

// Each method connects first: Play drops its connection at will, and an open one is reused.
export const store: Store = {
  id: Platform.OS === 'ios' ? 'apple' : 'google',

  async offers() {
    await iap.initConnection();
    const products = await iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' });
    const offers = await Promise.all((products ?? []).map(offerOf));

    return offers.filter((offer) => offer !== null);
  },

  async buy(offer) {
    try {
      await iap.initConnection();
      const [purchase] = paidFor([await showPaymentSheet(offer)]);

      return purchase ?? 'pending';
    } catch (error) {
      return setbackOrThrow(error);
    }
  },

  async restore() {
    try {
      await iap.initConnection();
      await iap.restorePurchases();

      return paidFor(await iap.getAvailablePurchases());
    } catch (error) {
      return setbackOrThrow(error);
    }
  },

  async unfinishedPurchases() {
    await iap.initConnection();
    if (Platform.OS === 'ios') return paidFor(await iap.getPendingTransactionsIOS());

    return paidFor((await iap.getAvailablePurchases()).filter(isUnacknowledged));
  },

  onPurchase: (listener) => iap.purchaseUpdatedListener(() => listener()).remove,
};

async function offerOf(product: iap.ProductOrSubscription): Promise<PlanOffer | null> {
  if (product.type !== 'subs') return null;
  // Play lists only the offers that this person may have. Apple lists them all.
  if (product.platform === 'android') return planOfferOf(product, true);

  const group = product.subscriptionGroupIdIOS;
  return planOfferOf(product, group ? await iap.isEligibleForIntroOfferIOS(group) : false);
}

/** The outcome comes as an event, except that iOS sends no event twice for one transaction. */
async function showPaymentSheet({ productId: sku, offerToken }: PlanOffer): Promise<iap.Purchase> {
  const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
  const listeners: { remove(): void }[] = [];

  try {
    return await new Promise((resolve, reject) => {
      function accept(purchase: iap.Purchase | null | undefined): void {
        if (purchase) resolve(purchase);
      }

      listeners.push(iap.purchaseUpdatedListener(accept), iap.purchaseErrorListener(reject));
      iap
        .requestPurchase({ type: 'subs', request: { apple: { sku }, google } })
        .then((result) => accept(Array.isArray(result) ? result[0] : result), reject);
    });
  } finally {
    listeners.forEach((listener) => listener.remove());
  }
}

function paidFor(purchases: iap.Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase) => {
    const { productId, purchaseState, purchaseToken: receipt, transactionDate } = purchase;
    if (purchaseState !== 'purchased' || !receipt || !isProductId(productId)) return [];

    const finish = (): Promise<void> => iap.finishTransaction({ purchase });
    const isRenewal =
      'transactionReasonIOS' in purchase && purchase.transactionReasonIOS === 'RENEWAL';

    return { productId, receipt, purchasedAt: Math.round(transactionDate), isRenewal, finish };
  });
}

function isUnacknowledged(purchase: iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid;
}

/** An error that comes as an event is a plain object. */
function setbackOrThrow(error: unknown): Setback {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  const setback = hasCode ? SETBACKS.get(error.code) : undefined;
  if (setback === undefined) throw error;

  return setback;
}
