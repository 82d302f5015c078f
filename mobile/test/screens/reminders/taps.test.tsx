import { aDueWorry, aWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { goBack, happen, tap } from '../../../../test/support/app/gestures';
import { finishOnboarding } from '../../../../test/support/app/journeys';
import { aNewPhone, launch, openApp } from '../../../../test/support/app/open-app';
import { openWithReminders } from './steps';

const findResolveButton = () => screen.findByRole('button', { name: "Didn't happen" });

function tapReminderFromColdStart(app) {
  screen.unmount();
  app.clock.advance({ hours: 30 });
  app.notifications.tap(app.notifications.deliverNext());

  return launch(app);
}

async function onboardWithPermission() {
  const phone = aNewPhone();
  phone.notifications.setPermission('granted');
  const app = await launch(phone);
  await finishOnboarding();

  return app;
}

test('a tap opens that worry, ready to resolve', async () => {
  const { notifications, clock } = await openWithReminders([aWorry()]);
  const reminder = notifications.deliverNext();
  await happen(() => clock.advance({ hours: 30 }));

  await happen(() => notifications.tap(reminder));

  expect(await findResolveButton()).toBeOnTheScreen();
});

test('a tap that starts the app opens that worry', async () => {
  await tapReminderFromColdStart(await openWithReminders([aWorry()]));

  expect(await findResolveButton()).toBeOnTheScreen();
});

test('Home is under a worry that a tap opened', async () => {
  const app = await tapReminderFromColdStart(await openWithReminders([aWorry()]));
  await findResolveButton();

  await goBack();

  expect(app.pathname()).toBe('/');
});

test.each(['/settings', '/tools'])(
  'from %s, a tap for a worry that is gone opens Home',
  async (at) => {
    const app = await openWithReminders([aDueWorry({ id: 'this' })], { at });
    const reminder = app.notifications.deliverNext();
    await happen(() => app.account.journal.deleteWorry('this'));

    await happen(() => app.notifications.tap(reminder));

    expect(app.pathname()).toBe('/');
  },
);

test("a tap on the weekly report's push opens the report", async () => {
  const app = await openApp();

  await happen(() => app.notifications.tap({ destination: { screen: 'weekly' } }));

  expect(app.pathname()).toBe('/weekly');
});

test("with no subscription, the onboarding worry's reminder still opens it", async () => {
  const app = await onboardWithPermission();
  await tap('Sign in with Google');
  await tap('Close');
  await screen.findByRole('button', { name: 'Start trial' });

  await tapReminderFromColdStart(app);

  expect(await findResolveButton()).toBeOnTheScreen();
});

test('a tap from before sign-in opens the worry afterwards', async () => {
  const app = await onboardWithPermission();
  await happen(() => app.notifications.tap(app.notifications.deliverNext()));
  await happen(() => app.clock.advance({ hours: 30 }));

  await tap('Sign in with Google');

  expect(await findResolveButton()).toBeOnTheScreen();
});
