import type { Selectable } from 'kysely';

import type { Database } from '../database/database';
import { unauthorized } from '../http/refusal';
import type { UsersTable } from './tables';

export type User = Selectable<UsersTable>;

/** Makes the account's other writers wait until this transaction ends. */
export function lockUser(transaction: Database, userId: string): Promise<User> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(unauthorized);
}
