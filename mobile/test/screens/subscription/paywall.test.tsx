import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { screen, waitFor } from '@testing-library/react-native';

import { choose, happen, tap } from '../../../../test/support/app/gestures';
import { openApp, openFreshInstall } from '../../../../test/support/app/open-app';
import { serverRows } from '../../../../test/support/app/server-rows';
import { findHome, reachPaywall } from './steps';

test.each([
  'Annual. Free for 1 week, then $39.99 a year until you cancel.',
  'Weekly. Free for 1 week, then $2.99 a week until you cancel.',
])('after sign-in the paywall offers: %s', async (name) => {
  await reachPaywall();

  expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
});

test('a purchase goes to Home', async () => {
  await reachPaywall();

  await tap('Start free trial');

  expect(await findHome()).toBeOnTheScreen();
});

test('the server records the plan that was chosen', async () => {
  const app = await reachPaywall();

  await choose(/^Weekly/);
  await tap('Start free trial');

  await waitFor(async () =>
    expect(await serverRows('entitlements', app.account)).toMatchObject([
      { product_id: 'predictions.weekly', status: 'trial' },
    ]),
  );
});

test.each([
  ['cancel', /You weren't charged/],
  ['defer', /Waiting for the payment to be approved/],
  ['fail', /The store couldn't finish that/],
])('the store\'s answer "%s" gets its own message', async (answer, message) => {
  const { store } = await reachPaywall();
  store.answerWith(answer);

  await tap('Start free trial');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each(['Start free trial', 'Restore'])(
  '"%s" says when the phone is offline',
  async (button) => {
    const { network } = await reachPaywall();
    await happen(() => network.setOnline(false));

    await tap(button);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  },
);

test('a pending purchase goes to Home once it is approved', async () => {
  const { store } = await reachPaywall();
  store.answerWith('defer');
  await tap('Start free trial');

  await happen(() => store.completePurchase());

  expect(await findHome()).toBeOnTheScreen();
});

test('prices that could not load appear on reconnecting', async () => {
  const app = await openApp({
    entitlement: anExpiredSubscription(),
    online: false,
    at: '/paywall',
  });
  await screen.findByText("The plans didn't load");

  await happen(() => app.network.setOnline(true));

  expect(await screen.findByText('$39.99 a year')).toBeOnTheScreen();
});

test.each([
  ['Terms', 'https://example.com/terms'],
  ['Privacy', 'https://example.com/privacy'],
])("%s opens the publisher's page", async (button, url) => {
  const { links } = await reachPaywall();

  await tap(button);

  expect(links.opened).toEqual([url]);
});

test('Restore says when there is nothing to restore', async () => {
  await reachPaywall();

  await tap('Restore');

  expect(await screen.findByText(/no running subscription to restore/)).toBeOnTheScreen();
});

test('a subscriber on a new phone is never offered the plans', async () => {
  const { user } = await openApp();
  screen.unmount();
  const { store } = await openFreshInstall({ user, at: '/sign-in' });
  const offers = jest.spyOn(store, 'offers');

  await tap('Sign in with Google');
  await findHome();

  expect(offers).not.toHaveBeenCalled();
});

test('someone whose payment failed is sent to the store that bills them', async () => {
  const entitlement = anExpiredSubscription({ renewal: 'payment_failed', store: 'google' });
  const { links } = await openApp({ entitlement, at: '/paywall' });

  await tap('Manage subscription');

  expect(links.opened).toEqual(['https://play.google.com/store/account/subscriptions']);
});
