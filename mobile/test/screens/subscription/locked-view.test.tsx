import { NO_ENTITLEMENT } from '@predictions/core';
import { aDueWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { goBack, happen, tap } from '../../../../test/support/app/gestures';
import {
  aNewPhone,
  launch,
  openApp,
  openFreshInstall,
} from '../../../../test/support/app/open-app';
import { findHome, reachPaywall } from './steps';

test.each([
  ['Close', () => tap('Close')],
  ['going back', goBack],
])('%s leaves the paywall for the locked view', async (_name, leave) => {
  await reachPaywall();

  await leave();

  expect(await screen.findByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '+ Worry' })).toBeNull();
});

test.each([
  ['Start trial', '/paywall'],
  ['Settings', '/settings'],
])('"%s" in the locked view opens %s', async (button, pathname) => {
  const app = await reachPaywall();
  await tap('Close');

  await tap(button);

  expect(app.pathname()).toBe(pathname);
});

test('the paywall does not open by itself a second time', async () => {
  const app = await reachPaywall();

  const restarted = await app.restart();

  await screen.findByRole('button', { name: 'Start trial' });
  expect(restarted.pathname()).toBe('/');
});

describe('with no trial left', () => {
  beforeEach(async () => {
    const phone = aNewPhone();
    await phone.store.completePurchase().finish();
    await launch(phone, { at: '/sign-in' });
    await tap('Sign in with Google');
    await screen.findByText('$39.99 a year');
  });

  test('the paywall promises nothing free', () => {
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  test('the locked view says "Subscribe"', async () => {
    await tap('Close');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});

test("a worry's reminder still opens it for resolving", async () => {
  const worry = aDueWorry();
  const app = await openApp({
    entitlement: NO_ENTITLEMENT,
    worries: [worry],
    at: `/worries/${worry.id}`,
  });

  await tap("Didn't happen");

  expect(app.account.journal.state.getState().worries).toMatchObject([{ outcome: 'not' }]);
});

test('a first sign-in that cannot reach the server says why the app is locked', async () => {
  const { network } = await openFreshInstall({ at: '/sign-in' });
  await happen(() => network.setOnline(false));

  await tap('Sign in with Google');

  expect(await screen.findByText("We can't check your subscription")).toBeOnTheScreen();
});

test('a subscriber whose offline sign-in went stale can sign in again from the locked view', async () => {
  const { user } = await openApp();
  screen.unmount();
  const stale = new Response(JSON.stringify({ code: 'sign_in_failed', message: 'No.' }), {
    status: 401,
  });
  const { network } = await openFreshInstall({
    user,
    at: '/sign-in',
    intercept: jest.fn().mockReturnValueOnce(stale),
  });
  await happen(() => network.setOnline(false));
  await tap('Sign in with Google');
  await screen.findByText("We can't check your subscription");
  await happen(() => network.setOnline(true));

  await tap('Sign in with Google');

  expect(await findHome()).toBeOnTheScreen();
});
