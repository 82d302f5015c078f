import { aWorry } from '@predictions/core/test/support/worries';
import { createStandInBiometrics } from '@predictions/dev-mobile/stand-ins/biometrics';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { happen, tap } from '../../../test/support/app/gestures';
import { openApp } from '../../../test/support/app/open-app';
import { APP_LOCK_ENABLED } from '../../src/features/privacy/app-lock';

const WORDS = 'The scan will show something';
const worry = aWorry({ text: WORDS });
const worryLink = `/worries/${worry.id}`;

/** In the hands of someone who is not its owner. */
function openLockedApp(options) {
  const biometrics = createStandInBiometrics();
  biometrics.answerWith('declined');

  return openApp({
    worries: [worry],
    prepare: ({ local }) => local.set(APP_LOCK_ENABLED, true),
    services: { biometrics },
    ...options,
  });
}

test('a lock turned on in Settings is there at the next launch', async () => {
  const app = await openApp({ at: '/settings' });
  await tap('App lock', 'switch');
  app.biometrics.answerWith('declined');

  await app.restart();

  expect(screen.getByText('Predictions is locked')).toBeOnTheScreen();
});

test.each(['/', worryLink])('a locked launch at %s gives a screen reader no words', async (at) => {
  await openLockedApp({ at });

  expect(screen.queryByText(WORDS)).toBeNull();
});

test('a link that arrives while the app is locked shows nothing', async () => {
  await openLockedApp();

  await happen(() => router.navigate(worryLink));

  expect(screen.queryByText(WORDS)).toBeNull();
});

test('unlocking shows the worry that a link asked for', async () => {
  const { biometrics } = await openLockedApp({ at: worryLink });
  biometrics.answerWith('confirmed');

  await tap('Unlock');

  expect(screen.getByText(WORDS)).toBeOnTheScreen();
});

test('crisis help opens without unlocking', async () => {
  await openLockedApp();

  await tap('Crisis help');

  expect(screen.getByText(/local emergency services/)).toBeOnTheScreen();
});

test('grounding can be followed without unlocking', async () => {
  await openLockedApp();

  await tap('Crisis help');

  expect(screen.getByText('Five things you can see')).toBeOnTheScreen();
});

test("the lock screen's crisis help leaves out the safety plan", async () => {
  await openLockedApp({ at: '/help' });

  await tap('Crisis help');

  expect(screen.queryByText(/safety plan/i)).toBeNull();
});

test('the lock hides the app switcher even with the blur off', async () => {
  const { screenPrivacy } = await openLockedApp({ preferences: { blurEnabled: false } });

  expect(screenPrivacy.isProtecting()).toBe(true);
});
