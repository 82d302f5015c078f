import { afterAll, beforeEach, expect, test } from 'vitest';

import { aSealedRow, aWorryRow, MONDAY, tombstoneOf, TUESDAY, WEDNESDAY } from '../support/rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => server.services.clock.moveTo(Date.parse(MONDAY)));

const prediction = { category: 'work', probability: 80, deadline: TUESDAY, textEnc: 'c2VhbGVk' };

async function userWithAWorry() {
  const user = await server.signIn();
  await user.request('PUT', '/worries/w-01', prediction);

  return user;
}

test('a bare prediction is saved as a pending worry', async () => {
  const user = await server.signIn();
  const record = { ...prediction, userId: user.accountId, id: 'w-01', status: 'pending' };

  const response = await user.request('PUT', '/worries/w-01', record);

  expect(response.json()).toMatchObject({ ...record, outcome: null });
});

test('a worry saved with PUT reaches the phones', async () => {
  const user = await userWithAWorry();

  expect((await user.sync()).rows).toMatchObject([{ id: 'w-01', ...prediction }]);
});

test('a worry is listed as due once its deadline has passed', async () => {
  const user = await userWithAWorry();
  server.services.clock.moveTo(Date.parse(WEDNESDAY));

  const response = await user.request('GET', '/worries');

  expect(response.json().worries).toMatchObject([{ status: 'due' }]);
});

test('an outcome resolves the worry as it was predicted', async () => {
  const user = await userWithAWorry();
  const rewritten = { ...prediction, probability: 5, outcome: 'happened' };

  const response = await user.request('PUT', '/worries/w-01', rewritten);

  expect(response.json()).toMatchObject({ status: 'resolved', probability: 80 });
});

test('a late repeat of the first PUT does not undo the resolution', async () => {
  const user = await userWithAWorry();
  await user.request('PUT', '/worries/w-01', { ...prediction, outcome: 'happened' });

  const response = await user.request('PUT', '/worries/w-01', prediction);

  expect(response.json().outcome).toBe('happened');
});

test('DELETE leaves a tombstone for the phones', async () => {
  const user = await userWithAWorry();

  await user.request('DELETE', '/worries/w-01');

  expect((await user.sync()).rows).toMatchObject([{ id: 'w-01', deleted: true }]);
});

test('a DELETE that overtakes the PUT still wins', async () => {
  const user = await server.signIn();
  await user.request('DELETE', '/worries/w-01');

  const response = await user.request('PUT', '/worries/w-01', prediction);

  expect([response.statusCode, response.json().code]).toEqual([409, 'worry_deleted']);
});

test('the list holds nothing but live worries', async () => {
  const user = await userWithAWorry();
  await user.sync({ changes: [aSealedRow({ id: 'w-01' }), tombstoneOf(aWorryRow())] });

  const response = await user.request('GET', '/worries');

  expect(response.json().worries).toMatchObject([{ id: 'w-01', ...prediction }]);
});

test.each([
  ['limit=2', ['a', 'b'], 'b'],
  ['limit=2&after=b', ['c', 'd'], null],
  ['after=d', [], null],
])('the page for ?%s is %j', async (query, ids, next) => {
  const user = await server.signIn();
  await user.sync({ changes: ['c', 'a', 'd', 'b'].map((id) => aWorryRow({ id })) });

  const response = await user.request('GET', `/worries?${query}`);

  expect(response.json()).toMatchObject({ worries: ids.map((id) => ({ id })), next });
});

test.each([
  ['probability', 'PUT', '/worries/w-01', { ...prediction, probability: 101 }],
  ['deadline', 'PUT', '/worries/w-01', { ...prediction, deadline: 'tomorrow' }],
  ['textEnc', 'PUT', '/worries/w-01', { ...prediction, textEnc: undefined }],
  ['outcome', 'PUT', '/worries/w-01', { ...prediction, status: 'resolved' }],
  ['outcome', 'PUT', '/worries/w-01', { ...prediction, resolvedAt: TUESDAY }],
  ['id', 'DELETE', '/worries/not%20an%20id', undefined],
  ['limit', 'GET', '/worries?limit=101', undefined],
] as const)('a bad %s gets a 400 that names it', async (field, method, url, body) => {
  const user = await server.signIn();

  const response = await user.request(method, url, body);

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toMatch(new RegExp(`^${field}: `));
});
