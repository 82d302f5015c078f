import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { sessionsIn } from '../../../../test/support/app/exercises';
import { choose, goBack, happen, tap } from '../../../../test/support/app/gestures';
import { openApp, openFreshInstall } from '../../../../test/support/app/open-app';

async function startFromHome() {
  const app = await openApp();
  await tap('Breathe');

  return app;
}

const wait = (app, seconds) => happen(() => app.clock.advance({ seconds }));
const heading = (name) => screen.getByRole('heading', { name });

test.each([
  ['/', 'Breathe'],
  ['/help', 'Box breathing'],
])('from %s, one tap starts the first breath', async (at, button) => {
  await openApp({ at });

  await tap(button);

  expect(heading('Breathe in')).toBeOnTheScreen();
});

test('leaving out the holds starts again without them', async () => {
  const app = await startFromHome();
  await wait(app, 7);

  await tap('Leave out the holds');
  await wait(app, 4);

  expect(heading('Breathe out')).toBeOnTheScreen();
  expect(screen.getByText('1:56 left')).toBeOnTheScreen();
});

test('the phase follows the clock, however many ticks were missed', async () => {
  const app = await startFromHome();

  await wait(app, 5 * 16 + 9);

  expect(heading('Breathe out')).toBeOnTheScreen();
});

test('each phase is marked by one haptic tap', async () => {
  const app = await startFromHome();

  await wait(app, 2);
  await wait(app, 2);

  expect(app.haptics.taps()).toBe(2);
});

test('each phase is announced to a screen reader', async () => {
  const app = await startFromHome();

  await wait(app, 4);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Hold');
});

test('time in the background does not count', async () => {
  const app = await startFromHome();
  await wait(app, 5);

  await happen(() => app.lifecycle.become('background'));
  await wait(app, 20);
  await happen(() => app.lifecycle.become('active'));
  await tap('Resume');

  expect(screen.getByText('2:03 left')).toBeOnTheScreen();
});

test('opening crisis help pauses it', async () => {
  await startFromHome();

  await happen(() => router.navigate('/help'));
  await goBack();

  expect(heading('Paused')).toBeOnTheScreen();
});

test('the screen is kept awake while it runs', async () => {
  const app = await startFromHome();

  expect(app.keepAwake.isHeld()).toBe(true);
});

test.each([
  ['pausing', () => tap('Pause')],
  ['leaving', goBack],
])('%s lets the screen sleep again', async (_, stop) => {
  const app = await startFromHome();

  await stop();

  expect(app.keepAwake.isHeld()).toBe(false);
});

test('leaving early logs it as not completed', async () => {
  const app = await startFromHome();

  await goBack();

  expect(sessionsIn(app)).toMatchObject([{ techniqueId: 'breathing', completed: false }]);
});

test('breathing to the end logs a session with its ratings', async () => {
  const app = await openApp({ at: '/breathing' });
  await choose('1 min');
  await choose('7 of 10');
  await tap('Start');

  await wait(app, 64);
  await choose('0 of 10');

  expect(sessionsIn(app)).toMatchObject([{ completed: true, distressBefore: 7, distressAfter: 0 }]);
});

test('the version without holds is remembered', async () => {
  const first = await openApp({ at: '/breathing' });
  await tap('Without holds', 'switch');
  const app = await first.restart({ at: '/breathing' });

  await tap('Start');
  await wait(app, 4);

  expect(heading('Breathe out')).toBeOnTheScreen();
});

test('it works signed out', async () => {
  const app = await openFreshInstall({ at: '/breathing' });

  await tap('Start');
  await wait(app, 128);

  expect(heading('Let your breath find its own pace')).toBeOnTheScreen();
});
