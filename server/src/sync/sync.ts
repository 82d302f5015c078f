import { DEFAULT_PREFERENCES, type SyncRequest, type SyncResponse } from '@predictions/core';
import { IANAZone } from 'luxon';

import { lockUser, type User } from '../accounts/lock-user';
import type { Database } from '../database/database';
import type { Services } from '../services';
import { applyChanges } from './apply-changes';
import { keyOf } from './merge';
import { countRowsPast, type Pull, pullRows } from './read-rows';

/**
 * One exchange with a phone. Writes are numbered while the user's row is locked, so they commit in
 * the order of their numbers and a cursor can never step over one.
 */
export function sync(
  { database, limits }: Services,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const account = {
      accountId: user.id,
      epoch: user.epoch,
      keyId: user.keyId,
      preferences: { ...DEFAULT_PREFERENCES, ...user.preferences },
    };

    if (mustStartOver(user, request)) {
      const everything = { rows: [], cursor: 0, remaining: user.recordCount };
      return { ...account, ...everything, startOver: true, results: [] };
    }

    await saveSettings(transaction, user, request);
    const { results, lastVersion } = await applyChanges(transaction, user, request.changes, limits);
    const { rows, cursor, remaining } = await pull(transaction, user, request.cursor, lastVersion);

    const answered = new Set(
      results.flatMap((result) => (result.status === 'merged' ? keyOf(result.row) : [])),
    );
    return {
      ...account,
      preferences: { ...account.preferences, ...request.preferences },
      startOver: false,
      results,
      rows: rows.filter((row) => !answered.has(keyOf(row))),
      cursor,
      remaining,
    };
  });
}

function mustStartOver(user: User, { epoch, cursor }: SyncRequest): boolean {
  return (epoch !== null && epoch !== user.epoch) || cursor > user.lastVersion;
}

async function saveSettings(
  transaction: Database,
  user: User,
  request: SyncRequest,
): Promise<void> {
  const { preferences, timeZone = user.timeZone } = request;
  const hasMoved = timeZone !== user.timeZone && IANAZone.isValidZone(timeZone);
  if (user.hasSynced && !hasMoved && !preferences) return;

  await transaction
    .updateTable('users')
    .set({
      hasSynced: true,
      preferences: { ...user.preferences, ...preferences },
      timeZone: hasMoved ? timeZone : user.timeZone,
    })
    .where('id', '=', user.id)
    .execute();
}

/** `user` is as it stood before this request's own writes, which the phone gets as results. */
async function pull(
  transaction: Database,
  user: User,
  cursor: number,
  lastVersion: number,
): Promise<Pull> {
  if (cursor === user.lastVersion) return { rows: [], cursor: lastVersion, remaining: 0 };

  const page = await pullRows(transaction, user.id, cursor);
  if (page.cursor >= user.lastVersion) return { ...page, cursor: lastVersion, remaining: 0 };

  return { ...page, remaining: await countRowsPast(transaction, user.id, page.cursor) };
}
