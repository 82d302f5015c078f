import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createThrowawayDatabase } from '../../../test/support/throwaway-database';
import { openDeletionList, readDeletionList } from '../../src/accounts/deletion-list';
import { afterRestore } from '../../src/database/after-restore';
import { aWorryRow } from '../support/rows';
import { scratchFolder } from '../support/scratch';
import { tablesHolding } from '../support/tables-holding';
import { serverForThisTest, startTestServer } from '../support/test-server';

const restored = await createThrowawayDatabase();
afterAll(restored.drop);
const server = await startTestServer({ databaseUrl: restored.url });
afterAll(server.stop);

test('after a restore every phone starts over', async () => {
  const user = await server.signIn();
  const { epoch, cursor } = await user.sync({ changes: [aWorryRow()] });

  await afterRestore(server.database, []);

  expect((await user.sync({ epoch, cursor })).startOver).toBe(true);
});

test('an account that was deleted since the backup is deleted again', async () => {
  const user = await server.signIn();
  await user.sync({ changes: [aWorryRow()] });

  await afterRestore(server.database, [user.accountId]);

  expect(await tablesHolding(server.database, user.accountId)).toEqual(['public.deleted_accounts']);
});

test('phones hear of a deleted account that the backup never held', async () => {
  const accountId = randomUUID();

  await afterRestore(server.database, [accountId]);

  expect((await server.refresh({ accountId, refreshToken: 'lost' })).statusCode).toBe(410);
});

test('the list of deletions outlasts a restart', async () => {
  const path = join(await scratchFolder(), 'deleted.txt');
  const earlier = randomUUID();
  await (await openDeletionList(path)).add(earlier);
  const restarted = await serverForThisTest({ deletionList: await openDeletionList(path) });
  const user = await restarted.signIn();

  await user.request('DELETE', '/account');

  expect(await readDeletionList(path)).toEqual([earlier, user.accountId]);
});

test('a damaged list of deletions is refused by its line', async () => {
  const path = join(await scratchFolder(), 'deleted.txt');
  await writeFile(path, `${randomUUID()}\r\nnot an id\r\n`);

  await expect(readDeletionList(path)).rejects.toThrow('Line 2');
});
