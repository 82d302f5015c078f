import { auth } from '@googleapis/androidpublisher';
import type { StoreId } from '@predictions/core';

import { GOOGLE } from '../accounts/signed-tokens';
import type { Environment } from '../environment/environment';
import { createAppleVerifier } from './apple/apple-verifier';
import { createGoogleVerifier } from './google/google-verifier';
import type { ReceiptVerifier } from './receipt-verifier';

export function createReceiptVerifiers(environment: Environment): Record<StoreId, ReceiptVerifier> {
  const serviceAccount = new auth.JWT({
    email: environment.GOOGLE_PLAY_CLIENT_EMAIL,
    key: environment.GOOGLE_PLAY_PRIVATE_KEY,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });

  return {
    apple: createAppleVerifier({
      bundleId: environment.APPLE_BUNDLE_ID,
      appId: environment.APP_STORE_APP_ID,
      issuerId: environment.APP_STORE_ISSUER_ID,
      keyId: environment.APP_STORE_KEY_ID,
      privateKeyPem: environment.APP_STORE_PRIVATE_KEY,
      rootCertificates: environment.APP_STORE_ROOT_CERTIFICATES,
      checksCertificatesOnline: true,
    }),
    google: createGoogleVerifier({
      packageName: environment.GOOGLE_PLAY_PACKAGE,
      client: { auth: serviceAccount },
      pushSigner: {
        ...GOOGLE,
        audiences: [environment.GOOGLE_PLAY_PUSH_AUDIENCE],
        serviceAccount: environment.GOOGLE_PLAY_PUSH_EMAIL,
      },
    }),
  };
}
