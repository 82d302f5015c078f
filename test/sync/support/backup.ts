import type { Database } from '@predictions/server/src/database/database';

/** Copies one account's synced data. Returns how to put the database back to that copy. */
export async function backUp(database: Database, accountId: string | null) {
  const user = await database
    .selectFrom('users')
    .select(['epoch', 'lastVersion', 'recordCount', 'sealedBytes', 'keyId', 'preferences'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const worries = await database
    .selectFrom('worries')
    .selectAll()
    .where('userId', '=', accountId)
    .execute();

  return async function restore() {
    await database.updateTable('users').set(user).where('id', '=', accountId).execute();
    await database.deleteFrom('worries').where('userId', '=', accountId).execute();
    for (const worry of worries) await database.insertInto('worries').values(worry).execute();
  };
}
