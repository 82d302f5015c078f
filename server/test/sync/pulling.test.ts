import { MAX_CHANGES_PER_SYNC, MAX_CIPHERTEXT_LENGTH, type Row } from '@predictions/core';
import { afterAll, expect, test } from 'vitest';

import { aSealedRow, aWorryRow, resolved, tombstoneOf } from '../support/rows';
import { startTestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

const server = await startTestServer();
afterAll(server.stop);

async function upload(user: TestUser, rows: Row[], pageSize = MAX_CHANGES_PER_SYNC) {
  for (let start = 0; start < rows.length; start += pageSize) {
    await user.sync({ changes: rows.slice(start, start + pageSize) });
  }
}

test('a pull holds only what was written past the cursor', async () => {
  const user = await server.signIn();
  const { cursor } = await user.sync({ changes: [aWorryRow()] });
  const later = [aSealedRow(), aWorryRow()];
  await user.sync({ changes: later });

  const { rows } = await user.sync({ cursor });

  expect(rows).toEqual(later);
});

test("a phone's own changes do not come back in its next pull", async () => {
  const user = await server.signIn();
  const { cursor } = await user.sync({ changes: [aWorryRow()] });

  expect((await user.sync({ cursor })).rows).toEqual([]);
});

test('a row that is in the results is left out of the pull', async () => {
  const user = await server.signIn();
  const [sentAgain, other] = [aWorryRow(), aWorryRow()];
  await user.sync({ changes: [sentAgain, other] });

  const { rows } = await user.sync({ changes: [sentAgain] });

  expect(rows).toEqual([other]);
});

test('a repeated request writes nothing', async () => {
  const user = await server.signIn();
  const changes = [aWorryRow(), tombstoneOf(aSealedRow())];
  const first = await user.sync({ changes });

  expect(await user.sync({ changes })).toEqual(first);
});

test('a long history comes in pages that miss nothing', async () => {
  const user = await server.signIn();
  const history = Array.from({ length: 1200 }, () => aWorryRow());
  await upload(user, history);

  const first = await user.sync();
  const second = await user.sync({ cursor: first.cursor });

  expect([first.remaining, second.remaining]).toEqual([200, 0]);
  expect([...first.rows, ...second.rows]).toEqual(history);
});

test('large records make a page end early', async () => {
  const user = await server.signIn();
  const bodyEnc = 'A'.repeat(MAX_CIPHERTEXT_LENGTH);
  await upload(
    user,
    Array.from({ length: 40 }, () => aSealedRow({ bodyEnc })),
    20,
  );

  const first = await user.sync();
  const second = await user.sync({ cursor: first.cursor });

  expect([first.rows.length, second.rows.length]).toEqual([32, 8]);
});

function aPhoneOf(user: TestUser) {
  const ids = new Set<string>();
  let cursor = 0;

  async function sync(changes: Row[] = []) {
    const answer = await user.sync({ cursor, changes });
    for (const { id } of [...changes, ...answer.rows]) ids.add(id);
    cursor = answer.cursor;
  }

  async function writeOneByOne(count: number) {
    for (let written = 0; written < count; written++) await sync([aWorryRow()]);
  }

  return { ids, sync, writeOneByOne };
}

test('each of eight phones that write at once ends up with every row', async () => {
  const user = await server.signIn();
  const phones = Array.from({ length: 8 }, () => aPhoneOf(user));

  await Promise.all(phones.map((phone) => phone.writeOneByOne(25)));
  await Promise.all(phones.map((phone) => phone.sync()));

  expect(phones.map((phone) => phone.ids.size)).toEqual(Array(8).fill(200));
});

test('a delete wins a race with resolves', async () => {
  const user = await server.signIn();
  const worry = aWorryRow();
  await user.sync({ changes: [worry] });
  const racing = [tombstoneOf(worry), ...Array(7).fill(resolved(worry, 'not'))];

  await Promise.all(racing.map((change) => user.sync({ changes: [change] })));

  expect((await user.sync()).rows).toEqual([tombstoneOf(worry)]);
});
