import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createThrowawayDatabase } from '../../../test/support/throwaway-database';
import { openDeletionList, readDeletionList } from '../../src/accounts/deletion-list';
import { afterRestore } from '../../src/database/after-restore';
import { addressOf } from '../reports/support/mailing';
import { turnEmailOn } from '../support/established-user';
import { aWorryRow } from '../support/rows';
import { scratchFolder } from '../support/scratch';
import { tablesHolding } from '../support/tables-holding';
import { serverForThisTest, startTestServer } from '../support/test-server';

const restored = await createThrowawayDatabase();
afterAll(restored.drop);
const server = await startTestServer({ databaseUrl: restored.url });
afterAll(server.stop);

async function aBackedUpReader() {
  const path = join(await scratchFolder(), 'deleted.txt');
  const deletionList = await openDeletionList(path);
  const listing = await serverForThisTest({ databaseUrl: restored.url, deletionList });
  const reader = await listing.signIn();
  const address = await turnEmailOn(listing, reader);

  const { database } = listing;
  const backup = await database.selectFrom('weeklyEmails').selectAll().execute();
  async function restore() {
    await database.deleteFrom('weeklyEmails').execute();
    await database.insertInto('weeklyEmails').values(backup).execute();
    await afterRestore(database, await readDeletionList(path));
  }

  return { reader, address, restore, changeAddress: () => turnEmailOn(listing, reader) };
}

test('after a restore every phone starts over', async () => {
  const user = await server.signIn();
  const { epoch, cursor } = await user.sync({ changes: [aWorryRow()] });

  await afterRestore(server.database, []);

  expect((await user.sync({ epoch, cursor })).startOver).toBe(true);
});

test('an account that was deleted since the backup is deleted again', async () => {
  const user = await server.signIn();
  await user.sync({ changes: [aWorryRow()] });

  await afterRestore(server.database, [{ kind: 'account', id: user.accountId }]);

  expect(await tablesHolding(server.database, user.accountId)).toEqual(['public.deleted_accounts']);
});

test('a weekly email stays on through a restore', async () => {
  const { reader, address, restore } = await aBackedUpReader();

  await restore();

  expect(await addressOf(reader)).toBe(address);
});

test('a weekly email that was turned off since the backup stays off', async () => {
  const { reader, restore } = await aBackedUpReader();
  await reader.request('DELETE', '/weekly-email');

  await restore();

  expect(await addressOf(reader)).toBeNull();
});

test('an address that was replaced since the backup does not come back', async () => {
  const { reader, changeAddress, restore } = await aBackedUpReader();
  await changeAddress();

  await restore();

  expect(await addressOf(reader)).toBeNull();
});

test('phones hear of a deleted account that the backup never held', async () => {
  const accountId = randomUUID();

  await afterRestore(server.database, [{ kind: 'account', id: accountId }]);

  expect((await server.refresh({ accountId, refreshToken: 'lost' })).statusCode).toBe(410);
});

test('the list of deletions outlasts a restart', async () => {
  const path = join(await scratchFolder(), 'deleted.txt');
  const earlier = { kind: 'account', id: randomUUID() } as const;
  await (await openDeletionList(path)).add(earlier);
  const restarted = await serverForThisTest({ deletionList: await openDeletionList(path) });
  const user = await restarted.signIn();

  await user.request('DELETE', '/account');

  expect(await readDeletionList(path)).toEqual([earlier, { kind: 'account', id: user.accountId }]);
});

test('a damaged list of deletions is refused by its line', async () => {
  const path = join(await scratchFolder(), 'deleted.txt');
  await writeFile(path, `account ${randomUUID()}\r\nnot an id\r\n`);

  await expect(readDeletionList(path)).rejects.toThrow('Line 2');
});
