import { randomUUID } from 'node:crypto';

import { REFUSED_IDENTITY_TOKEN } from '@predictions/dev-server/stand-ins/identity-verifier';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import { aSignIn } from '../support/test-user';

const server = await startTestServer();
afterAll(server.stop);

test('a second phone signs in to the same account', async () => {
  const first = await server.signIn();

  const second = await server.signIn({ identityToken: first.identityToken });

  expect(second.accountId).toBe(first.accountId);
});

test('first sign-ins that arrive together make one account', async () => {
  const identityToken = randomUUID();

  const phones = await Promise.all(
    Array.from({ length: 8 }, () => server.signIn({ identityToken })),
  );

  expect(new Set(phones.map((phone) => phone.accountId)).size).toBe(1);
});

test('the same subject on the other platform is another person', async () => {
  const google = await server.signIn({ provider: 'google' });

  const apple = await server.signIn({ provider: 'apple', identityToken: google.identityToken });

  expect(apple.accountId).not.toBe(google.accountId);
});

test('an identity token that proves nothing fails the sign-in', async () => {
  const body = aSignIn({ identityToken: REFUSED_IDENTITY_TOKEN });

  const response = await server.app.inject({ method: 'POST', url: '/auth/sign-in', body });

  expect([response.statusCode, response.json().code]).toEqual([401, 'sign_in_failed']);
});

test('an account that the server has never heard of is not taken for a deleted one', async () => {
  const body = aSignIn({ lastAccountId: randomUUID() });

  const response = await server.app.inject({ method: 'POST', url: '/auth/sign-in', body });

  expect(response.statusCode).toBe(200);
});
