import type { SyncRequest } from '@predictions/core';
import { sql } from 'kysely';
import { IANAZone } from 'luxon';

import type { Database } from '../database/database';
import type { Account } from './read-rows';

/** Saves what a sync says about the account itself. Most say nothing new. */
export async function saveSettings(
  database: Database,
  account: Account,
  { preferences = {}, timeZone = account.timeZone }: SyncRequest,
): Promise<void> {
  const hasMoved = timeZone !== account.timeZone && IANAZone.isValidZone(timeZone);
  if (account.hasSynced && !hasMoved && Object.keys(preferences).length === 0) return;

  await database
    .updateTable('users')
    .set({
      hasSynced: true,
      preferences: sql`preferences || ${preferences}`,
      timeZone: hasMoved ? timeZone : undefined,
    })
    .where('id', '=', account.id)
    .execute();
}
