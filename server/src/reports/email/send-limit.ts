import { DAY } from '@predictions/core';
import { sql } from 'kysely';

import { withUserLocked } from '../../accounts/lock-user';
import { hashOf } from '../../accounts/tokens';
import type { Database } from '../../database/database';
import { RefusalError } from '../../http/refusal';

/** For an account, and also for an address. */
export const MAX_CODES_PER_DAY = 5;
/** In hex digits: few enough that a group holds thousands of the world's addresses and names none. */
const GROUP_LENGTH = 5;

interface Send {
  userId: string;
  address: string;
  now: number;
}

/** Counts a code that is about to be sent and gives the count's id, or refuses. */
export function countSend(database: Database, { userId, address, now }: Send): Promise<string> {
  const addressGroup = groupOf(address);

  return withUserLocked(database, userId, async (transaction) => {
    // Other accounts that name this address wait too.
    await sql`select pg_advisory_xact_lock(hashtext(${addressGroup}))`.execute(transaction);

    const earlier = await transaction
      .selectFrom('emailCodeSends')
      .select(['userId', 'addressGroup'])
      .where((row) => row.or({ userId, addressGroup }))
      .where('sentAt', '>', new Date(now - DAY))
      .execute();
    const byAccount = earlier.filter((send) => send.userId === userId).length;
    const toAddress = earlier.filter((send) => send.addressGroup === addressGroup).length;

    if (Math.max(byAccount, toAddress) >= MAX_CODES_PER_DAY) {
      const message = "That's as many codes as we can send in a day. Please try again tomorrow.";
      throw new RefusalError(429, 'too_many_codes', message);
    }

    const { id } = await transaction
      .insertInto('emailCodeSends')
      .values({ userId, addressGroup, sentAt: new Date(now) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

export async function uncountSend(database: Database, id: string): Promise<void> {
  await database.deleteFrom('emailCodeSends').where('id', '=', id).execute();
}

export async function forgetOldSends(database: Database, now: number): Promise<void> {
  await database
    .deleteFrom('emailCodeSends')
    .where('sentAt', '<=', new Date(now - DAY))
    .execute();
}

/** Capitals, dots and a "+tag" often lead to the same inbox, so they make no new address. */
function groupOf(address: string): string {
  const inbox = address.toLowerCase().replace(/\+[^@]*|\./g, '');

  return hashOf(inbox).slice(0, GROUP_LENGTH);
}
