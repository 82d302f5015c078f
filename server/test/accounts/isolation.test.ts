import { afterAll, expect, test } from 'vitest';

import { anEstablishedUser } from '../support/established-user';
import { startTestServer } from '../support/test-server';
import type { TestUser } from '../support/test-user';

const server = await startTestServer();
afterAll(server.stop);

function everythingReadBy(user: TestUser) {
  const urls = ['/worries', '/entitlement', '/invitations', '/weekly-email'];

  return Promise.all(urls.map(async (url) => (await user.request('GET', url)).json()));
}

test("a newcomer reads nothing of another user's", async () => {
  await anEstablishedUser(server);

  expect(await everythingReadBy(await server.signIn())).toMatchObject([
    { worries: [] },
    { status: 'none' },
    { joined: 0 },
    { address: null },
  ]);
});

test("one account's whole life changes nothing of another's", async () => {
  const owner = await anEstablishedUser(server);
  const before = await everythingReadBy(owner);

  const stranger = await anEstablishedUser(server);
  await stranger.request('DELETE', '/weekly-email');
  await stranger.request('DELETE', '/account');

  expect(await everythingReadBy(owner)).toEqual(before);
});
