import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';

import { createAppleTokens } from '../../src/accounts/apple-tokens';
import { loopbackServer } from '../support/loopback-server';
import { serverForThisTest } from '../support/test-server';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const client = { bundleId: 'com.example.predictions', teamId: 'TEAM', keyId: 'KEY', privateKey };

async function signInWithApple(answer: object = { body: { refresh_token: 'from-apple' } }) {
  const apple = await loopbackServer(answer);
  const server = await serverForThisTest({ appleTokens: createAppleTokens(client, apple.address) });
  const user = await server.signIn({ provider: 'apple', authorizationCode: 'a&code=1' });

  function formSentTo(path: string) {
    const request = apple.requests.find((sent) => sent.path === path);
    return Object.fromEntries(new URLSearchParams(request?.body));
  }

  return { user, formSentTo };
}

test('the authorization code is exchanged at sign-in', async () => {
  const { formSentTo } = await signInWithApple();

  expect(formSentTo('/auth/token')).toEqual({
    client_id: 'com.example.predictions',
    client_secret: expect.any(String),
    grant_type: 'authorization_code',
    code: 'a&code=1',
  });
});

test("the client secret is signed with the team's key", async () => {
  const { formSentTo } = await signInWithApple();

  expect(await jwtVerify(formSentTo('/auth/token').client_secret, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'com.example.predictions', aud: 'https://appleid.apple.com' },
  });
});

test("deleting the account revokes Apple's token", async () => {
  const { user, formSentTo } = await signInWithApple();

  await user.request('DELETE', '/account');

  expect(formSentTo('/auth/revoke')).toMatchObject({
    token: 'from-apple',
    token_type_hint: 'refresh_token',
  });
});

test('a code that Apple refuses does not block sign-in', async () => {
  const { user } = await signInWithApple({ status: 400, body: { error: 'invalid_grant' } });

  expect((await user.sync()).accountId).toBe(user.accountId);
});

test('a revocation that Apple refuses is an error', async () => {
  const apple = await loopbackServer({ status: 400, body: { error: 'invalid_client' } });

  const revoking = createAppleTokens(client, apple.address).revoke('from-apple');

  await expect(revoking).rejects.toMatchObject({ code: 'HTTP_400' });
});
