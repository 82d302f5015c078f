import { createHash, randomBytes } from 'node:crypto';

import type { RefreshRequest, SessionTokens } from '@predictions/core';

import type { Database } from '../database/database';
import type { Connection } from '../database/pool';
import { unauthorized } from '../http/refusal';
import type { Services } from '../services';
import type { Session } from './session-signer';

const MAX_UNUSED_SUCCESSORS = 5;

export async function startSession(services: Services, userId: string): Promise<SessionTokens> {
  const { database, limits } = services;
  const refreshToken = newRefreshToken();

  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', new Date())
    .execute();

  const session = await database
    .insertInto('sessions')
    .values({
      userId,
      refreshHash: hashOf(refreshToken),
      expiresAt: expiryAfter(limits.refreshTokenLifetime),
    })
    .returning(['userId', 'id as sessionId'])
    .executeTakeFirstOrThrow();

  return tokensFor(services, session, refreshToken);
}

/**
 * Rotates the refresh token. The old one works until a successor is first used, or a lost reply
 * would sign people out. Retries can arrive in any order, so any of their successors will do.
 */
export async function refreshSession(
  services: Services,
  { lastAccountId: userId, refreshToken }: RefreshRequest,
): Promise<SessionTokens> {
  const hash = hashOf(refreshToken);
  const successor = newRefreshToken();

  const sessionId = await services.database.transaction().execute(async (transaction) => {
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

    const unused = session.refreshHash === hash ? session.successorHashes : [];
    await transaction
      .updateTable('sessions')
      .set({
        refreshHash: hash,
        successorHashes: [...unused, hashOf(successor)].slice(-MAX_UNUSED_SUCCESSORS),
        expiresAt: expiryAfter(services.limits.refreshTokenLifetime),
      })
      .where('userId', '=', userId)
      .where('id', '=', session.id)
      .execute();

    return session.id;
  });

  return tokensFor(services, { userId, sessionId }, successor);
}

/** Prepared, since it runs on every request. */
export async function isSessionLive(connection: Connection, session: Session): Promise<boolean> {
  const { rowCount } = await connection.query({
    name: 'is-session-live',
    text: 'select from sessions where user_id = $1 and id = $2',
    values: [session.userId, session.sessionId],
  });

  return rowCount === 1;
}

export async function endSession(database: Database, session: Session): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', session.userId)
    .where('id', '=', session.sessionId)
    .execute();
}

async function tokensFor(
  { sessionSigner, limits }: Services,
  session: Session,
  refreshToken: string,
): Promise<SessionTokens> {
  const sessionToken = await sessionSigner.sign(session, expiryAfter(limits.sessionTokenLifetime));

  return { accountId: session.userId, sessionToken, refreshToken };
}

/** In real time and not the clock service's, since that is what jose checks a token against. */
function expiryAfter(lifetime: number): Date {
  return new Date(Date.now() + lifetime);
}

function newRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashOf(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}
