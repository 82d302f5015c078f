import { sql } from 'kysely';

import { eraseAccount } from '../accounts/deletion';
import type { Deletion } from '../accounts/deletion-list';
import { eraseSubscription } from '../reports/email/subscription';
import type { Database } from './database';

/**
 * Makes a restored backup safe to serve. What was deleted since the backup is deleted again, and a
 * new epoch makes every phone upload what the backup lacks.
 */
export function afterRestore(database: Database, deletions: Deletion[]): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const { kind, id } of deletions) {
      if (kind === 'account') await eraseAccount(transaction, id);
      else await eraseSubscription(transaction, { unsubscribeToken: id });
    }

    await transaction
      .updateTable('users')
      .set({ epoch: sql`gen_random_uuid()` })
      .execute();
  });
}
