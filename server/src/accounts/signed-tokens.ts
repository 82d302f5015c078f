import { SECOND } from '@predictions/core';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';

import { RefusalError } from '../http/refusal';

export interface Platform {
  keysUrl: string;
  issuers: string[];
  audiences: string[];
}

export const APPLE = {
  keysUrl: 'https://appleid.apple.com/auth/keys',
  issuers: ['https://appleid.apple.com'],
};

export const GOOGLE = {
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
};

// An unknown key id refetches the keys at most this often. With jose's default of 30 seconds, a
// key that was rotated just after a fetch would fail every sign-in for that long.
const REFETCH_COOLDOWN = SECOND;
const CLOCK_TOLERANCE_SECONDS = 30;

/** The reader gives a token's claims, or null unless it is current and the platform signed it for us. */
export function createTokenReader(
  platform: Platform,
): (token: string) => Promise<JWTPayload | null> {
  const keys = cachedKeys(platform);

  return async (token) => {
    try {
      const { payload } = await jwtVerify(token, keys, {
        algorithms: ['RS256'],
        issuer: platform.issuers,
        audience: platform.audiences,
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}

/** Tells an outage at the platform, which is worth a retry, from a bad token, which is not. */
function cachedKeys({ keysUrl }: Platform): JWTVerifyGetKey {
  const findKey = createRemoteJWKSet(new URL(keysUrl), { cooldownDuration: REFETCH_COOLDOWN });

  return async (header, token) => {
    try {
      return await findKey(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;

      const message = 'The sign-in service cannot be reached. Try again soon.';
      throw new RefusalError(503, 'unavailable', message, { cause });
    }
  };
}
