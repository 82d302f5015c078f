import { randomUUID } from 'node:crypto';

import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { expect, test } from 'vitest';

import { tablesHolding } from '../support/tables-holding';
import { atOnce, someoneChatting } from './chatting';

test('a reported reply is kept for review, even without a subscription', async () => {
  const { server, report } = await someoneChatting({ entitlement: anExpiredSubscription() });
  const reply = randomUUID();

  await report(reply);

  expect(await tablesHolding(server.database, reply)).toEqual(['public.reply_reports']);
});

test('a report is deleted with the account', async () => {
  const { server, user, report } = await someoneChatting();
  const reply = randomUUID();
  await report(reply);

  await user.request('DELETE', '/account');

  expect(await tablesHolding(server.database, reply)).toEqual([]);
});

test('a reply with a null character can be reported', async () => {
  const { report } = await someoneChatting();

  expect((await report('Gib\0berish')).statusCode).toBe(204);
});

test('fifty reports a day are taken', async () => {
  const { report } = await someoneChatting();

  expect(await atOnce(51, () => report('Unkind'))).toEqual({ 204: 50, 429: 1 });
});
