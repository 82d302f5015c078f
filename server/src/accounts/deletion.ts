import type { Database } from '../database/database';
import { RefusalError } from '../http/refusal';
import type { Services } from '../services';

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { database, deletionList, appleTokens, log } = services;

  const erased = await database.transaction().execute(async (transaction) => {
    const user = await eraseAccount(transaction, userId);
    // Before the commit, so that no deletion is confirmed which a restore could undo.
    await deletionList.add(userId);
    return user;
  });

  if (!erased?.appleRefreshToken) return;
  try {
    await appleTokens.revoke(erased.appleRefreshToken);
  } catch (err) {
    log.warn({ err }, "Apple did not revoke a deleted account's token");
  }
}

/** Leaves only the account's id. Every table that names a user follows `users` by foreign key. */
export async function eraseAccount(
  transaction: Database,
  userId: string,
): Promise<{ appleRefreshToken: string | null } | undefined> {
  await transaction
    .insertInto('deletedAccounts')
    .values({ id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  return transaction
    .deleteFrom('users')
    .where('id', '=', userId)
    .returning('appleRefreshToken')
    .executeTakeFirst();
}

/** This refusal is the only answer that makes a phone wipe its files. */
export async function refuseIfDeleted(database: Database, accountId: string): Promise<void> {
  const deleted = await database
    .selectFrom('deletedAccounts')
    .select('id')
    .where('id', '=', accountId)
    .executeTakeFirst();

  if (deleted) throw new RefusalError(410, 'account_deleted', 'This account was deleted.');
}
