import { generateKeyPair } from 'jose';
import { expect, test } from 'vitest';

import { aBuyer } from './support/buyer';
import { aPlayPurchase, aPlayStore, aPush, pushHeaders } from './support/play-store';

async function aGoogleBuyer(purchase = aPlayPurchase()) {
  const store = await aPlayStore(purchase);

  return { ...store, buyer: await aBuyer('google', store.verifier, store.token) };
}

function aChangeTo(purchaseToken: string) {
  return aPush({ subscriptionNotification: { notificationType: 2, purchaseToken } });
}

test('a renewal moves the expiry', async () => {
  const { buyer, books, token } = await aGoogleBuyer();
  const expiresAt = '2101-01-01T00:00:00.000Z';
  books.purchases.set(token, aPlayPurchase({ item: { expiryTime: expiresAt } }));

  await buyer.notify(aChangeTo(token), await pushHeaders());

  expect(await buyer.entitlement()).toMatchObject({ status: 'active', expiresAt });
});

test('a refund ends the entitlement', async () => {
  const { buyer, books, token } = await aGoogleBuyer();
  books.purchases.set(token, aPlayPurchase({ state: 'EXPIRED' }));
  books.orderState = 'REFUNDED';

  await buyer.notify(
    aPush({ voidedPurchaseNotification: { purchaseToken: token } }),
    await pushHeaders(),
  );

  expect(await buyer.entitlement()).toMatchObject({ status: 'expired', renewal: 'refunded' });
});

test('resubscribing in the Play Store entitles the account that had the earlier purchase', async () => {
  const { buyer, books, token } = await aGoogleBuyer(aPlayPurchase({ state: 'EXPIRED' }));
  const fields = { outOfAppPurchaseContext: { expiredPurchaseToken: token } };
  books.purchases.set(`${token}-next`, aPlayPurchase({ fields }));

  await buyer.notify(aChangeTo(`${token}-next`), await pushHeaders());

  expect(await buyer.entitlement()).toMatchObject({ status: 'active' });
  expect(books.acknowledged).toEqual([`${token}-next`]);
});

test('a purchase that another replaces entitles nobody', async () => {
  const { buyer, books, token, verifier } = await aGoogleBuyer();
  books.purchases.set(`${token}-next`, aPlayPurchase({ fields: { linkedPurchaseToken: token } }));

  await aBuyer('google', verifier, `${token}-next`);

  expect(await buyer.entitlement()).toEqual({ status: 'none' });
});

test('a purchase that no account has claimed is left for Play to refund', async () => {
  const { buyer, books, token } = await aGoogleBuyer();
  books.purchases.set('unclaimed', aPlayPurchase());

  const response = await buyer.notify(aChangeTo('unclaimed'), await pushHeaders());

  expect([response.statusCode, books.acknowledged]).toEqual([204, [token]]);
});

test("Play's test notification is accepted", async () => {
  const { buyer } = await aGoogleBuyer();

  const response = await buyer.notify(aPush({ testNotification: {} }), await pushHeaders());

  expect(response.statusCode).toBe(204);
});

test('a message on the topic that is not from Play is refused by name', async () => {
  const { buyer } = await aGoogleBuyer();

  const response = await buyer.notify({ message: { data: btoa('hello') } }, await pushHeaders());

  expect(response.json().message).toMatch(/^message\.data: /);
});

test.each([
  ['no token', {}],
  ["another service account's token", await pushHeaders({ email: 'someone@example.com' })],
  ['an unverified address', await pushHeaders({ email_verified: false })],
  ['a token for another audience', await pushHeaders({ aud: 'https://example.com' })],
  ['a token from another issuer', await pushHeaders({ iss: 'https://example.com' })],
  ['an expired token', await pushHeaders({ exp: 1 })],
  [
    'a token that Google did not sign',
    await pushHeaders({}, (await generateKeyPair('RS256')).privateKey),
  ],
])('a push with %s is refused', async (_name, headers) => {
  const { buyer, token } = await aGoogleBuyer();

  expect((await buyer.notify(aChangeTo(token), headers)).statusCode).toBe(401);
});
