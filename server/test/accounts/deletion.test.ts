import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { eraseAccount } from '../../src/accounts/deletion';
import { anEstablishedUser } from '../support/established-user';
import { aWorryRow } from '../support/rows';
import { scratchDatabase } from '../support/scratch';
import { tablesHolding } from '../support/tables-holding';
import { serverForThisTest, startTestServer } from '../support/test-server';
import { aSignIn } from '../support/test-user';

const server = await startTestServer();
afterAll(server.stop);

async function aDeletedUser() {
  const user = await anEstablishedUser(server);
  await user.request('DELETE', '/account');

  return user;
}

function tablesHoldingEach(traces: string[]) {
  return Promise.all(traces.map((trace) => tablesHolding(server.database, trace)));
}

async function countWaitingForLocks(database) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);

  return rows.length;
}

test('only its id is left of a deleted account', async () => {
  const { accountId, traces, request } = await anEstablishedUser(server);
  expect(await tablesHoldingEach(traces)).not.toContainEqual([]);

  await request('DELETE', '/account');

  expect(await tablesHolding(server.database, accountId)).toEqual(['public.deleted_accounts']);
  expect((await tablesHoldingEach(traces)).flat()).toEqual([]);
});

test('every table in the catalogue follows a deleted user, unless it is listed here', async () => {
  const { rows } = await sql<{ name: string }>`
    with recursive following (id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint join following on confrelid = following.id
      where confdeltype in ('c', 'n') -- On delete cascade, or set null.
    )
    select relname as name from pg_class
    where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace
      and oid not in (select id from following)
    order by name
  `.execute(server.database);

  expect(rows.map(({ name }) => name)).toEqual([
    'apple_revocations',
    'deleted_accounts',
    'kysely_migration',
    'kysely_migration_lock',
  ]);
});

test("a deleted account's session is refused", async () => {
  const user = await aDeletedUser();

  expect((await user.request('GET', '/worries')).statusCode).toBe(401);
});

test('a refresh tells the phone that its account was deleted', async () => {
  const response = await server.refresh(await aDeletedUser());

  expect([response.statusCode, response.json().code]).toEqual([410, 'account_deleted']);
});

test("a phone that still holds a deleted account's files is told before it gets a new one", async () => {
  const { identityToken, accountId } = await aDeletedUser();
  const body = aSignIn({ identityToken, lastAccountId: accountId });

  const response = await server.app.inject({ method: 'POST', url: '/auth/sign-in', body });

  expect([response.statusCode, response.json().code]).toEqual([410, 'account_deleted']);
  expect(await tablesHolding(server.database, identityToken)).toEqual([]);
});

test('a phone that signs in while its account is being deleted is told so', async () => {
  const { app, database, signIn } = await serverForThisTest({
    databaseUrl: await scratchDatabase(),
  });
  const { identityToken, accountId } = await signIn();
  const body = aSignIn({ identityToken, lastAccountId: accountId });
  const deletion = await database.startTransaction().execute();
  await eraseAccount(deletion, accountId);

  const signingIn = app
    .inject({ method: 'POST', url: '/auth/sign-in', body })
    .then((answer) => answer.json());
  await expect.poll(() => countWaitingForLocks(database), { timeout: 20_000 }).toBe(1);
  await deletion.commit().execute();

  expect((await signingIn).code).toBe('account_deleted');
});

test('signing in again gives an empty account', async () => {
  const { identityToken } = await aDeletedUser();

  const user = await server.signIn({ identityToken });

  expect((await user.sync()).rows).toEqual([]);
});

test('a deletion that cannot be listed outside the database fails whole', async () => {
  const add = () => Promise.reject(new Error('The disk is full.'));
  const { signIn } = await serverForThisTest({ deletionList: { add } });
  const user = await signIn();
  await user.sync({ changes: [aWorryRow()] });

  const response = await user.request('DELETE', '/account');

  expect(response.statusCode).toBe(500);
  expect((await user.sync()).rows).toHaveLength(1);
});
