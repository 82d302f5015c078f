import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { SignJWT } from 'jose';

function read(name: string) {
  return readFileSync(new URL(`certificates/${name}`, import.meta.url));
}

export const TEST_ROOT = new X509Certificate(read('root.crt'));
export const TEST_LEAF = new X509Certificate(read('leaf.crt'));
const CHAIN = [TEST_LEAF, new X509Certificate(read('intermediate.crt')), TEST_ROOT];
const LEAF_KEY = createPrivateKey(read('leaf.key'));

/** Signs as the App Store does, with the chain in the header. */
export function signAsApple(payload: object, key = LEAF_KEY) {
  const x5c = CHAIN.map((certificate) => certificate.raw.toString('base64'));

  return new SignJWT({ signedDate: Date.parse(TEST_LEAF.validFrom), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(key);
}
