import { screen, waitFor } from '@testing-library/react-native';

import { happen, tap } from '../../../../test/support/app/gestures';
import { launch } from '../../../../test/support/app/open-app';
import { serverRows } from '../../../../test/support/app/server-rows';
import { leaveAndReturn } from '../reminders/steps';
import { findHome, findWorryForm, reachPaywall, refusingReceipts } from './steps';

async function buyDuringAnOutage() {
  const outage = refusingReceipts(503, 'unavailable');
  const app = await reachPaywall({ intercept: outage.intercept });
  await tap('Start free trial');
  await findHome();
  await waitFor(() => expect(app.requests.map(({ path }) => path)).toContain('/purchases'));

  return { app, outage };
}

function untilRecorded(app) {
  return waitFor(async () => expect(await serverRows('entitlements', app.account)).toHaveLength(1));
}

function untilFinished({ store }) {
  return waitFor(async () => expect(await store.unfinishedPurchases()).toEqual([]));
}

test('a purchase stays unfinished while the server has not recorded it', async () => {
  const { app } = await buyDuringAnOutage();

  expect(await app.store.unfinishedPurchases()).toHaveLength(1);
});

test('a purchase is finished once the server is back', async () => {
  const { app, outage } = await buyDuringAnOutage();

  outage.stop();
  await untilFinished(app);

  expect(await serverRows('entitlements', app.account)).toHaveLength(1);
});

test('a purchase that went through as the app was killed is picked up at the next start', async () => {
  const app = await reachPaywall();
  screen.unmount();
  app.store.completePurchase();

  await launch(app);

  expect(await findHome()).toBeOnTheScreen();
});

test('an unverified purchase still counts on its third day', async () => {
  const { app } = await buyDuringAnOutage();
  await happen(() => app.clock.advance({ hours: 71 }));

  await app.restart({ at: '/worries/new' });

  expect(await findWorryForm()).toBeOnTheScreen();
});

test('retrying does not stretch an unverified purchase past three days', async () => {
  const { app } = await buyDuringAnOutage();
  await happen(() => app.clock.advance({ hours: 73 }));

  await app.restart({ at: '/worries/new' });

  expect(await screen.findByText("We can't check your subscription")).toBeOnTheScreen();
});

test('a purchase that the server refuses locks the app again', async () => {
  await reachPaywall({ intercept: refusingReceipts(422, 'invalid_receipt').intercept });

  await tap('Start free trial');

  await screen.findByText(/We couldn't confirm that purchase/);
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test('Restore gives the subscription to an account that was made again after deletion', async () => {
  const app = await reachPaywall();
  await tap('Start free trial');
  await untilFinished(app);
  await happen(() => app.phone.deleteAccount());
  await tap('I already have an account');
  await tap('Sign in with Google');

  await tap('Restore');

  await untilRecorded(app);
  expect(await findHome()).toBeOnTheScreen();
});

test('a purchase made on a full phone is picked up once there is room', async () => {
  const { storage, lifecycle } = await reachPaywall();
  storage.setFull(true);
  await tap('Start free trial');

  storage.setFull(false);
  await leaveAndReturn({ lifecycle });

  expect(await findHome()).toBeOnTheScreen();
});

test('a renewal stays with the subscriber while someone else is signed in on their phone', async () => {
  const app = await reachPaywall();
  const subscriber = app.account;
  await tap('Start free trial');
  await untilFinished(app);
  const [purchase] = await app.store.restore();
  await happen(app.phone.signOut);
  app.auth.chooseUser(crypto.randomUUID());
  await happen(() => app.phone.signIn('google'));

  await happen(() => app.store.renew(purchase));
  await untilFinished(app);

  expect(await serverRows('entitlements', subscriber)).toHaveLength(1);
});
