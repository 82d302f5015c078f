import { screen } from '@testing-library/react-native';

import { tap } from '../../../../test/support/app/gestures';
import { openFreshInstall } from '../../../../test/support/app/open-app';

/** Signs in on a fresh install, and waits for the paywall's prices. */
export async function reachPaywall(options) {
  const app = await openFreshInstall({ at: '/sign-in', ...options });
  await tap('Sign in with Google');
  await screen.findByRole('button', { name: 'Start free trial' });

  return app;
}

export function findHome() {
  return screen.findByRole('button', { name: '+ Worry' });
}

export function findWorryForm() {
  return screen.findByLabelText('What are you afraid will happen?');
}

/** An `intercept` that refuses every receipt until `stop` is called. */
export function refusingReceipts(status, code) {
  let isRefusing = true;

  return {
    intercept: ({ path }) =>
      isRefusing && path === '/purchases'
        ? new Response(JSON.stringify({ code, message: 'No.' }), { status })
        : undefined,
    stop() {
      isRefusing = false;
    },
  };
}
