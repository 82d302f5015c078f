import { MAX_CIPHERTEXT_LENGTH } from '@predictions/core';
import { DEV_LIMITS } from '@predictions/dev-server/dev-services';
import { afterAll, expect, test } from 'vitest';

import { aSealedRow, aWorryRow, resolved, tombstoneOf } from '../support/rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({
  limits: { ...DEV_LIMITS, recordsPerAccount: 2, sealedBytesPerAccount: 100 },
});
afterAll(server.stop);

test.each([
  ['probability', aWorryRow({ probability: 105 })],
  ['category', { ...aWorryRow(), category: 'weather' }],
  ['deadline', aWorryRow({ deadline: '2027-02-30T09:00:00Z' })],
  ['resolvedAt', aWorryRow({ outcome: 'not' })],
  ['textEnc', aWorryRow({ textEnc: 'I never sealed this' })],
  ['id', aWorryRow({ id: "w'; drop table worries" })],
  ['bodyEnc', aSealedRow({ bodyEnc: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 1) })],
  ['kind', { ...aSealedRow(), kind: 'diary' }],
  ['deleted', tombstoneOf(aSealedRow({ kind: 'milestone' }))],
  ['change', null],
])('the reason for refusing a bad %s names it', async (field, change) => {
  const user = await server.signIn();

  const { results } = await user.sync({ changes: [change] });

  expect(results).toEqual([{ status: 'refused', reason: expect.stringMatching(`^${field}: `) }]);
});

test('one bad record does not hold up the rest', async () => {
  const user = await server.signIn();
  const [before, after] = [aWorryRow(), aSealedRow()];

  await user.sync({ changes: [before, aWorryRow({ probability: -5 }), after] });

  expect((await user.sync()).rows).toEqual([before, after]);
});

test("a record past the account's limit is refused alone", async () => {
  const user = await server.signIn();
  await user.sync({ changes: [aWorryRow()] });

  const { results } = await user.sync({ changes: [aSealedRow(), aWorryRow()] });

  expect(results).toMatchObject([
    { status: 'merged' },
    { status: 'refused', reason: 'The account has reached its limit of 2 records.' },
  ]);
});

test('a full account can still resolve a worry', async () => {
  const user = await server.signIn();
  const worry = aWorryRow();
  await user.sync({ changes: [worry, aWorryRow()] });

  const { results } = await user.sync({ changes: [resolved(worry, 'not')] });

  expect(results).toMatchObject([{ row: { outcome: 'not' } }]);
});

test("ciphertext past the account's limit is refused", async () => {
  const user = await server.signIn();
  await user.sync({ changes: [aSealedRow({ bodyEnc: 'A'.repeat(100) })] });

  const { results } = await user.sync({ changes: [aWorryRow()] });

  expect(results).toMatchObject([{ reason: 'The account has reached its limit of 100 bytes.' }]);
});

test('deleting a record frees its bytes', async () => {
  const user = await server.signIn();
  const large = aSealedRow({ bodyEnc: 'A'.repeat(100) });
  await user.sync({ changes: [large] });
  await user.sync({ changes: [tombstoneOf(large)] });

  const { results } = await user.sync({ changes: [aWorryRow()] });

  expect(results).toMatchObject([{ status: 'merged' }]);
});

test('PUT says when the account is full', async () => {
  const user = await server.signIn();
  await user.sync({ changes: [aWorryRow(), aWorryRow()] });

  const response = await user.request('PUT', '/worries/third', aWorryRow());

  expect([response.statusCode, response.json().code]).toEqual([409, 'account_full']);
});
