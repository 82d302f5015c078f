import { screen } from '@testing-library/react-native';

import { choose, tap, type } from './gestures';

export async function writeWorry(text, category = 'Work') {
  await type('What are you afraid will happen?', text);
  await choose(category);
}

/** From Home, and back to it. */
export async function logWorry(text) {
  await tap('+ Worry');
  await writeWorry(text);
  await tap('Save');
  await tap('Done');
}

/** From a fresh install to the sign-in screen. */
export async function finishOnboarding(firstWorry = 'I will sleep through my alarm') {
  await tap('Overthinking', 'checkbox');
  await tap('Continue');
  await writeWorry(firstWorry);
  await tap('Save');
  await tap('Continue');
}

/** From a fresh install to Home. */
export async function signUp(firstWorry) {
  await finishOnboarding(firstWorry);
  await tap('Sign in with Google');
  await tap('Start free trial');
  await screen.findByRole('button', { name: '+ Worry' });
}
