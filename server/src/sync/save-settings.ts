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
  // A zone's name is valid in any mix of capitals, and luxon caches each spelling for good.
  const zone = timeZone.toLowerCase();
  const hasMoved = zone !== account.timeZone && IANAZone.isValidZone(zone);
  if (account.hasSynced && !hasMoved && Object.keys(preferences).length === 0) return;

  await database
    .updateTable('users')
    .set({
      hasSynced: true,
      preferences: sql`preferences || ${preferences}`,
      timeZone: hasMoved ? zone : undefined,
    })
    .where('id', '=', account.id)
    .execute();
}
