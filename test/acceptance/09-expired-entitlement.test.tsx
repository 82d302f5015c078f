import { anExpiredSubscription } from '@predictions/core/test/support/subscriptions';
import { aDueWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';

beforeEach(async () => {
  await openApp({
    entitlement: anExpiredSubscription(),
    worries: [aDueWorry({ text: 'The rent will bounce' })],
  });
});

test('"+ Worry" opens the paywall', async () => {
  await tap('+ Worry');

  expect(await screen.findByRole('radio', { name: /^Weekly/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('What are you afraid will happen?')).toBeNull();
});

test('resolving an existing worry still works', async () => {
  await tap(/The rent will bounce/);
  await tap("Didn't happen");
  await tap('Done');

  expect(await screen.findByLabelText('1 false alarm')).toBeOnTheScreen();
});
