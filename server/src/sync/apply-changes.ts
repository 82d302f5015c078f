import { type ChangeResult, rowSchema, type SyncRequest } from '@predictions/core';

import { type Connection, inTransaction } from '../database/pool';
import type { Services } from '../services';
import { planWrites } from './plan-writes';
import { type Account, readAccount } from './read-rows';
import { writeRows } from './write-rows';

// The app never deletes these. A milestone's id is fixed, so a tombstone would block it for good.
const changeSchema = rowSchema.refine(
  (row) => !(row.deleted && (row.kind === 'programDay' || row.kind === 'milestone')),
  { path: ['deleted'], message: 'Program days and milestones are never deleted.' },
);

export interface Applied {
  /** As it stood just before the changes. */
  account: Account;
  /** The request's epoch is stale or its cursor is ahead of the account, so nothing was applied. */
  startOver: boolean;
  results: ChangeResult[];
  rowsWritten: number;
}

/**
 * Reads, merges and writes. Two phones of one account rarely write at the same moment, so this
 * first tries without holding the account's lock in between, which saves three round trips of five.
 */
export async function applyChanges(
  { pool, limits }: Services,
  userId: string,
  { epoch, cursor, changes }: SyncRequest,
): Promise<Applied> {
  const checked = changes.map((change) => changeSchema.safeParse(change));
  const ids = checked.flatMap((change) => change.data?.id ?? []);

  async function attempt(connection: Connection): Promise<Applied | null> {
    const account = await readAccount(connection, userId, ids);
    const startOver = (epoch !== null && epoch !== account.epoch) || cursor > account.lastVersion;
    const plan = planWrites(account, startOver ? [] : checked, limits);

    if (!(await writeRows(connection, account, plan))) return null;
    return { account, startOver, results: plan.results, rowsWritten: plan.rows.length };
  }

  async function attemptUnderLock(connection: Connection): Promise<Applied | null> {
    await connection.query('select from users where id = $1 for no key update', [userId]);
    return attempt(connection);
  }

  const applied = (await attempt(pool)) ?? (await inTransaction(pool, attemptUnderLock));
  if (!applied) throw new Error('The account was written to while it was locked.');

  return applied;
}
