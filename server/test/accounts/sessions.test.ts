import type { SessionTokens } from '@predictions/core';
import { DEV_LIMITS } from '@predictions/dev-server/dev-services';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { tablesHolding } from '../support/tables-holding';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ limits: { ...DEV_LIMITS, sessionsPerAccount: 2 } });
afterAll(server.stop);
afterEach(() => vi.useRealTimers());

async function refreshed(tokens: SessionTokens): Promise<SessionTokens> {
  return (await server.refresh(tokens)).json();
}

async function statusWith(sessionToken: string) {
  const headers = { authorization: `Bearer ${sessionToken}` };

  return (await server.app.inject({ url: '/worries', headers })).statusCode;
}

function wait(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds);
}

test('a session token expires', async () => {
  const user = await server.signIn();

  wait(DEV_LIMITS.sessionTokenLifetime);

  expect(await statusWith(user.sessionToken)).toBe(401);
});

test('a refresh replaces an expired session token', async () => {
  const user = await server.signIn();
  wait(DEV_LIMITS.sessionTokenLifetime);

  const { sessionToken } = await refreshed(user);

  expect(await statusWith(sessionToken)).toBe(200);
});

test.each([
  ['account', 0],
  ['expiry', 1],
  ['secret', 2],
])("a session token with another token's %s is refused", async (_part, index) => {
  const parts = (await server.signIn()).sessionToken.split('.');
  wait(1);
  parts[index] = (await server.signIn()).sessionToken.split('.')[index];

  expect(await statusWith(parts.join('.'))).toBe(401);
});

test("an account's id has one spelling in its tokens", async () => {
  const user = await server.signIn();

  const response = await server.refresh({ ...user, accountId: user.accountId.toUpperCase() });

  expect(response.json().sessionToken).toContain(user.accountId);
});

test('a refresh token is no session token', async () => {
  const user = await server.signIn();

  expect(await statusWith(user.refreshToken)).toBe(401);
});

test("a refresh token does not open another user's account", async () => {
  const [user, other] = await Promise.all([server.signIn(), server.signIn()]);

  const response = await server.refresh({ ...user, accountId: other.accountId });

  expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const user = await server.signIn();
  await server.refresh(user);

  expect((await server.refresh(user)).statusCode).toBe(200);
});

test('a refresh that arrives after its own retry does not sign the phone out', async () => {
  const user = await server.signIn();
  const kept = await refreshed(user);

  await server.refresh(user);

  expect((await server.refresh(kept)).statusCode).toBe(200);
});

test('a refresh token stops working once its successor is used', async () => {
  const user = await server.signIn();

  await server.refresh(await refreshed(user));

  expect((await server.refresh(user)).statusCode).toBe(401);
});

test('a refresh token that goes unused expires', async () => {
  const user = await server.signIn();

  wait(DEV_LIMITS.refreshTokenLifetime);

  expect((await server.refresh(user)).statusCode).toBe(401);
});

test.each(['sessionToken', 'refreshToken'] as const)('no table holds a %s', async (token) => {
  const user = await server.signIn();

  expect(await tablesHolding(server.database, user[token])).toEqual([]);
});

test('signing out revokes both tokens at once', async () => {
  const user = await server.signIn();

  await user.request('POST', '/auth/sign-out');

  expect(await statusWith(user.sessionToken)).toBe(401);
  expect((await server.refresh(user)).statusCode).toBe(401);
});

test('signing out leaves the other phone signed in', async () => {
  const phone = await server.signIn();
  const otherPhone = await server.signIn({ identityToken: phone.identityToken });

  await phone.request('POST', '/auth/sign-out');

  expect(await statusWith(otherPhone.sessionToken)).toBe(200);
});

test('one session too many ends the one that has gone unused the longest', async () => {
  const inUse = await server.signIn();
  const unused = await server.signIn({ identityToken: inUse.identityToken });
  wait(1);
  await server.refresh(inUse);

  await server.signIn({ identityToken: inUse.identityToken });

  expect(await statusWith(unused.sessionToken)).toBe(401);
  expect(await statusWith(inUse.sessionToken)).toBe(200);
});
