import { EXAMPLE_APP } from '@predictions/dev-server/stand-ins/published-app';

import { TEST_ROOT } from '../billing/support/test-chain';

/** What production requires for subscriptions and invite links. */
export function storeVariables(privateKeyPem: string) {
  return {
    APP_STORE_APP_ID: String(EXAMPLE_APP.apple.appId),
    APP_STORE_ISSUER_ID: '00000000-0000-4000-8000-000000000000',
    APP_STORE_KEY_ID: 'KEY7654321',
    APP_STORE_PRIVATE_KEY: privateKeyPem,
    APP_STORE_ROOT_CERTIFICATES: TEST_ROOT.raw.toString('base64'),
    GOOGLE_PLAY_PACKAGE: EXAMPLE_APP.google.packageName,
    GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.com',
    GOOGLE_PLAY_PRIVATE_KEY: privateKeyPem,
    GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
    GOOGLE_PLAY_PUSH_AUDIENCE: 'https://predictions.example.com/store-notifications/google',
    GOOGLE_PLAY_FINGERPRINTS: EXAMPLE_APP.google.fingerprints.join(),
  };
}
