import { DAY, HOUR, NO_ENTITLEMENT } from '@predictions/core';
import { anExpiredSubscription, aSubscription } from '@predictions/core/test/support/subscriptions';
import { expect, test } from 'vitest';

import { currentEntitlement } from '../../src/billing/current-entitlement';
import { requireEntitlement } from '../../src/billing/require-entitlement';
import { aWorryRow } from '../support/rows';
import { signInSubscriber } from '../support/subscriber';
import { serverForThisTest } from '../support/test-server';
import { aReceipt, showReceipt } from './support/stand-in-purchase';

/** A week's trial ran out a day ago, and no notification has said what came next. */
async function aLapsedTrial() {
  const { signIn, services } = await serverForThisTest();
  const user = await signIn();
  const receipt = aReceipt();
  await showReceipt(user, receipt);
  services.clock.offset = 8 * DAY;

  return {
    receipt,
    clock: services.clock,
    store: services.receiptVerifiers.apple,
    status: async () => (await currentEntitlement(services, user.accountId)).status,
  };
}

test('a renewal that was never reported is found before anyone is locked out', async () => {
  const { status } = await aLapsedTrial();

  expect(await status()).toBe('active');
});

test('a subscription expires once the store agrees', async () => {
  const { store, receipt, status } = await aLapsedTrial();
  store.subscriptions.set(receipt, anExpiredSubscription());

  expect(await status()).toBe('expired');
});

test('a purchase that the store has forgotten is expired', async () => {
  const { store, receipt, status } = await aLapsedTrial();
  store.subscriptions.delete(receipt);

  expect(await status()).toBe('expired');
});

test.each([
  [71, 'trial'],
  [73, 'expired'],
])(
  '%i hours past its expiry with the store unreachable, the status is %s',
  async (hours, expected) => {
    const { store, clock, status } = await aLapsedTrial();
    store.isReachable = false;
    clock.offset = 7 * DAY + hours * HOUR;

    expect(await status()).toBe(expected);
  },
);

test('an outage at the store does not revive what it had called expired', async () => {
  const { store, clock, receipt, status } = await aLapsedTrial();
  store.subscriptions.delete(receipt);
  await status();

  store.isReachable = false;
  clock.offset += HOUR;

  expect(await status()).toBe('expired');
});

test.each([
  ['is not asked again at once', 0, 'expired'],
  ['is asked again later', HOUR, 'active'],
])('a store that said "expired" %s', async (_name, wait, expected) => {
  const { store, clock, receipt, status } = await aLapsedTrial();
  store.subscriptions.set(receipt, anExpiredSubscription());
  await status();

  store.subscriptions.set(receipt, aSubscription());
  clock.offset += wait;

  expect(await status()).toBe(expected);
});

test.each([NO_ENTITLEMENT, anExpiredSubscription()])(
  'chat is refused when the status is $status',
  async (entitlement) => {
    const server = await serverForThisTest();
    const { accountId } = await signInSubscriber(server, entitlement);

    await expect(requireEntitlement(server.services, accountId, 'chat')).rejects.toMatchObject({
      status: 402,
      code: 'subscription_required',
    });
  },
);

test('sync works with an expired subscription', async () => {
  const user = await signInSubscriber(await serverForThisTest(), anExpiredSubscription());

  await user.sync({ changes: [aWorryRow()] });

  expect((await user.sync()).rows).toHaveLength(1);
});
