import { screen } from '@testing-library/react-native';

import { happen, tap, type } from '../../../test/support/app/gestures';
import { openApp, openFreshInstall } from '../../../test/support/app/open-app';

test('onboarding is blurred too, since it holds a first worry', async () => {
  const { lifecycle } = await openFreshInstall();

  await happen(() => lifecycle.become('inactive'));

  expect(screen.getByLabelText('Blurred for privacy')).toBeOnTheScreen();
});

test('the blur lifts when the app is back in front', async () => {
  const { lifecycle } = await openApp();
  await happen(() => lifecycle.become('background'));

  await happen(() => lifecycle.become('active'));

  expect(screen.queryByLabelText('Blurred for privacy')).toBeNull();
});

test('the screen under the blur keeps what was typed', async () => {
  const { lifecycle } = await openApp({ at: '/settings/enter-code' });
  await type('Your recovery code', '000G');

  await happen(() => lifecycle.become('background'));

  expect(screen.getByDisplayValue('000G')).toBeOnTheScreen();
});

test('with the blur off, nothing covers the app', async () => {
  const { lifecycle } = await openApp({ preferences: { blurEnabled: false } });

  await happen(() => lifecycle.become('background'));

  expect(screen.queryByLabelText('Blurred for privacy')).toBeNull();
});

test("switching the blur off releases the system's protection", async () => {
  const { screenPrivacy } = await openApp({ at: '/settings' });

  await tap('Privacy blur', 'switch');

  expect(screenPrivacy.isProtecting()).toBe(false);
});
