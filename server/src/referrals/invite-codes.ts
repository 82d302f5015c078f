import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@predictions/core';

import { withUserLocked } from '../accounts/lock-user';
import type { Database } from '../database/database';

/** An account gets its code the first time that it asks. */
export async function inviteCodeOf(database: Database, userId: string): Promise<string> {
  const existing = await database
    .selectFrom('inviteCodes')
    .select('code')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (existing) return existing.code;

  // A conflict means that the code is taken or that a parallel request won. Asking again settles both.
  await withUserLocked(database, userId, (transaction) =>
    transaction
      .insertInto('inviteCodes')
      .values({ userId, code: randomCode() })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  return inviteCodeOf(database, userId);
}

function randomCode(): string {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );

  return characters.join('');
}
