import { Status } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';

import { anAppStore, EXPIRY, SOMEONE_ELSES_KEY } from './support/app-store';
import { TEST_LEAF } from './support/test-chain';

const TRIAL = { offerType: 1, offerDiscountType: 'FREE_TRIAL' };
const GRACE_END = '2100-01-07T00:00:00.000Z';
const REFUND_DAY = '2026-05-01T00:00:00.000Z';

test.each(['Production', 'Sandbox'])('a purchase made in %s verifies', async (environment) => {
  const { verifier, receipt } = anAppStore({ environment });

  const purchase = await verifier.verify(await receipt());

  expect(purchase?.subscription).toEqual({
    status: 'active',
    renewal: 'automatic',
    store: 'apple',
    productId: 'predictions.weekly',
    expiresAt: EXPIRY,
  });
});

test.each([
  ['a trial', { transaction: TRIAL }, { status: 'trial', renewal: 'automatic' }],
  [
    'cancelled but paid up',
    { renewal: { autoRenewStatus: 0 } },
    { status: 'active', renewal: 'cancelled' },
  ],
  [
    'in its grace period',
    {
      status: Status.BILLING_GRACE_PERIOD,
      renewal: { gracePeriodExpiresDate: Date.parse(GRACE_END) },
    },
    { status: 'active', renewal: 'payment_failed', expiresAt: GRACE_END },
  ],
  ['on hold', { status: Status.BILLING_RETRY }, { status: 'expired', renewal: 'payment_failed' }],
  ['expired', { status: Status.EXPIRED }, { status: 'expired', renewal: 'cancelled' }],
  [
    'refunded',
    { status: Status.REVOKED, transaction: { revocationDate: Date.parse(REFUND_DAY) } },
    { status: 'expired', renewal: 'refunded', expiresAt: REFUND_DAY },
  ],
  [
    'on another plan',
    { transaction: { productId: 'predictions.annual' } },
    { productId: 'predictions.annual' },
  ],
])('an old receipt shows that the subscription is now %s', async (_name, state, expected) => {
  const store = anAppStore();
  const receipt = await store.receipt();
  store.nowSays(state);

  const purchase = await store.verifier.verify(receipt);

  expect(purchase?.subscription).toMatchObject(expected);
});

test('a receipt signed with any other key is refused', async () => {
  const { verifier, receipt } = anAppStore();

  expect(await verifier.verify(await receipt({}, SOMEONE_ELSES_KEY))).toBeNull();
});

test('a chain that does not end at a trusted root is refused', async () => {
  const { verifier, receipt } = anAppStore({ root: TEST_LEAF });

  expect(await verifier.verify(await receipt())).toBeNull();
});

test("another app's receipt is refused", async () => {
  const { verifier, receipt } = anAppStore();

  expect(await verifier.verify(await receipt({ bundleId: 'com.example.other' }))).toBeNull();
});

test('a product that is not one of the plans is refused', async () => {
  const store = anAppStore();
  store.nowSays({ transaction: { productId: 'coins' } });

  expect(await store.verifier.verify(await store.receipt())).toBeNull();
});

test.each(['Xcode', 'LocalTesting'])(
  'a receipt from the %s environment is refused',
  async (environment) => {
    const { verifier, receipt } = anAppStore({ environment });

    expect(await verifier.verify(await receipt())).toBeNull();
  },
);

test.each(['nonsense', 'a.b.c', 'e30.e30.'])('%j is no receipt', async (text) => {
  expect(await anAppStore().verifier.verify(text)).toBeNull();
});

test('a purchase that Apple does not know is refused', async () => {
  const store = anAppStore();
  store.failWith(404, 4040010);

  expect(await store.verifier.verify(await store.receipt())).toBeNull();
});

test.each([
  ['an outage', 500, 5000001],
  ['a rate limit', 429, 4290000],
  ['a "not found" that may be retried', 404, 4040006],
  ['a rejected API key', 401, undefined],
])('%s at Apple is not held against the receipt', async (_name, status, errorCode) => {
  const store = anAppStore();
  store.failWith(status, errorCode);

  await expect(store.verifier.verify(await store.receipt())).rejects.toMatchObject({ status: 503 });
});
