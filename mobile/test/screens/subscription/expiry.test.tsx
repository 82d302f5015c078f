import { toIsoTime } from '@predictions/core';
import { anExpiredSubscription, aSubscription } from '@predictions/core/test/support/subscriptions';
import { NOW } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../../../../test/support/app/gestures';
import { launch, openApp } from '../../../../test/support/app/open-app';
import { KNOWN_ENTITLEMENT } from '../../../src/features/paywall/remembered';
import { findWorryForm } from './steps';

/** The server knows of a renewal, but this phone last heard that the subscription ends now. */
async function newWorryAfter(time, { online }) {
  const entitlement = aSubscription({ expiresAt: toIsoTime(NOW) });
  const app = await openApp({
    online: false,
    prepare: ({ local }) => local.set(KNOWN_ENTITLEMENT, { entitlement, heardAt: NOW }),
  });
  screen.unmount();

  app.clock.advance(time);
  app.network.setOnline(online);
  await launch(app, { at: '/worries/new' });
}

test('offline, a subscription holds until three days past its expiry', async () => {
  await newWorryAfter({ hours: 71 }, { online: false });

  expect(await findWorryForm()).toBeOnTheScreen();
});

test('offline for longer, the paywall says that the subscription could not be checked', async () => {
  await newWorryAfter({ hours: 73 }, { online: false });

  expect(await screen.findByText("We can't check your subscription")).toBeOnTheScreen();
});

test('a subscriber who returns after a month is not sent to the paywall', async () => {
  await newWorryAfter({ days: 30 }, { online: true });

  expect(await findWorryForm()).toBeOnTheScreen();
});

test.each([
  [/^Renews on .*2100/, aSubscription()],
  [/^Free trial. First payment on .*2100/, aSubscription({ status: 'trial' })],
  [/^Cancelled. Everything stays open until .*2100/, aSubscription({ renewal: 'cancelled' })],
  [/^A payment didn't go through/, aSubscription({ renewal: 'payment_failed' })],
  [/^Ended on .*2025/, anExpiredSubscription()],
])('Settings shows the plan as %s', async (sentence, entitlement) => {
  await openApp({ entitlement, at: '/settings' });

  expect(await screen.findByText(sentence)).toBeOnTheScreen();
});

test("Settings opens the store's page to manage the subscription", async () => {
  const { links } = await openApp({ at: '/settings' });

  await tap('Manage subscription');

  expect(links.opened).toEqual(['https://apps.apple.com/account/subscriptions']);
});
