import { DAY } from '@predictions/core';
import { expect, test, vi } from 'vitest';

import { runJob } from '../../src/job/run-job';
import { scratchDatabase } from '../support/scratch';
import { tablesHolding } from '../support/tables-holding';
import { serverForThisTest } from '../support/test-server';

const TOKEN = 'from-apple';
const appleIsDown = () => Promise.reject(new Error('Apple is down.'));

async function deleteAnAppleAccount(revoke) {
  const server = await serverForThisTest({
    databaseUrl: await scratchDatabase(),
    appleTokens: { exchange: () => Promise.resolve(TOKEN), revoke },
  });
  const user = await server.signIn({ provider: 'apple', authorizationCode: 'code' });

  return { ...server, answer: await user.request('DELETE', '/account') };
}

test('a token that Apple revoked is not kept', async () => {
  const { database } = await deleteAnAppleAccount(() => Promise.resolve());

  expect(await tablesHolding(database, TOKEN)).toEqual([]);
});

test('a failure at Apple does not block deletion', async () => {
  const { answer } = await deleteAnAppleAccount(appleIsDown);

  expect(answer.statusCode).toBe(204);
});

test('a revocation that failed is tried again until it works', async () => {
  const revoke = vi.fn().mockImplementationOnce(appleIsDown);
  const { services } = await deleteAnAppleAccount(revoke);

  await runJob(services);
  await runJob(services);

  expect(revoke.mock.calls).toEqual([[TOKEN], [TOKEN]]);
});

test('a token that cannot be revoked is forgotten after a day', async () => {
  const { services, database } = await deleteAnAppleAccount(appleIsDown);

  services.clock.offset = DAY;
  await runJob(services);

  expect(await tablesHolding(database, TOKEN)).toEqual([]);
});
