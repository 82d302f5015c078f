import { aWorry, TOMORROW } from '@predictions/core/test/support/worries';
import { SYSTEM_SETTINGS } from '@predictions/dev-mobile/stand-ins/links';
import { screen } from '@testing-library/react-native';

import { tap } from '../../../../test/support/app/gestures';
import { writeWorry } from '../../../../test/support/app/journeys';
import { openFreshInstall } from '../../../../test/support/app/open-app';
import { leaveAndReturn, openWithPermission } from './steps';

const OFFER = 'Want a reminder?';
const DENIED = 'Notifications are off for this app';
const JUST_SAVED = { worries: [aWorry({ id: 'this' })], at: '/worries/this/saved' };
const IN_SETTINGS = { worries: [aWorry()], at: '/settings' };

test('the reason comes before the system asks', async () => {
  const { notifications } = await openWithPermission('askable', JUST_SAVED);

  await screen.findByText(OFFER);

  expect(await notifications.permission()).toBe('askable');
});

test('accepting the offer schedules the reminder', async () => {
  const { notifications } = await openWithPermission('askable', JUST_SAVED);

  await tap('Remind me');

  expect(notifications.scheduled()[0].at).toBe(TOMORROW);
});

test("onboarding's worry gets its reminder before there is an account", async () => {
  const { notifications } = await openFreshInstall({ at: '/onboarding/worry' });
  await writeWorry('I will sleep through my alarm');
  await tap('Save');

  await tap('Remind me');

  expect(notifications.scheduled()[0].at).toBe(TOMORROW);
});

test('an offer that was declined is not made again', async () => {
  const app = await openWithPermission('askable', JUST_SAVED);
  await tap('No thanks');

  await app.restart(JUST_SAVED);

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('one no to the system is enough, even where it would ask again', async () => {
  const { notifications } = await openWithPermission('askable', JUST_SAVED);
  notifications.answerWith('askable');

  await tap('Remind me');

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('the offer returns when the system has forgotten a yes', async () => {
  const app = await openWithPermission('askable', JUST_SAVED);
  await tap('Remind me');

  app.notifications.setPermission('askable');
  await app.restart(JUST_SAVED);

  expect(await screen.findByText(OFFER)).toBeOnTheScreen();
});

test.each([
  ['once permission is granted', 'granted', true],
  ['once permission is denied', 'denied', true],
  ['while reminders are off', 'askable', false],
])('there is no offer %s', async (_, permission, remindersEnabled) => {
  await openWithPermission(permission, { ...JUST_SAVED, preferences: { remindersEnabled } });

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('Settings can ask for permission', async () => {
  const { notifications } = await openWithPermission('askable', IN_SETTINGS);

  await tap('Allow notifications');

  expect(notifications.scheduled()[0].at).toBe(TOMORROW);
});

test("after a denial, Settings leads to the system's settings", async () => {
  const { links } = await openWithPermission('denied', IN_SETTINGS);

  await tap(DENIED);

  expect(links.opened).toEqual([SYSTEM_SETTINGS]);
});

async function allowInSystemSettings() {
  const app = await openWithPermission('denied', { ...IN_SETTINGS, online: false });
  await screen.findByText(DENIED);

  app.notifications.setPermission('granted');
  await leaveAndReturn(app);

  return app;
}

test("permission given in the system's settings brings the reminders", async () => {
  const { notifications } = await allowInSystemSettings();

  expect(notifications.scheduled()[0].at).toBe(TOMORROW);
});

test("permission given in the system's settings takes the warning away", async () => {
  await allowInSystemSettings();

  expect(screen.queryByText(DENIED)).toBeNull();
});
