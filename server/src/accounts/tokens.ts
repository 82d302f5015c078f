import { hash, randomBytes } from 'node:crypto';

import { z } from 'zod';

// Tokens are random, not signed. Each request asks the database whether its session was revoked,
// so a signature would add only a secret to guard and time to check it.

const userIdSchema = z.uuid();

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The hash covers all three parts, so none of them can be altered. */
export function newSessionToken(userId: string, expiresAt: Date): string {
  return [userId, expiresAt.getTime(), randomToken()].join('.');
}

/** Whose sessions to look in for this token. Null when it is malformed or has expired. */
export function claimedUserId(sessionToken: string): string | null {
  const [userId, expiresAt] = sessionToken.split('.');
  const isCurrent = Number(expiresAt) > Date.now();

  return isCurrent ? (userIdSchema.safeParse(userId).data ?? null) : null;
}

/** All that the database keeps of a token. */
export function hashOf(token: string): string {
  return hash('sha256', token);
}

/** The token in an Authorization header. Empty when there is none. */
export function bearerToken(authorization = ''): string {
  return /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? '';
}
