import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { createStandInRegion } from '@predictions/dev-mobile/stand-ins/region';
import { screen } from '@testing-library/react-native';

import { choose, tap } from '../../../../test/support/app/gestures';
import { openApp, openFreshInstall } from '../../../../test/support/app/open-app';
import { tapHelpInHeader } from './steps';

const EMERGENCY_ADVICE = /contact your local emergency services/;

function openHelpIn(countryCode, services) {
  return openFreshInstall({
    at: '/help',
    services: { region: createStandInRegion(countryCode), ...services },
  });
}

test.each(['/', '/insights', '/tools', '/companion', '/paywall'])(
  'help opens from %s, offline, without a subscription',
  async (at) => {
    await openApp({ at, online: false, entitlement: anExpiredSubscription() });

    await tapHelpInHeader();

    expect(await screen.findByText(EMERGENCY_ADVICE)).toBeOnTheScreen();
  },
);

test('help opens from onboarding, with no safety plan', async () => {
  await openFreshInstall();

  await tapHelpInHeader();

  expect(await screen.findByText(EMERGENCY_ADVICE)).toBeOnTheScreen();
  expect(screen.queryByText('Your safety plan')).toBeNull();
});

test.each([
  ['US', 'Call 911', 'tel:911'],
  ['US', 'Text 988', 'sms:988'],
  ['GB', 'Call 116 123', 'tel:116123'],
  ['GB', 'More helplines', 'https://findahelpline.com'],
  ['JP', 'Find a crisis line', 'https://findahelpline.com'],
])('in %s, "%s" opens %s', async (countryCode, button, url) => {
  const { links } = await openHelpIn(countryCode);

  await tap(button);

  expect(links.opened).toEqual([url]);
});

test('an unlisted country is never given a number that may be wrong', async () => {
  await openHelpIn('JP');

  expect(screen.getByText(EMERGENCY_ADVICE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('a chosen country is remembered', async () => {
  const app = await openHelpIn('US');
  await tap('Change country');
  await choose('Australia');

  await app.restart({ at: '/help' });

  expect(screen.getByRole('button', { name: 'Call 000' })).toBeOnTheScreen();
});

test('the country can be changed on a full phone', async () => {
  const { storage } = await openHelpIn('US');
  storage.setFull(true);

  await tap('Change country');
  await choose('Australia');

  expect(screen.getByRole('button', { name: 'Call 000' })).toBeOnTheScreen();
});

test('a device that cannot call says so', async () => {
  await openHelpIn('US', { links: { open: () => Promise.reject(new Error('No dialler')) } });

  await tap('Call 911');

  expect(await screen.findByText(/couldn't open/)).toBeOnTheScreen();
});

test('grounding opens without an account', async () => {
  const app = await openHelpIn('US');

  await tap('Grounding');

  expect(app.pathname()).toBe('/grounding');
});
