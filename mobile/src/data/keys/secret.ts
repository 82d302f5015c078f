import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

export const SECRET_BYTES = 16;
const KEY_BYTES = 32;
const KEY_ID_BYTES = 8;

/** The secret's public name. It is all that the server ever learns of it. */
export function keyIdOf(secret: Uint8Array): string {
  return bytesToHex(derive(secret, 'predictions/v1/key-id', KEY_ID_BYTES));
}

export function encryptionKeyOf(secret: Uint8Array): Uint8Array {
  return derive(secret, 'predictions/v1/encryption-key', KEY_BYTES);
}

/** Such as "000G-40R4-0M30-E209-185G-R38E1W". */
export function formatRecoveryCode(secret: Uint8Array): string {
  return base32crockford.encode(secret).replace(/.{4}(?=.{4})/g, '$&-');
}

/** Null when the text cannot be a code. A typo that could be one gives a secret with another id. */
export function parseRecoveryCode(text: string): Uint8Array | null {
  // Keyboards and note apps turn hyphens into longer dashes.
  const symbols = text.replace(/[\s\u2010-\u2015-]/g, '');

  try {
    const secret = base32crockford.decode(symbols);
    return secret.length === SECRET_BYTES ? secret : null;
  } catch {
    return null;
  }
}

function derive(secret: Uint8Array, purpose: string, length: number): Uint8Array {
  return hkdf(sha256, secret, undefined, utf8ToBytes(purpose), length);
}
