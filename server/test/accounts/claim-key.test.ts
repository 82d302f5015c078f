import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

const server = await startTestServer();
afterAll(server.stop);

const FIRST_KEY = '1111111111111111';
const SECOND_KEY = '2222222222222222';

async function claim(user: TestUser, keyId: string, replaces: string | null) {
  return (await user.request('PUT', '/account/key', { keyId, replaces })).json().keyId;
}

test('a sync tells every phone which key was claimed', async () => {
  const user = await server.signIn();

  await claim(user, FIRST_KEY, null);

  expect((await user.sync()).keyId).toBe(FIRST_KEY);
});

test('a claim that does not know of the current key loses', async () => {
  const user = await server.signIn();
  await claim(user, FIRST_KEY, null);

  expect(await claim(user, SECOND_KEY, null)).toBe(FIRST_KEY);
});

test('a claim that names the current key replaces it', async () => {
  const user = await server.signIn();
  await claim(user, FIRST_KEY, null);

  expect(await claim(user, SECOND_KEY, FIRST_KEY)).toBe(SECOND_KEY);
});

test('two phones that claim at once hear of the same winner', async () => {
  const user = await server.signIn();

  const winners = await Promise.all([claim(user, FIRST_KEY, null), claim(user, SECOND_KEY, null)]);

  const { keyId } = await user.sync();
  expect(winners).toEqual([keyId, keyId]);
});
