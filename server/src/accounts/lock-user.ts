import type { Selectable } from 'kysely';

import type { Database } from '../database/database';
import { unauthorized } from '../http/refusal';
import type { UsersTable } from './tables';

export type User = Selectable<UsersTable>;

/**
 * Does the work in a transaction that the account's other writers wait for. Refuses if the account
 * has been deleted since the request's session was checked.
 */
export function withUserLocked<Result>(
  database: Database,
  userId: string,
  work: (transaction: Database, user: User) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(unauthorized);

    return work(transaction, user);
  });
}
