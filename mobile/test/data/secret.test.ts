import { expect, test } from 'vitest';

import {
  encryptionKeyOf,
  formatRecoveryCode,
  keyIdOf,
  parseRecoveryCode,
} from '../../src/data/keys/secret';

const SECRET = Uint8Array.from({ length: 16 }, (_, index) => index);

// The two known answers come from OpenSSL's HKDF, through Node's crypto.hkdfSync.
test('the key id is the known answer', () => {
  expect(keyIdOf(SECRET)).toBe('d5b79eca959010e6');
});

test('the encryption key is the known answer', () => {
  expect(Buffer.from(encryptionKeyOf(SECRET)).toString('hex')).toBe(
    '380cb1482a2329b517670a331c3b01eaaab134c9999651e4a87cc4f6c24b6326',
  );
});

test('a recovery code is the secret in groups of Crockford base32', () => {
  expect(formatRecoveryCode(SECRET)).toBe('000G-40R4-0M30-E209-185G-R38E1W');
});

test.each([
  ['as shown', '000G-40R4-0M30-E209-185G-R38E1W'],
  ['in lower case', '000g-40r4-0m30-e209-185g-r38e1w'],
  ['with spaces', ' 000G 40R4 0M30\nE209 185G R38E1W '],
  ['with long dashes', '000G–40R4—0M30‑E209-185G-R38E1W'],
  ['with letters for look-alike digits', 'OOoG-40R4-0M30-E209-I85G-R38ElW'],
])('a recovery code can be typed %s', (_, typed) => {
  expect(parseRecoveryCode(typed)).toEqual(SECRET);
});

test.each([
  '',
  '000G-40R4',
  '000G-40R4-0M30-E209-185G-R38E1W00',
  '000G-40R4-0M30-E209-185G-R38E1?',
])('"%s" is not a recovery code', (typed) => {
  expect(parseRecoveryCode(typed)).toBeNull();
});
