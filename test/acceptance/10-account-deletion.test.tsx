import { aResolvedWorry, aWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { tap, type } from '../support/app/gestures';
import { openApp } from '../support/app/open-app';

test('after deleting the account, signing in again gives an empty app', async () => {
  await openApp({ worries: [aWorry(), aResolvedWorry()] });
  await tap('Settings');
  await tap('Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete my account');

  await tap('I already have an account');
  await tap('Sign in with Google');
  await tap('Start free trial');

  expect(await screen.findByText('No worries logged yet')).toBeOnTheScreen();
});
