import { subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

/** One sign-in on one phone. */
export interface Session {
  userId: string;
  sessionId: string;
}

export interface SessionSigner {
  sign(session: Session, expiresAt: Date): Promise<string>;
  /** Null when the token is forged, has expired or was meant for something else. */
  verify(token: string): Promise<Session | null>;
}

const ALGORITHM = 'HS256';
const AUDIENCE = 'predictions-api';

const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid(), exp: z.number() });

export async function createSessionSigner(secret: string): Promise<SessionSigner> {
  // Given plain bytes, jose would import the key again for every request.
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);

  return {
    sign: ({ userId, sessionId }, expiresAt) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setExpirationTime(expiresAt)
        .sign(key),

    async verify(token) {
      try {
        const verified = await jwtVerify(token, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
        });
        const claims = claimsSchema.safeParse(verified.payload).data;

        return claims ? { userId: claims.sub, sessionId: claims.sid } : null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
