import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import PgBoss from 'pg-boss';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { createEmptyDatabase } from '../../test/support/throwaway-database';
import { productionEnvironment } from './support/production-environment';
import {
  buildForProduction,
  runScript,
  startProductionProcess,
} from './support/production-process';
import { aWorryRow } from './support/rows';
import { scratchDatabase, scratchFolder } from './support/scratch';
import { serverForThisTest } from './support/test-server';

beforeAll(buildForProduction);

async function aProcess(databaseUrl: string) {
  const server = await startProductionProcess(databaseUrl);
  onTestFinished(async () => void (await server.stop()));

  return server;
}

async function headersOfAUser(databaseUrl: string) {
  const user = await (await serverForThisTest({ databaseUrl })).signIn();

  return { ...user.headers, 'content-type': 'application/json' };
}

test('with no environment, the server names every variable that it needs', async () => {
  const { HOST, PORT, ...required } = productionEnvironment('', await scratchFolder());

  const { code, stderr } = await runScript(['dist/main.js'], {}).catch((failure) => failure);

  expect(code).toBe(1);
  expect(new Set(stderr.match(/\w+(?= is not set)/g))).toEqual(new Set(Object.keys(required)));
});

test('a bad variable is named without its value', async () => {
  const environment = { APPLE_SIGN_IN_PRIVATE_KEY: 'half-a-secret' };

  const { stderr } = await runScript(['dist/main.js'], environment).catch((failure) => failure);

  expect(stderr).toContain('APPLE_SIGN_IN_PRIVATE_KEY: Must be a private key in PEM form.');
  expect(stderr).not.toContain('half-a-secret');
});

test('two processes that start together on an empty database serve the same accounts', async () => {
  const databaseUrl = await scratchDatabase(createEmptyDatabase);
  const [first, second] = await Promise.all([aProcess(databaseUrl), aProcess(databaseUrl)]);
  const headers = await headersOfAUser(databaseUrl);
  const body = JSON.stringify(aWorryRow());

  await fetch(`${first.address}/worries/w-01`, { method: 'PUT', headers, body });

  const response = await fetch(`${second.address}/worries`, { headers });
  expect(await response.json()).toMatchObject({ worries: [{ id: 'w-01' }] });
});

test('a request that is under way is answered before the server stops', async () => {
  const databaseUrl = await scratchDatabase();
  const server = await aProcess(databaseUrl);
  const headers = { ...(await headersOfAUser(databaseUrl)), expect: '100-continue' };
  const upload = request(`${server.address}/worries/w-01`, { method: 'PUT', headers });
  await once(upload, 'continue');

  const exitCode = server.stop();
  await expect
    .poll(() => fetch(`${server.address}/health`).catch(() => 'closed'), { timeout: 20_000 })
    .toBe('closed');
  const [response] = await once(upload.end(JSON.stringify(aWorryRow())), 'response');

  expect([response.statusCode, await exitCode]).toEqual([200, 0]);
});

test('the server outlives losing its database connection as a job ends', async () => {
  const databaseUrl = await scratchDatabase();
  const { pool } = (await serverForThisTest({ databaseUrl })).services;
  await pool.query(PgBoss.getConstructionPlans());
  await pool.query(`
    create sequence hang_ups;
    create function hang_up() returns trigger language plpgsql
      as $$ begin perform nextval('hang_ups'), pg_terminate_backend(pg_backend_pid()); end $$;
    create trigger hang_up before update on pgboss.job
      for each row when (new.state = 'completed') execute function hang_up();
  `);
  const hasHungUp = async () => (await pool.query('table hang_ups')).rows[0].is_called;

  const server = await aProcess(databaseUrl);
  await expect.poll(hasHungUp, { timeout: 20_000 }).toBe(true);

  expect((await fetch(`${server.address}/ready`)).status).toBe(200);
  expect(await server.stop()).toBe(0);
});

test('the restore command deletes the accounts on the list', async () => {
  const databaseUrl = await scratchDatabase();
  const server = await serverForThisTest({ databaseUrl });
  const user = await server.signIn();
  const list = join(await scratchFolder(), 'deleted.txt');
  await writeFile(list, `account ${user.accountId}\n`);

  await runScript(['dist/after-restore.js', list], { DATABASE_URL: databaseUrl });

  expect((await server.refresh(user)).statusCode).toBe(410);
});
