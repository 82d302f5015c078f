import { sql } from 'kysely';

import { eraseAccount } from '../accounts/deletion';
import type { Database } from './database';

/**
 * Makes a restored backup safe to serve. Accounts deleted since the backup are deleted again, and
 * a new epoch makes every phone upload what the backup lacks.
 */
export function afterRestore(database: Database, deletedAccountIds: string[]): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const accountId of deletedAccountIds) await eraseAccount(transaction, accountId);

    await transaction
      .updateTable('users')
      .set({ epoch: sql`gen_random_uuid()` })
      .execute();
  });
}
