import type { RefreshRequest, SessionTokens } from '@predictions/core';

import type { Database } from '../database/database';
import type { Connection } from '../database/pool';
import { unauthorized } from '../http/refusal';
import type { Limits } from '../limits';
import type { Services } from '../services';
import { claimedUserId, hashOf, newSessionToken, randomToken } from './tokens';

const MAX_HASHES_KEPT = 5;

/** One sign-in on one phone. */
export interface Session {
  userId: string;
  sessionId: string;
}

export async function startSession(
  database: Database,
  userId: string,
  limits: Limits,
): Promise<SessionTokens> {
  const tokens = newTokens(userId, limits);

  await makeRoomForSession(database, userId, limits);
  await database
    .insertInto('sessions')
    .values({
      userId,
      tokenHashes: [hashOf(tokens.sessionToken)],
      refreshHash: hashOf(tokens.refreshToken),
      expiresAt: expiryAfter(limits.refreshTokenLifetime),
    })
    .execute();

  return tokens;
}

/**
 * Rotates the refresh token. The old one works until a successor is first used, or a lost reply
 * would sign people out. Retries can arrive in any order, so any of their successors will do.
 */
export function refreshSession(
  { database, limits }: Services,
  { lastAccountId: userId, refreshToken }: RefreshRequest,
): Promise<SessionTokens> {
  const hash = hashOf(refreshToken);

  return database.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', userId)
      .where('expiresAt', '>', new Date())
      .where((is) =>
        is('refreshHash', '=', hash).or(is.val(hash), '=', is.fn.any('successorHashes')),
      )
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(unauthorized);

    // The stored id, since the caller's may differ in case and rate limits count by its text.
    const tokens = newTokens(session.userId, limits);
    const unused = session.refreshHash === hash ? session.successorHashes : [];
    await transaction
      .updateTable('sessions')
      .set({
        tokenHashes: withHashOf(tokens.sessionToken, session.tokenHashes),
        refreshHash: hash,
        successorHashes: withHashOf(tokens.refreshToken, unused),
        expiresAt: expiryAfter(limits.refreshTokenLifetime),
      })
      .where('userId', '=', userId)
      .where('id', '=', session.id)
      .execute();

    return tokens;
  });
}

/** Null when the token is forged, has expired or was revoked. Prepared: every request runs it. */
export async function findSession(
  connection: Connection,
  sessionToken: string,
): Promise<Session | null> {
  const userId = claimedUserId(sessionToken);
  if (userId === null) return null;

  const { rows } = await connection.query<{ id: string }>({
    name: 'find-session',
    text: 'select id from sessions where user_id = $1 and $2 = any(token_hashes)',
    values: [userId, hashOf(sessionToken)],
  });

  return rows[0] ? { userId, sessionId: rows[0].id } : null;
}

export async function endSession(database: Database, session: Session): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', session.userId)
    .where('id', '=', session.sessionId)
    .execute();
}

/** At the limit, the session that has gone unused the longest is ended. */
async function makeRoomForSession(
  database: Database,
  userId: string,
  limits: Limits,
): Promise<void> {
  const surplus = database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .offset(limits.sessionsPerAccount - 1);

  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'in', surplus)
    .execute();
}

function newTokens(userId: string, limits: Limits): SessionTokens {
  return {
    accountId: userId,
    sessionToken: newSessionToken(userId, expiryAfter(limits.sessionTokenLifetime)),
    refreshToken: randomToken(),
  };
}

function withHashOf(token: string, hashes: string[]): string[] {
  return [...hashes, hashOf(token)].slice(-MAX_HASHES_KEPT);
}

/** In real time, whatever the clock service says the date is. */
function expiryAfter(lifetime: number): Date {
  return new Date(Date.now() + lifetime);
}
