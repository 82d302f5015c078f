import { expect, test } from 'vitest';

import { aBuyer } from './support/buyer';
import { aPlayPurchase, aPlayStore } from './support/play-store';

test('a purchase token verifies', async () => {
  const { verifier, token } = await aPlayStore();

  expect((await verifier.verify(token))?.subscription).toEqual({
    status: 'active',
    renewal: 'automatic',
    store: 'google',
    productId: 'predictions.weekly',
    expiresAt: '2100-01-01T00:00:00.123Z',
  });
});

test('a free phase is a trial', async () => {
  const { verifier, token } = await aPlayStore(
    aPlayPurchase({ item: { offerPhase: { freeTrial: {} } } }),
  );

  expect((await verifier.verify(token))?.subscription.status).toBe('trial');
});

test.each([
  ['CANCELED', 'active', 'cancelled'],
  ['IN_GRACE_PERIOD', 'active', 'payment_failed'],
  ['ON_HOLD', 'expired', 'payment_failed'],
  ['PAUSED', 'expired', 'paused'],
  ['EXPIRED', 'expired', 'cancelled'],
])("Play's %s is %s (%s)", async (state, status, renewal) => {
  const { verifier, token } = await aPlayStore(aPlayPurchase({ state }));

  expect((await verifier.verify(token))?.subscription).toMatchObject({ status, renewal });
});

test('a cancelled subscription ends at its expiry', async () => {
  const item = { expiryTime: '2025-01-01T00:00:00Z' };
  const { verifier, token } = await aPlayStore(aPlayPurchase({ state: 'CANCELED', item }));

  const { answer } = await aBuyer('google', verifier, token);

  expect(answer.json().status).toBe('expired');
});

test.each([
  ['a purchase that awaits payment', { state: 'PENDING' }],
  ['a purchase that was never paid for', { state: 'PENDING_PURCHASE_CANCELED' }],
  ['a product that is not one of the plans', { item: { productId: 'coins' } }],
])('%s is refused', async (_name, purchase) => {
  const { verifier, token } = await aPlayStore(aPlayPurchase(purchase));

  expect(await verifier.verify(token)).toBeNull();
});

test.each([400, 404, 410])('a token that Play answers with %i is refused', async (status) => {
  const { verifier, token, books } = await aPlayStore();
  books.failures.GET = status;

  expect(await verifier.verify(token)).toBeNull();
});

test.each(['?', '#x', '/.'])('a token with %j added is not a second purchase', async (suffix) => {
  const { verifier, token } = await aPlayStore();

  expect(await verifier.verify(token + suffix)).toBeNull();
});

test.each([401, 403, 429, 503])(
  'a %i from Play is not held against the receipt',
  async (status) => {
    const { verifier, token, books } = await aPlayStore();
    books.failures.GET = status;

    await expect(verifier.verify(token)).rejects.toMatchObject({ status: 503 });
  },
);

test("the server's own key being revoked is not held against the receipt", async () => {
  const { verifier, token, books } = await aPlayStore();
  books.isOurKeyRevoked = true;

  await expect(verifier.verify(token)).rejects.toMatchObject({ status: 503 });
});

test('a new purchase is acknowledged', async () => {
  const { verifier, token, books } = await aPlayStore();

  await aBuyer('google', verifier, token);

  expect(books.acknowledged).toEqual([token]);
});

test('a restored purchase is not acknowledged again', async () => {
  const fields = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' };
  const { verifier, token, books } = await aPlayStore(aPlayPurchase({ fields }));

  await aBuyer('google', verifier, token);

  expect(books.acknowledged).toEqual([]);
});

test('the phone is told to try again when the acknowledgement fails', async () => {
  const { verifier, token, books } = await aPlayStore();
  books.failures.POST = 503;

  const { answer } = await aBuyer('google', verifier, token);

  expect(answer.statusCode).toBe(503);
});

test('a failure at Play leaves no purchase token in the log', async () => {
  const { verifier, token, books } = await aPlayStore();
  books.failures.GET = 500;

  const { server } = await aBuyer('google', verifier, token);

  expect(server.logLines.join()).toContain('A request failed');
  expect(server.logLines.join()).not.toContain(token);
});
