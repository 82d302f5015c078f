import type { IdentityProvider, SignInRequest } from '@predictions/core';

import { createTokenReader, type Platform } from './signed-tokens';
import { hashOf } from './tokens';

type IdentityProof = Pick<SignInRequest, 'provider' | 'identityToken' | 'nonce'>;

export interface IdentityVerifier {
  /** The platform's id for this person, or null when the token does not prove who they are. */
  subjectOf(proof: IdentityProof): Promise<string | null>;
}

export function createIdentityVerifier({
  apple,
  google,
}: Record<IdentityProvider, Platform>): IdentityVerifier {
  const readers = { apple: createTokenReader(apple), google: createTokenReader(google) };

  return {
    async subjectOf({ provider, identityToken, nonce }) {
      const claims = await readers[provider](identityToken);

      return claims?.sub && claims.nonce === hashOf(nonce) ? claims.sub : null;
    },
  };
}
