import type { Cipher, Cryptography } from '@predictions/mobile/src/device/cryptography';

const NONCE_BYTES = 12;

/** Real AES-GCM from WebCrypto, in the byte layout that expo-crypto gives on a phone. */
export function createStandInCryptography(): Cryptography {
  return { randomId: () => crypto.randomUUID(), randomBytes, createCipher };
}

function randomBytes(length: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(length));
}

async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const { subtle } = crypto;
  const key = await subtle.importKey('raw', keyBytes.slice(), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);

  return {
    async encrypt(plaintext, context) {
      const nonce = randomBytes(NONCE_BYTES);
      const encrypted = await subtle.encrypt(gcm(nonce, context), key, plaintext.slice());

      const sealed = new Uint8Array(NONCE_BYTES + encrypted.byteLength);
      sealed.set(nonce);
      sealed.set(new Uint8Array(encrypted), NONCE_BYTES);
      return sealed;
    },
    async decrypt(sealed, context) {
      const nonce = sealed.slice(0, NONCE_BYTES);
      const encrypted = sealed.slice(NONCE_BYTES);

      return new Uint8Array(await subtle.decrypt(gcm(nonce, context), key, encrypted));
    },
  };
}

function gcm(nonce: Uint8Array, context: Uint8Array): AesGcmParams {
  return { name: 'AES-GCM', iv: nonce.slice(), additionalData: context.slice() };
}
