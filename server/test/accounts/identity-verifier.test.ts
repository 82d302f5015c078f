import { hash } from 'node:crypto';

import { SECOND } from '@predictions/core';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { createIdentityVerifier } from '../../src/accounts/identity-verifier';
import { APPLE, GOOGLE } from '../../src/accounts/signed-tokens';
import { loopbackServer } from '../support/loopback-server';

const NONCE = 'the nonce that the phone made';

const platform = new OAuth2Server();
await platform.issuer.keys.generate('RS256', { kid: 'first' });
await platform.start(0, '127.0.0.1');
afterAll(() => platform.stop());
afterEach(() => vi.useRealTimers());

function aVerifier(keysUrl = `http://127.0.0.1:${platform.address().port}/jwks`) {
  const verifier = createIdentityVerifier({
    apple: { ...APPLE, keysUrl, audiences: ['com.example.predictions'] },
    google: { ...GOOGLE, keysUrl, audiences: ['web-client', 'ios-client'] },
  });

  return (identityToken: string, provider: 'apple' | 'google' = 'apple') =>
    verifier.subjectOf({ provider, identityToken, nonce: NONCE });
}

function aToken(claims = {}, kid = 'first') {
  const fromApple = {
    iss: 'https://appleid.apple.com',
    aud: 'com.example.predictions',
    sub: 'someone',
    nonce: hash('sha256', NONCE),
  };

  return platform.issuer.buildToken({
    kid,
    scopesOrTransform: (_header, payload) => Object.assign(payload, fromApple, claims),
  });
}

test.each([
  ['apple', {}],
  ['google', { iss: 'https://accounts.google.com', aud: 'web-client' }],
  ['google', { iss: 'accounts.google.com', aud: 'ios-client' }],
] as const)('a token from %s with %o gives its subject', async (provider, claims) => {
  expect(await aVerifier()(await aToken(claims), provider)).toBe('someone');
});

test.each([
  ['that has expired', { exp: Math.floor(Date.now() / SECOND) - 60 }],
  ['that never expires', { exp: undefined }],
  ['for another app', { aud: 'com.example.other' }],
  ['from the other platform', { iss: 'https://accounts.google.com' }],
  ['from another attempt', { nonce: hash('sha256', 'another nonce') }],
  ['that shows its nonce in the clear', { nonce: NONCE }],
  ['without a nonce', { nonce: undefined }],
  ['without a subject', { sub: undefined }],
])('a token %s is refused', async (_name, claims) => {
  expect(await aVerifier()(await aToken(claims))).toBeNull();
});

test.each(['first', 'unknown'])('a forged token with the key id "%s" is refused', async (kid) => {
  const { privateKey } = await generateKeyPair('RS256');
  const forged = await new SignJWT(decodeJwt(await aToken()))
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(privateKey);

  expect(await aVerifier()(forged)).toBeNull();
});

test('an unsigned token is refused', async () => {
  const unsigned = new UnsecuredJWT(decodeJwt(await aToken())).encode();

  expect(await aVerifier()(unsigned)).toBeNull();
});

test('text that is no token is refused', async () => {
  expect(await aVerifier()('first')).toBeNull();
});

test('a key that was rotated a second after the last fetch is picked up', async () => {
  const verify = aVerifier();
  await verify(await aToken());

  vi.setSystemTime(Date.now() + SECOND);
  await platform.issuer.keys.generate('RS256', { kid: 'second' });

  expect(await verify(await aToken({}, 'second'))).toBe('someone');
});

test("the platform's keys are fetched once for many sign-ins", async () => {
  const keys = await loopbackServer({ body: { keys: platform.issuer.keys.toJSON() } });
  const verify = aVerifier(keys.address);

  await verify(await aToken());
  await verify(await aToken());

  expect(keys.requests).toHaveLength(1);
});

test('an outage at the platform is not mistaken for a bad token', async () => {
  const outage = await loopbackServer({ status: 500 });

  await expect(aVerifier(outage.address)(await aToken())).rejects.toMatchObject({ status: 503 });
});
