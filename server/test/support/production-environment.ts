import { generateKeyPairSync } from 'node:crypto';
import { join } from 'node:path';

import { storeVariables } from './store-variables';

/** Every variable that production requires. */
export function productionEnvironment(databaseUrl: string, scratchFolder: string) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const privateKeyPem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXIES: '127.0.0.1',
    DELETIONS_FILE: join(scratchFolder, 'deletions.txt'),
    APPLE_BUNDLE_ID: 'com.example.predictions',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_SIGN_IN_KEY_ID: 'KEY1234567',
    APPLE_SIGN_IN_PRIVATE_KEY: privateKeyPem,
    GOOGLE_CLIENT_IDS: 'web-client,ios-client',
    COMPANION_MODEL_URL: 'http://model.invalid/v1',
    COMPANION_MODEL_NAME: 'companion',
    PUBLIC_URL: 'https://predictions.example.com',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'reports@example.com',
    ...storeVariables(privateKeyPem),
  };
}
