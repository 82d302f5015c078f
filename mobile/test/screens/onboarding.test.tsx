import { TOMORROW } from '@predictions/core/test/support/worries';
import { screen, waitFor } from '@testing-library/react-native';

import { happen, tap } from '../../../test/support/app/gestures';
import { finishOnboarding, signUp } from '../../../test/support/app/journeys';
import { openApp, openFreshInstall } from '../../../test/support/app/open-app';
import { serverRows } from '../../../test/support/app/server-rows';

test('the first worry moves into the account, at 70% by tomorrow', async () => {
  const app = await openFreshInstall();

  await signUp('I will miss the bus');

  expect(app.account.journal.worries()).toMatchObject([
    { words: { text: 'I will miss the bus' }, probability: 70, deadline: TOMORROW },
  ]);
});

test('the chosen anxiety types become preferences', async () => {
  const app = await openFreshInstall();

  await signUp();

  expect(app.account.preferences.state.getState().anxietyTypes).toEqual(['overthinking']);
});

test('the first insight is labelled as general research', async () => {
  await openFreshInstall({ at: '/onboarding/insight' });

  expect(screen.getByText('General research')).toBeOnTheScreen();
  expect(screen.getByText(/91\.4% of the worries in one small study/)).toBeOnTheScreen();
});

test('onboarding says that the app is not a medical device', async () => {
  await openFreshInstall({ at: '/onboarding/insight' });

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('a saved first worry cannot be written over after a restart', async () => {
  const app = await openFreshInstall();
  await finishOnboarding();

  await app.restart();
  await tap('Continue');

  expect(await screen.findByText(/You gave yours 70%/)).toBeOnTheScreen();
});

test('a returning user who goes straight to sign-in keeps their anxiety types', async () => {
  const { user } = await openApp({ preferences: { anxietyTypes: ['health'] } });
  screen.unmount();
  const app = await openFreshInstall({ user });

  await tap('I already have an account');
  await tap('Sign in with Google');

  await waitFor(() =>
    expect(app.account.preferences.state.getState().anxietyTypes).toEqual(['health']),
  );
});

test('a sign-in that the server refuses says "Sign-in failed"', async () => {
  await openFreshInstall({ user: 'refused', at: '/sign-in' });

  await tap('Sign in with Google');

  expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
});

test("closing the platform's sheet is not a failure", async () => {
  const { auth } = await openFreshInstall({ at: '/sign-in' });
  auth.answerWith('cancel');

  await tap('Sign in with Google');

  await screen.findByRole('button', { name: 'Sign in with Google', disabled: false });
  expect(screen.queryByText('Sign-in failed')).toBeNull();
});

test('a sign-in made while the server is unreachable finishes by itself', async () => {
  const app = await openFreshInstall();
  await finishOnboarding();
  await happen(() => app.network.setOnline(false));
  await tap('Sign in with Google');
  await waitFor(() => expect(app.account).not.toBeNull());

  await happen(() => app.network.setOnline(true));

  await waitFor(async () => expect(await serverRows('worries', app.account)).toHaveLength(1));
});
