import { aDueWorry, aWorry, TOMORROW } from '@predictions/core/test/support/worries';
import { waitFor } from '@testing-library/react-native';

import { happen, tap } from '../../../../test/support/app/gestures';
import { logWorry } from '../../../../test/support/app/journeys';
import { serverRows } from '../../../../test/support/app/server-rows';
import { leaveAndReturn, openWithPermission, openWithReminders } from './steps';

const ENDINGS = [
  ['resolving', (app) => happen(() => app.account.journal.resolveWorry('this', 'happened'))],
  ['deleting', (app) => happen(() => app.account.journal.deleteWorry('this'))],
  ['switching reminders off', () => tap('Reminders', 'switch')],
  ['signing out', (app) => happen(app.phone.signOut)],
  ['deleting the account', (app) => happen(app.phone.deleteAccount)],
];

test('saving a worry offline schedules its reminder', async () => {
  const { notifications } = await openWithPermission('granted', { online: false });

  await logWorry('I will miss the train');

  expect(notifications.scheduled()[0]).toMatchObject({
    at: TOMORROW,
    message: 'A prediction is ready to check',
  });
});

test('a reminder that the system turned down is tried again, even offline', async () => {
  const { notifications } = await openWithPermission('granted', { online: false });
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('The system is busy.'));

  await logWorry('I will miss the train');

  await waitFor(() => expect(notifications.scheduled()[0]?.at).toBe(TOMORROW));
});

test.each(ENDINGS)('%s cancels what is scheduled', async (_, end) => {
  const app = await openWithReminders([aWorry({ id: 'this' })], { at: '/settings' });

  await end(app);

  await waitFor(() => expect(app.notifications.scheduled()).toEqual([]));
});

test.each(ENDINGS)('%s takes away a reminder that is on show', async (_, end) => {
  const app = await openWithReminders([aDueWorry({ id: 'this' })], { at: '/settings' });
  app.notifications.deliverNext();

  await end(app);

  await waitFor(async () => expect(await app.notifications.delivered()).toEqual([]));
});

test('the digest follows the phone to a new zone', async () => {
  const { notifications, clock } = await openWithReminders([aDueWorry()]);

  await happen(() => clock.travelTo('America/New_York'));

  expect(notifications.scheduled()[0].at).toBe(Date.parse('2027-03-10T19:00-05:00'));
});

test('coming back to the app leaves alone what is already scheduled', async () => {
  const app = await openWithReminders([aWorry()]);
  const schedule = jest.spyOn(app.notifications, 'schedule');

  await leaveAndReturn(app);

  expect(schedule).not.toHaveBeenCalled();
});

test('a run in the background spares a reminder that is late', async () => {
  const { notifications, lifecycle, clock } = await openWithReminders([aWorry()]);
  const before = notifications.scheduled();
  await happen(() => lifecycle.become('background'));

  await happen(() => clock.advance({ hours: 30, minutes: 20 }));

  expect(notifications.scheduled()).toEqual(before);
});

test('a launch sets every reminder again, in case a force-stop cleared them', async () => {
  const app = await openWithReminders([aWorry()]);
  const schedule = jest.spyOn(app.notifications, 'schedule');

  await app.restart();

  expect(schedule).toHaveBeenCalledTimes(app.notifications.scheduled().length);
});

test("the server gets the phone's push token once it can be reached", async () => {
  const { account, notifications, network } = await openWithPermission('granted', {
    online: false,
  });

  await happen(() => network.setOnline(true));

  await waitFor(async () =>
    expect(await serverRows('push_tokens', account)).toMatchObject([
      { token: notifications.currentPushToken() },
    ]),
  );
});

test.each([
  ['without permission', 'denied', true],
  ['with reminders off', 'granted', false],
])('%s, the phone never registers for pushes', async (_, permission, remindersEnabled) => {
  const app = await openWithPermission(permission, { preferences: { remindersEnabled } });

  expect(app.notifications.currentPushToken()).toBeNull();
});

test('signing out offline gives up the push token', async () => {
  const { phone, notifications, network } = await openWithPermission('granted');
  await waitFor(() => expect(notifications.currentPushToken()).not.toBeNull());

  await happen(() => network.setOnline(false));
  await happen(phone.signOut);

  await waitFor(() => expect(notifications.currentPushToken()).toBeNull());
});
