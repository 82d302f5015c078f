import type { ClaimKeyRequest } from '@predictions/core';

import type { Database } from '../database/database';
import { withUserLocked } from './lock-user';

/** Compare-and-set. Returns the account's key id afterwards, whoever won. */
export function claimKey(
  database: Database,
  userId: string,
  { keyId, replaces }: ClaimKeyRequest,
): Promise<string | null> {
  return withUserLocked(database, userId, async (transaction, user) => {
    if (user.keyId !== replaces) return user.keyId;

    await transaction.updateTable('users').set({ keyId }).where('id', '=', userId).execute();
    return keyId;
  });
}
