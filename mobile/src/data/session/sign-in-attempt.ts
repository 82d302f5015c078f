import { bytesToHex } from '@noble/hashes/utils.js';
import { type IdentityProvider, signInRequestSchema } from '@predictions/core';
import { z } from 'zod';

import { fingerprintOf, sha256Hex } from '../fingerprint';
import type { DataServices } from '../services';

const NONCE_BYTES = 16;

export const signInAttemptSchema = z.object({
  /** Names this platform identity's files and secrets. Every phone works out the same one. */
  owner: z.string(),
  request: signInRequestSchema,
});
/** The platform's half of a sign-in, ready for the server's half. */
export type SignInAttempt = z.infer<typeof signInAttemptSchema>;

/** Null when the person closes the platform's sheet. */
export async function signInWithPlatform(
  { auth, cryptography }: DataServices,
  provider: IdentityProvider,
  inviteCode: string | undefined,
): Promise<SignInAttempt | null> {
  // The token holds only the nonce's hash, so a stolen token cannot sign in by itself.
  const nonce = bytesToHex(cryptography.randomBytes(NONCE_BYTES));
  const identity = await auth.signIn(provider, sha256Hex(nonce));
  if (!identity) return null;

  const { subject, identityToken, authorizationCode } = identity;
  return {
    owner: fingerprintOf(`${provider}:${subject}`),
    request: { provider, identityToken, nonce, authorizationCode, inviteCode },
  };
}
