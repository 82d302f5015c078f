import { Status } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';

import { anAppStore, SOMEONE_ELSES_KEY } from './support/app-store';
import { aBuyer } from './support/buyer';

const REFUNDED = {
  status: Status.REVOKED,
  transaction: { revocationDate: Date.parse('2026-05-01') },
};

async function anAppleBuyer(environment?: string) {
  const store = anAppStore({ environment });

  return { store, buyer: await aBuyer('apple', store.verifier, await store.receipt()) };
}

test.each(['Production', 'Sandbox'])('a renewal in %s moves the expiry', async (environment) => {
  const { store, buyer } = await anAppleBuyer(environment);
  const expiresAt = '2101-01-01T00:00:00.000Z';
  store.nowSays({ transaction: { expiresDate: Date.parse(expiresAt) } });

  await buyer.notify(await store.notification('DID_RENEW'));

  expect(await buyer.entitlement()).toMatchObject({ status: 'active', expiresAt });
});

test('a refund ends the entitlement', async () => {
  const { store, buyer } = await anAppleBuyer();
  store.nowSays(REFUNDED);

  await buyer.notify(await store.notification('REFUND'));

  expect(await buyer.entitlement()).toMatchObject({ status: 'expired', renewal: 'refunded' });
});

test('a renewal that arrives after the refund does not undo it', async () => {
  const { store, buyer } = await anAppleBuyer();
  const renewal = await store.notification('DID_RENEW');
  store.nowSays(REFUNDED);
  await buyer.notify(await store.notification('REFUND'));

  await buyer.notify(renewal);

  expect(await buyer.entitlement()).toMatchObject({ status: 'expired' });
});

test('a refund that is repeated after its reversal changes nothing', async () => {
  const { store, buyer } = await anAppleBuyer();
  store.nowSays(REFUNDED);
  const refund = await store.notification('REFUND');
  store.nowSays({ status: Status.ACTIVE });

  await buyer.notify(refund);

  expect(await buyer.entitlement()).toMatchObject({ status: 'active' });
});

test.each([
  ['signed with another key', {}, SOMEONE_ELSES_KEY],
  ['for another bundle', { bundleId: 'com.example.other' }, undefined],
  ['for another App Store id', { appAppleId: 1 }, undefined],
])('a notification %s is refused', async (_name, overrides, key) => {
  const { store, buyer } = await anAppleBuyer();

  const response = await buyer.notify(await store.notification('REFUND', overrides, key));

  expect(response.statusCode).toBe(401);
});

test('a notification with no signature is refused', async () => {
  const { buyer } = await anAppleBuyer();

  expect((await buyer.notify({ notificationType: 'REFUND' })).statusCode).toBe(401);
});

test("Apple's test notification is accepted", async () => {
  const { store, buyer } = await anAppleBuyer();

  const response = await buyer.notify(
    await store.notification('TEST', { signedTransactionInfo: undefined }),
  );

  expect(response.statusCode).toBe(204);
});

test('a notification that cannot be followed up is left for Apple to send again', async () => {
  const { store, buyer } = await anAppleBuyer();
  store.failWith(500);

  expect((await buyer.notify(await store.notification('REFUND'))).statusCode).toBe(503);
});
