import { createHash } from 'node:crypto';

import { REFUSED_IDENTITY_TOKEN } from '@predictions/dev-server/stand-ins/identity-verifier';
import { aPrediction } from '@predictions/mobile/test/data/support/records';
import { expect, test, vi } from 'vitest';

import { online, syncOnce } from './support/syncing';
import { expireIdentityToken } from './support/wire';
import { startWorld } from './support/world';

const { aSignedOutPhone } = await startWorld();

test.each([
  ['approve', 'signedIn'],
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
] as const)('a sheet that ends in "%s" gives "%s"', async (answer, result) => {
  const phone = await aSignedOutPhone();
  phone.device.auth.answerWith(answer);

  expect(await online(phone, () => phone.app.signIn('apple'))).toBe(result);
});

test('a sign-in that the server refuses has failed', async () => {
  const phone = await aSignedOutPhone({ user: REFUSED_IDENTITY_TOKEN });

  expect(await online(phone, () => phone.app.signIn('apple'))).toBe('failed');
});

test('a sign-in that the server refuses opens no account', async () => {
  const phone = await aSignedOutPhone({ user: REFUSED_IDENTITY_TOKEN });

  await online(phone, () => phone.app.signIn('apple'));

  expect(phone.isSignedIn()).toBe(false);
});

test('the platform is given the hash of the nonce that the server is given', async () => {
  const phone = await aSignedOutPhone();
  const sheet = vi.spyOn(phone.device.auth, 'signIn');

  await online(phone, () => phone.app.signIn('apple'));

  const [{ nonce }] = phone.wire.sentTo('/auth/sign-in');
  expect(sheet).toHaveBeenCalledWith('apple', createHash('sha256').update(nonce).digest('hex'));
});

test('a double tap signs in once', async () => {
  const phone = await aSignedOutPhone();

  await online(phone, () => Promise.all([phone.app.signIn('apple'), phone.app.signIn('apple')]));

  expect(phone.wire.sentTo('/auth/sign-in')).toHaveLength(1);
});

test('an unreachable server does not keep anyone out', async () => {
  const phone = await aSignedOutPhone();

  await phone.app.signIn('apple');

  expect(phone.sessionState().status).toBe('connecting');
});

async function aPostponedSignInThatGotThrough() {
  const phone = await aSignedOutPhone();
  await phone.app.signIn('apple');
  phone.journal.logWorry(aPrediction());
  await phone.restart();
  await syncOnce(phone);

  return phone;
}

test("the server's half of sign-in is finished later, even after a restart", async () => {
  const phone = await aPostponedSignInThatGotThrough();

  expect(phone.sessionState().status).toBe('connected');
});

test('what was written during a postponed sign-in is sent after it', async () => {
  const phone = await aPostponedSignInThatGotThrough();

  expect(phone.syncState().waiting).toBe(0);
});

async function aPostponedSignInThatExpired() {
  const phone = await aSignedOutPhone();
  phone.wire.next('/auth/sign-in', expireIdentityToken);
  await phone.app.signIn('apple', { inviteCode: 'FRIEND42' });
  phone.journal.logWorry(aPrediction());
  await syncOnce(phone);

  return phone;
}

test('a postponed sign-in that has expired asks for sign-in', async () => {
  const phone = await aPostponedSignInThatExpired();

  expect(phone.sessionState().status).toBe('needsSignIn');
});

test('the journal outlives a postponed sign-in that has expired', async () => {
  const phone = await aPostponedSignInThatExpired();

  expect(phone.journal.worries()).toHaveLength(1);
});

test('an invite code outlives a postponed sign-in that has expired', async () => {
  const phone = await aPostponedSignInThatExpired();

  await online(phone, () => phone.app.signIn('apple'));

  expect(phone.wire.sentTo('/auth/sign-in')[1]).toMatchObject({ inviteCode: 'FRIEND42' });
});
