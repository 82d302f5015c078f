import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** AES-256-GCM under one key. `context` is authenticated, but is not part of the result. */
export interface Cipher {
  /** Returns a fresh 12-byte nonce, the ciphertext and the 16-byte tag, in that order. */
  encrypt(plaintext: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless the key, the context and every byte are those of the encryption. */
  decrypt(sealed: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
}

export interface Cryptography {
  /** A version 4 UUID. */
  randomId(): string;
  randomBytes(length: number): Uint8Array;
  createCipher(key: Uint8Array): Promise<Cipher>;
}

export const cryptography: Cryptography = {
  randomId: () => randomUUID(),
  // Not getRandomBytes, which can fall back on Math.random in a development build.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  async createCipher(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);

    return {
      async encrypt(plaintext, context) {
        const sealed = await aesEncryptAsync(plaintext, key, {
          nonce: { length: NONCE_BYTES },
          tagLength: TAG_BYTES,
          additionalData: context,
        });

        return sealed.combined();
      },
      async decrypt(sealed, context) {
        const parts = AESSealedData.fromCombined(sealed);
        const plaintext = await aesDecryptAsync(parts, key, { additionalData: context });

        // Android returns its whole output buffer, which Java allows to be longer than the text.
        return plaintext.subarray(0, sealed.length - NONCE_BYTES - TAG_BYTES);
      },
    };
  },
};
