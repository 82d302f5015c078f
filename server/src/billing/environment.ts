import { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { listVariable, privateKeyVariable } from '../environment/variables';

// Both stores' libraries take a key as text.
const privateKeyPemVariable = privateKeyVariable.transform((key) =>
  key.export({ type: 'pkcs8', format: 'pem' }).toString(),
);

const certificatesVariable = listVariable.transform((items, context) => {
  try {
    return items.map((base64) => new X509Certificate(Buffer.from(base64, 'base64')).raw);
  } catch {
    context.addIssue('Must be .cer files in base64, with commas between them.');
    return z.NEVER;
  }
});

export const billingVariables = {
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeyPemVariable,
  APP_STORE_ROOT_CERTIFICATES: certificatesVariable,
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeyPemVariable,
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
  GOOGLE_PLAY_PUSH_AUDIENCE: z.string(),
};
