import { expect, test } from 'vitest';

import { keyIdOfCiphertext, unseal } from '../../src/data/keys/ciphertext';
import { keyFromCode } from '../data/support/sealing-key';
// Sealed with OpenSSL, by the steps in docs/sync.md. Never edit it: every release must open it.
import sample from './ciphertext-v1.json';

const key = await keyFromCode(sample.recoveryCode);

test("a version 1 ciphertext is matched to its recovery code's key", () => {
  expect(keyIdOfCiphertext(sample.ciphertext)).toBe(key.id);
});

test('a version 1 ciphertext still opens', async () => {
  const place = { kind: 'worry', id: 'w-01', field: 'text' } as const;

  expect(await unseal(key, place, sample.ciphertext)).toEqual(sample.words);
});
