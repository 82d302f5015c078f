import { type Invitations, MAX_SENT_INVITATIONS } from '@predictions/core';
import { sql } from 'kysely';

import { withUserLocked } from '../accounts/lock-user';
import type { Database } from '../database/database';
import { inviteCodeOf } from './invite-codes';

export async function invitationsOf(database: Database, inviterId: string): Promise<Invitations> {
  const code = await inviteCodeOf(database, inviterId);
  const counts = await countReferrals(database, inviterId);

  return { code, ...counts };
}

export function recordSent(database: Database, inviterId: string, ids: string[]): Promise<void> {
  return withUserLocked(database, inviterId, async (transaction) => {
    const { invited } = await countReferrals(transaction, inviterId);

    const counted = ids.slice(0, MAX_SENT_INVITATIONS - invited);
    if (counted.length === 0) return;

    await transaction
      .insertInto('referrals')
      .values(counted.map((id) => ({ id, inviterId, status: 'sent' })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

function countReferrals(database: Database, inviterId: string): Promise<Omit<Invitations, 'code'>> {
  return database
    .selectFrom('referrals')
    .select([
      sql<number>`count(*) filter (where status = 'sent')::int`.as('invited'),
      sql<number>`count(*) filter (where status <> 'sent')::int`.as('joined'),
      sql<number>`count(*) filter (where status = 'credited')::int`.as('credited'),
    ])
    .where('inviterId', '=', inviterId)
    .executeTakeFirstOrThrow();
}
