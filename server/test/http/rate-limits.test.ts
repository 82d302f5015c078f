import { MINUTE } from '@predictions/core';
import { DEV_LIMITS } from '@predictions/dev-server/dev-services';
import { afterEach, expect, test, vi } from 'vitest';

import { serverForThisTest } from '../support/test-server';
import { aSignIn } from '../support/test-user';

afterEach(() => vi.useRealTimers());

async function anAccountAtItsLimit() {
  const limits = { ...DEV_LIMITS, requestsPerMinutePerAccount: 1 };
  const server = await serverForThisTest({ limits });
  const user = await server.signIn();
  await user.sync();

  return { server, user };
}

test('a request past the limit is told when to try again', async () => {
  vi.setSystemTime(Date.now());
  const { user } = await anAccountAtItsLimit();

  const response = await user.request('GET', '/worries');

  expect([response.statusCode, response.json().code]).toEqual([429, 'too_many_requests']);
  expect(response.headers['retry-after']).toBe('60');
});

test('the limit lifts after a minute', async () => {
  const { user } = await anAccountAtItsLimit();

  vi.setSystemTime(Date.now() + MINUTE);

  expect((await user.request('GET', '/worries')).statusCode).toBe(200);
});

test("one account's requests do not count against another's", async () => {
  const { server } = await anAccountAtItsLimit();
  const other = await server.signIn();

  expect((await other.request('GET', '/worries')).statusCode).toBe(200);
});

test('sign-ins have a limit of their own', async () => {
  const limits = { ...DEV_LIMITS, signInsPerMinutePerAddress: 1 };
  const { app, signIn } = await serverForThisTest({ limits });
  await signIn();

  const response = await app.inject({ method: 'POST', url: '/auth/sign-in', body: aSignIn() });

  expect(response.statusCode).toBe(429);
});

test.each([
  ['callers behind a trusted proxy are counted apart', ['127.0.0.1'], 401],
  ['a caller cannot dodge the limit by claiming another address', [], 429],
])('%s', async (_idea, trustedProxies, status) => {
  const limits = { ...DEV_LIMITS, requestsPerMinutePerAddress: 1 };
  const { app } = await serverForThisTest({ limits, trustedProxies });
  await app.inject({ url: '/worries', headers: { 'x-forwarded-for': '192.0.2.1' } });

  const response = await app.inject({
    url: '/worries',
    headers: { 'x-forwarded-for': '192.0.2.2' },
  });

  expect(response.statusCode).toBe(status);
});
