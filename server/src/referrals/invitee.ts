import { type InviteResult, readInviteCode } from '@predictions/core';

import type { Database } from '../database/database';

/** Runs in the transaction that creates the user, so no sync of theirs can come before it. */
export async function redeemInviteCode(
  transaction: Database,
  user: { id: string; isNew: boolean },
  typedCode: string,
): Promise<InviteResult> {
  const inviterId = await findInviter(transaction, typedCode);
  if (inviterId === undefined) return 'unknown_code';
  if (inviterId === user.id) return 'own_code';

  if (user.isNew) {
    await transaction
      .insertInto('referrals')
      .values({ inviterId, inviteeId: user.id, status: 'joined' })
      .execute();
    return 'joined';
  }

  return (await isRepeatedSignUp(transaction, inviterId, user.id)) ? 'joined' : 'existing_account';
}

/** For an account's first sync. Safe to repeat. */
export async function creditInvitee(database: Database, inviteeId: string): Promise<void> {
  await database
    .updateTable('referrals')
    .set({ status: 'credited' })
    .where('inviteeId', '=', inviteeId)
    .execute();
}

async function findInviter(transaction: Database, typedCode: string): Promise<string | undefined> {
  const code = readInviteCode(typedCode);
  if (code === null) return undefined;

  // Without the lock, an inviter who deleted their account just now would fail this sign-in.
  const inviter = await transaction
    .selectFrom('users')
    .innerJoin('inviteCodes', 'inviteCodes.userId', 'users.id')
    .select('users.id')
    .where('code', '=', code)
    .forKeyShare('users')
    .executeTakeFirst();

  return inviter?.id;
}

/** A phone that never got the answer to its sign-up sends it again. */
async function isRepeatedSignUp(
  transaction: Database,
  inviterId: string,
  inviteeId: string,
): Promise<boolean> {
  const referral = await transaction
    .selectFrom('referrals')
    .select('status')
    .where('inviterId', '=', inviterId)
    .where('inviteeId', '=', inviteeId)
    .executeTakeFirst();

  return referral?.status === 'joined';
}
