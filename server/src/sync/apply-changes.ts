import { type ChangeResult, type Row, rowSchema } from '@predictions/core';

import type { User } from '../accounts/lock-user';
import type { Database } from '../database/database';
import { describeIssues } from '../http/validation';
import type { Limits } from '../limits';
import { keyOf, merge } from './merge';
import { findRows } from './read-rows';
import { reasonFull, type Usage, usageAfter } from './usage';
import { writeRows } from './write-rows';

// Their ids are fixed, so a tombstone would block that day or milestone for good.
const changeSchema = rowSchema.refine(
  (row) => !(row.deleted && (row.kind === 'programDay' || row.kind === 'milestone')),
  { path: ['deleted'], message: 'Program days and milestones are never deleted.' },
);

/** Merges and stores each change, or refuses it alone. The user's row must be locked. */
export async function applyChanges(
  transaction: Database,
  user: User,
  changes: unknown[],
  limits: Limits,
): Promise<{ results: ChangeResult[]; lastVersion: number }> {
  const checked = changes.map((change) => changeSchema.safeParse(change));
  const ids = checked.flatMap((change) => change.data?.id ?? []);
  const storedRows = await findRows(transaction, user.id, ids);

  const stored = new Map(storedRows.map((row) => [keyOf(row), row]));
  const toWrite = new Map<string, Row>();
  let usage: Usage = { recordCount: user.recordCount, sealedBytes: user.sealedBytes };

  function apply(incoming: Row): ChangeResult {
    const key = keyOf(incoming);
    const current = toWrite.get(key) ?? stored.get(key);
    const winner = merge(current, incoming);
    if (winner === current) return { status: 'merged', row: winner };

    const nextUsage = usageAfter(usage, current, winner);
    const reason = reasonFull(usage, nextUsage, limits);
    if (reason !== null) return { status: 'refused', reason };

    usage = nextUsage;
    toWrite.set(key, winner);
    return { status: 'merged', row: winner };
  }

  const results = checked.map((change): ChangeResult => {
    if (change.success) return apply(change.data);
    return { status: 'refused', reason: describeIssues(change.error, 'change') };
  });

  const lastVersion = user.lastVersion + toWrite.size;
  if (toWrite.size > 0) {
    await writeRows(transaction, user, [...toWrite.values()]);
    await transaction
      .updateTable('users')
      .set({ ...usage, lastVersion })
      .where('id', '=', user.id)
      .execute();
  }

  return { results, lastVersion };
}
