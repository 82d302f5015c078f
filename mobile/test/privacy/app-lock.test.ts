import { createStandInBiometrics } from '@predictions/dev-mobile/stand-ins/biometrics';
import { setImmediate as settle } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { APP_LOCK_ENABLED, createAppLock } from '../../src/features/privacy/app-lock';
import { anOfflinePhone } from '../data/support/test-phone';

/** The app just launched, with every prompt ending in `answer`. */
async function aLock({ enabled = true, answer = 'confirmed' } = {}) {
  const { account, device } = await anOfflinePhone();
  const { local } = account;
  const biometrics = createStandInBiometrics();
  const onNoPasscode = vi.fn();
  local.set(APP_LOCK_ENABLED, enabled);
  biometrics.answerWith(answer);

  const lock = createAppLock({ ...device, biometrics }, { local, onNoPasscode });
  lock.watch();
  await settle();

  async function become(...presences) {
    presences.forEach((presence) => device.lifecycle.become(presence));
    await settle();
  }

  const isLocked = () => lock.state.getState().isLocked;
  return { lock, local, biometrics, onNoPasscode, become, isLocked };
}

function anOpenPrompt() {
  let resolveAnswer;
  const answer = new Promise((resolve) => (resolveAnswer = resolve));

  function close(check) {
    resolveAnswer(check);
    return settle();
  }

  return { answer, close };
}

test.each([
  ['confirmed', false],
  ['declined', true],
  ['noPasscode', false],
])('after a launch whose prompt ends as %s, locked is %s', async (answer, locked) => {
  const { isLocked } = await aLock({ answer });

  expect(isLocked()).toBe(locked);
});

test('leaving the app locks it', async () => {
  const { become, isLocked } = await aLock();

  await become('inactive', 'background');

  expect(isLocked()).toBe(true);
});

test('coming back asks again', async () => {
  const { become, biometrics } = await aLock();

  await become('background', 'active');

  expect(biometrics.asked).toHaveLength(2);
});

test('a lock that is off never asks', async () => {
  const { become, biometrics } = await aLock({ enabled: false });

  await become('background', 'active');

  expect(biometrics.asked).toEqual([]);
});

test.each([
  ['Face ID', 'confirmed', 'inactive'],
  ['Face ID', 'declined', 'inactive'],
  ["Android's passcode screen", 'confirmed', 'background'],
  ["Android's passcode screen", 'declined', 'background'],
])('%s, once %s, does not lead to another prompt', async (_prompt, check, presence) => {
  const prompt = anOpenPrompt();
  const { become, biometrics } = await aLock({ answer: prompt.answer });
  await become(presence);

  await prompt.close(check);
  await become('active');

  expect(biometrics.asked).toHaveLength(1);
});

test('a prompt that fails to open leaves the app locked', async () => {
  const { become, biometrics, isLocked } = await aLock();
  biometrics.answerWith(Promise.reject(new Error('There is no activity.')));

  await become('background', 'active');

  expect(isLocked()).toBe(true);
});

test('only the owner can turn the lock off', async () => {
  const { lock, local, biometrics } = await aLock();
  biometrics.answerWith('declined');

  await lock.setEnabled(false);

  expect(local.get(APP_LOCK_ENABLED)).toBe(true);
});

test('the lock cannot be turned on without a passcode', async () => {
  const { lock, local } = await aLock({ enabled: false, answer: 'noPasscode' });

  await lock.setEnabled(true);

  expect(local.get(APP_LOCK_ENABLED)).toBe(false);
});

test('someone who removed their passcode is told once that the lock is off', async () => {
  const { become, onNoPasscode } = await aLock({ answer: 'noPasscode' });

  await become('background', 'active');

  expect(onNoPasscode).toHaveBeenCalledOnce();
});
