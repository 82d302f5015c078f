import { aWorry } from '@predictions/core/test/support/worries';
import { screen } from '@testing-library/react-native';

import { goBack, tap } from '../../../test/support/app/gestures';
import { openApp, openFreshInstall } from '../../../test/support/app/open-app';

afterEach(() => jest.restoreAllMocks());

test('a journal that could not be unlocked opens whole on the next try', async () => {
  const app = await openApp({ worries: [aWorry({ text: 'Still here' })] });
  app.secureStore.setLocked(true);
  await app.restart();
  expect(screen.getByText("Your journal didn't open")).toBeOnTheScreen();

  app.secureStore.setLocked(false);
  await tap('Try again');

  expect(await screen.findByText('Still here')).toBeOnTheScreen();
});

test('a link that leads nowhere opens Home', async () => {
  await openApp({ at: '/no/such/page' });

  expect(await screen.findByRole('button', { name: '+ Worry' })).toBeOnTheScreen();
});

test('a link that leads nowhere opens onboarding on a fresh install', async () => {
  await openFreshInstall({ at: '/no/such/page' });

  expect(await screen.findByText('Put your fears to the test')).toBeOnTheScreen();
});

test('Back from a link to crisis help leads to Home', async () => {
  await openApp({ at: '/help' });

  await goBack();

  expect(await screen.findByRole('button', { name: '+ Worry' })).toBeOnTheScreen();
});

describe('a screen that crashes', () => {
  let breakage;

  beforeEach(async () => {
    const { cryptography } = await openApp();
    // React prints every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    breakage = jest.spyOn(cryptography, 'randomId').mockImplementation(() => {
      throw new Error('No randomness');
    });

    await tap('+ Worry');
  });

  test('gives a calm page', () => {
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  test('keeps crisis help within reach', () => {
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    breakage.mockRestore();

    await tap('Try again');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});
