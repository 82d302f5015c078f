import { DAY, HOUR } from '@predictions/core';
import { expect, test } from 'vitest';

import { startJob } from '../../src/job/start-job';
import { tablesHolding } from '../support/tables-holding';
import { aMailingServer, anAddress, askForCode, MONDAY_MORNING } from './support/mailing';

test("no table, pg-boss's included, keeps anything of a deleted account's waiting report", async () => {
  const { aReader, services, database, faults, recipientsTried } = await aMailingServer();
  const reader = await aReader();
  faults.replies.set(reader.address, 452);
  services.clock.moveTo(Date.parse(MONDAY_MORNING));
  const job = await startJob(services);
  await expect.poll(() => recipientsTried, { timeout: 30_000 }).toHaveLength(1);
  await job.stop();

  await reader.request('DELETE', '/account');

  expect(await tablesHolding(database, reader.accountId)).toEqual(['public.deleted_accounts']);
  expect(await tablesHolding(database, reader.address)).toEqual([]);
  expect(await tablesHolding(database, reader.token)).toEqual([]);
});

test('turning the email off forgets the address', async () => {
  const { aReader, database } = await aMailingServer();
  const reader = await aReader();

  await reader.request('DELETE', '/weekly-email');

  expect(await tablesHolding(database, reader.address)).toEqual([]);
});

test('an address that is never confirmed is forgotten', async () => {
  const { signIn, runJobAt, database } = await aMailingServer();
  const address = anAddress();
  await askForCode(await signIn(), address);

  await runJobAt(Date.now() + HOUR);

  expect(await tablesHolding(database, address)).toEqual([]);
});

test('that a code was sent is forgotten after a day', async () => {
  const { signIn, runJobAt, database } = await aMailingServer();
  await askForCode(await signIn());

  await runJobAt(Date.now() + DAY);

  expect(await database.selectFrom('emailCodeSends').selectAll().execute()).toEqual([]);
});
