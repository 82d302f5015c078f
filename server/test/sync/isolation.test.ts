import { afterAll, expect, test } from 'vitest';

import { aSealedRow, aWorryRow, resolved, tombstoneOf, WEDNESDAY } from '../support/rows';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const worry = aWorryRow({ id: 'same-id' });
const session = aSealedRow({ id: 'same-id' });

async function twoUsers() {
  const [owner, stranger] = await Promise.all([server.signIn(), server.signIn()]);
  await owner.sync({ changes: [worry, session] });

  return { owner, stranger };
}

test("a pull holds none of another user's rows", async () => {
  const { stranger } = await twoUsers();
  const own = [aWorryRow(), aWorryRow()];
  await stranger.sync({ changes: own });

  expect((await stranger.sync()).rows).toEqual(own);
});

test("the list holds none of another user's worries", async () => {
  const { owner, stranger } = await twoUsers();

  const response = await stranger.request('GET', `/worries?userId=${owner.accountId}`);

  expect(response.json().worries).toEqual([]);
});

test("a change is never merged with another user's row of the same id", async () => {
  const { stranger } = await twoUsers();
  const own = { ...worry, textEnc: 'bWluZQ==' };

  const { results } = await stranger.sync({ changes: [own] });

  expect(results).toEqual([{ status: 'merged', row: own }]);
});

const aSync = { epoch: null, cursor: 0, changes: [] };
const edits = [resolved(worry, 'not'), { ...session, updatedAt: WEDNESDAY }];

test.each([
  ['POST', '/sync', { ...aSync, changes: edits }],
  ['POST', '/sync', { ...aSync, changes: [tombstoneOf(worry), tombstoneOf(session)] }],
  ['POST', '/sync', { ...aSync, preferences: { blurEnabled: false } }],
  ['PUT', '/worries/same-id', resolved(worry, 'not')],
  ['DELETE', '/worries/same-id', {}],
  ['PUT', '/account/key', { keyId: '0123456789abcdef', replaces: null }],
  ['POST', '/auth/sign-out', {}],
  ['DELETE', '/account', {}],
] as const)("%s %s changes nothing of another user's", async (method, url, body) => {
  const { owner, stranger } = await twoUsers();
  const before = await owner.sync();

  const response = await stranger.request(method, url, { ...body, userId: owner.accountId });

  expect(response.statusCode).toBeLessThan(300);
  expect(await owner.sync()).toEqual(before);
});
