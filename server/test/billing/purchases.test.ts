import { anExpiredSubscription, aSubscription } from '@predictions/core/test/support/subscriptions';
import { afterAll, expect, test } from 'vitest';

import { updatePurchase } from '../../src/billing/entitlement-rows';
import { signInSubscriber } from '../support/subscriber';
import { tablesHolding } from '../support/tables-holding';
import { startTestServer } from '../support/test-server';
import { aReceipt, showReceipt, statusOf } from './support/stand-in-purchase';

const server = await startTestServer();
afterAll(server.stop);

async function aUserWhoBought() {
  const user = await server.signIn();
  const receipt = aReceipt();
  await showReceipt(user, receipt);

  return { user, receipt };
}

test('a new account has no entitlement', async () => {
  expect(await statusOf(await server.signIn())).toBe('none');
});

test("a purchase entitles the account's other phones", async () => {
  const { user } = await aUserWhoBought();

  const otherPhone = await server.signIn({ identityToken: user.identityToken });

  expect(await statusOf(otherPhone)).toBe('trial');
});

test('a receipt that the store does not vouch for is refused', async () => {
  const response = await showReceipt(await server.signIn(), 'forged');

  expect([response.statusCode, response.json().code]).toEqual([422, 'invalid_receipt']);
});

test('restoring on another account moves the purchase there', async () => {
  const { user, receipt } = await aUserWhoBought();
  const other = await server.signIn();

  await showReceipt(other, receipt);

  expect([await statusOf(user), await statusOf(other)]).toEqual(['none', 'trial']);
});

test('one receipt shown by many accounts at once entitles one of them', async () => {
  const users = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));
  const receipt = aReceipt();

  await Promise.all(users.map((user) => showReceipt(user, receipt)));

  const statuses = await Promise.all(users.map(statusOf));
  expect(statuses.filter((status) => status !== 'none')).toEqual(['trial']);
});

test('nothing is kept of the purchase of a deleted account', async () => {
  const { user, receipt } = await aUserWhoBought();

  await user.request('DELETE', '/account');

  expect(await tablesHolding(server.database, receipt)).toEqual([]);
});

test('a purchase can be restored on an account that was made again after deletion', async () => {
  const { user, receipt } = await aUserWhoBought();
  await user.request('DELETE', '/account');
  const returned = await server.signIn({ identityToken: user.identityToken });

  await showReceipt(returned, receipt);

  expect(await statusOf(returned)).toBe('trial');
});

test('a running subscription beats a refunded one that would have lasted longer', async () => {
  const user = await signInSubscriber(
    server,
    aSubscription({ status: 'expired', renewal: 'refunded' }),
  );

  expect((await showReceipt(user)).json().status).toBe('trial');
});

test('a slow answer from the store does not overwrite a newer one', async () => {
  const askedAt = server.services.clock.now() - 1;
  const { user, receipt } = await aUserWhoBought();

  await updatePurchase(
    server.database,
    { id: receipt, subscription: anExpiredSubscription() },
    askedAt,
  );

  expect(await statusOf(user)).toBe('trial');
});

test('an account may show twenty receipts a minute', async () => {
  const user = await server.signIn();

  const responses = await Promise.all(
    Array.from({ length: 21 }, () => showReceipt(user, 'forged')),
  );

  expect(responses.filter((response) => response.statusCode === 429)).toHaveLength(1);
});
