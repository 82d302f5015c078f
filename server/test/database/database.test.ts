import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createEmptyDatabase } from '../../../test/support/throwaway-database';
import { databaseOn } from '../../src/database/database';
import { migrate } from '../../src/database/migrate';
import { openPool } from '../../src/database/pool';
import { scratchDatabase } from '../support/scratch';
import { serverForThisTest } from '../support/test-server';

test('several servers can migrate an empty database at the same moment', async () => {
  const databaseUrl = await scratchDatabase(createEmptyDatabase);
  const pools = Array.from({ length: 4 }, () => openPool(databaseUrl, console));
  onTestFinished(async () => void (await Promise.all(pools.map((pool) => pool.end()))));

  await Promise.all(pools.map((pool) => migrate(databaseOn(pool))));

  const user = await (await serverForThisTest({ databaseUrl })).signIn();
  expect((await user.sync()).rows).toEqual([]);
});

test('the server outlives a connection that is dropped while in use', async () => {
  const { app, database } = await serverForThisTest();

  const dropping = database
    .transaction()
    .execute((transaction) =>
      sql`select pg_terminate_backend(pg_backend_pid())`.execute(transaction),
    );

  await expect(dropping).rejects.toThrow();
  expect((await app.inject('/ready')).statusCode).toBe(200);
});
