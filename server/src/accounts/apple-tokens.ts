import type { KeyObject } from 'node:crypto';

import { SECOND } from '@predictions/core';
import { SignJWT } from 'jose';
import { z } from 'zod';

/** Apple requires an app to revoke its access when the user deletes their account. */
export interface AppleTokens {
  /** Trades a sign-in's authorization code, good once and for five minutes, for a refresh token. */
  exchange(authorizationCode: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

interface AppleClient {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const APPLE_ORIGIN = 'https://appleid.apple.com';
// Well under the time that the phone waits for the request which this is part of.
const TIMEOUT = 4 * SECOND;

const tokenAnswerSchema = z.object({ refresh_token: z.string() });

class AppleRefusedError extends Error {
  readonly code: string;

  constructor(status: number) {
    super(`Apple answered with status ${status}.`);
    this.code = `HTTP_${status}`;
  }
}

export function createAppleTokens(client: AppleClient, origin = APPLE_ORIGIN): AppleTokens {
  async function post(path: string, fields: Record<string, string>): Promise<string> {
    const credentials = { client_id: client.bundleId, client_secret: await clientSecret(client) };
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT),
    });
    const answer = await response.text();

    if (!response.ok) throw new AppleRefusedError(response.status);
    return answer;
  }

  return {
    async exchange(code) {
      const answer = await post('/auth/token', { grant_type: 'authorization_code', code });

      return tokenAnswerSchema.parse(JSON.parse(answer)).refresh_token;
    },

    async revoke(token) {
      await post('/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}

function clientSecret({ bundleId, teamId, keyId, privateKey }: AppleClient): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}
