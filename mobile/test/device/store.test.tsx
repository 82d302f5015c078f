import native from 'expo-iap/build/ExpoIapModule';
import { Platform } from 'react-native';

import { store } from '../../src/device/store';

// Only the library's native half is replaced. Its JavaScript runs, with its checks of our requests.
jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const module = new EventEmitter();

  return {
    __esModule: true,
    default: module,
    getNativeModule: () => module,
    NATIVE_ERROR_CODES: {},
  };
});

const OFFER = { productId: 'predictions.weekly', offerToken: 'trial' };
const PURCHASE = {
  id: '1',
  transactionId: '1',
  productId: 'predictions.weekly',
  purchaseState: 'purchased',
  purchaseToken: 'receipt',
  transactionDate: 1_800_000_000_000,
  quantity: 1,
  isAutoRenewing: true,
  ...Platform.select({
    ios: { store: 'apple' },
    android: { store: 'google', isAcknowledgedAndroid: false },
  }),
};

/** The id is fresh because on iOS the library drops an event for a transaction that it has seen. */
function sheetEndsWith(event, payload) {
  native.requestPurchase = jest.fn(async () => {
    setTimeout(() => native.emit(event, { ...payload, id: crypto.randomUUID() }));
    return [];
  });
}

beforeEach(() => {
  let isFinished = false;
  const finish = async () => (isFinished = true);

  Object.assign(native, {
    initConnection: async () => true,
    syncIOS: async () => true,
    getAvailableItems: async () => [{ ...PURCHASE, isAcknowledgedAndroid: isFinished }],
    getPendingTransactionsIOS: async () => (isFinished ? [] : [PURCHASE]),
    finishTransaction: finish,
    acknowledgePurchaseAndroid: finish,
  });
});

test("buying gives the store's receipt", async () => {
  sheetEndsWith('purchase-updated', PURCHASE);

  expect(await store.buy(OFFER)).toMatchObject({ receipt: 'receipt' });
});

test('the store is asked for the offer that was shown', async () => {
  sheetEndsWith('purchase-updated', PURCHASE);
  const sku = 'predictions.weekly';

  await store.buy(OFFER);

  expect(native.requestPurchase.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { type: 'subs', request: { apple: { sku } } },
      android: { type: 'subs', subscriptionOffers: [{ sku, offerToken: 'trial' }] },
    }),
  );
});

test('a purchase that comes back with no event is still heard', async () => {
  native.requestPurchase = async () => PURCHASE;

  expect(await store.buy(OFFER)).toMatchObject({ receipt: 'receipt' });
});

test('a purchase that awaits payment is pending', async () => {
  sheetEndsWith('purchase-updated', { ...PURCHASE, purchaseState: 'pending' });

  expect(await store.buy(OFFER)).toBe('pending');
});

describe.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'offline'],
  ['already-owned', 'alreadyOwned'],
])('"%s" means %s', (code, setback) => {
  test('as an event', async () => {
    sheetEndsWith('purchase-error', { code });

    expect(await store.buy(OFFER)).toBe(setback);
  });

  test('as a rejection', async () => {
    native.requestPurchase = () => Promise.reject(Object.assign(new Error('No.'), { code }));

    expect(await store.buy(OFFER)).toBe(setback);
  });
});

test('any other error is thrown', async () => {
  sheetEndsWith('purchase-error', { code: 'billing-unavailable' });

  await expect(store.buy(OFFER)).rejects.toMatchObject({ code: 'billing-unavailable' });
});

test('a purchase is listed as unfinished until it is finished', async () => {
  const [purchase] = await store.unfinishedPurchases();

  await purchase.finish();

  expect(await store.unfinishedPurchases()).toEqual([]);
});

test('a finished purchase can be restored', async () => {
  await native.finishTransaction();

  expect(await store.restore()).toMatchObject([{ receipt: 'receipt' }]);
});

test.each([
  ['RENEWAL', true],
  ['PURCHASE', false],
])("the App Store's reason %s makes isRenewal %s", async (transactionReasonIOS, isRenewal) => {
  native.getAvailableItems = async () => [{ ...PURCHASE, transactionReasonIOS }];

  expect(await store.restore()).toMatchObject([{ isRenewal }]);
});
