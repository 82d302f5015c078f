import { randomUUID } from 'node:crypto';

import type { IdentityProvider, SignInRequest, SignInResponse } from '@predictions/core';

import type { Database } from '../database/database';
import { RefusalError } from '../http/refusal';
import { redeemInviteCode } from '../referrals/invitee';
import type { Services } from '../services';
import { refuseIfDeleted } from './deletion';
import { startSession } from './sessions';

export async function signIn(services: Services, request: SignInRequest): Promise<SignInResponse> {
  const { database, identityVerifier, clock, limits } = services;
  const { provider, lastAccountId, authorizationCode, inviteCode } = request;

  const authSub = await identityVerifier.subjectOf(request);
  if (authSub === null) throw new RefusalError(401, 'sign_in_failed', 'Sign-in failed.');

  const createdAt = new Date(clock.now());
  const answer = await database.transaction().execute(async (transaction) => {
    const user = await findOrCreateUser(transaction, { provider, authSub, createdAt });
    // Not before that step, which waits for a deletion that is under way. A refusal undoes it.
    if (lastAccountId) await refuseIfDeleted(transaction, lastAccountId);

    const invite = inviteCode ? await redeemInviteCode(transaction, user, inviteCode) : null;
    const tokens = await startSession(transaction, user.id, limits);
    return { ...tokens, invite };
  });

  if (provider === 'apple' && authorizationCode) {
    await keepAppleToken(services, answer.accountId, authorizationCode);
  }

  return answer;
}

async function findOrCreateUser(
  database: Database,
  identity: { provider: IdentityProvider; authSub: string; createdAt: Date },
): Promise<{ id: string; isNew: boolean }> {
  const newId = randomUUID();

  // The update changes nothing. Unlike "do nothing", it returns the row that was already there.
  const { id } = await database
    .insertInto('users')
    .values({ id: newId, ...identity })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'authSub']).doUpdateSet({ provider: identity.provider }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();

  return { id, isNew: id === newId };
}

/** A failure must not block sign-in: a retried request carries a code that is already used up. */
async function keepAppleToken(
  { database, appleTokens, log }: Services,
  userId: string,
  authorizationCode: string,
): Promise<void> {
  try {
    const appleRefreshToken = await appleTokens.exchange(authorizationCode);
    await database
      .updateTable('users')
      .set({ appleRefreshToken })
      .where('id', '=', userId)
      .execute();
  } catch (err) {
    log.warn({ err }, "Apple's authorization code was not exchanged");
  }
}
