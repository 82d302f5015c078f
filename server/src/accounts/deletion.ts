import type { Database } from '../database/database';
import { RefusalError } from '../http/refusal';
import type { Services } from '../services';
import { queueRevocation, tryRevoking } from './apple-revocations';

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { database, deletionList, clock } = services;

  const appleToken = await database.transaction().execute(async (transaction) => {
    const erased = await eraseAccount(transaction, userId);
    const token = erased?.appleRefreshToken;
    if (token) await queueRevocation(transaction, token, clock.now());

    await deletionList.add({ kind: 'account', id: userId });
    return token;
  });

  if (appleToken) await tryRevoking(services, appleToken);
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
