import { DEFAULT_PREFERENCES, type SyncRequest, type SyncResponse } from '@predictions/core';

import type { Connection } from '../database/pool';
import { creditInvitee } from '../referrals/invitee';
import type { Services } from '../services';
import { type Applied, applyChanges } from './apply-changes';
import { keyOf } from './merge';
import { countRows, readPage } from './read-rows';
import { saveSettings } from './save-settings';

/** One exchange with a phone: its changes go in, and what it has not seen comes out. */
export async function sync(
  services: Services,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const applied = await applyChanges(services, userId, request);
  const { account, startOver, results } = applied;
  const { id: accountId, epoch, keyId } = account;
  const preferences = { ...DEFAULT_PREFERENCES, ...account.preferences };

  if (!startOver) {
    if (!account.hasSynced) await creditInvitee(services.database, accountId);
    await saveSettings(services.database, account, request);
    Object.assign(preferences, request.preferences);
  }

  const { rows, cursor, remaining } = await pull(services.pool, request.cursor, applied);
  return { accountId, epoch, startOver, results, rows, cursor, remaining, keyId, preferences };
}

/** Stops short of this request's own writes, which the phone gets as results. */
async function pull(
  connection: Connection,
  cursor: number,
  { account, startOver, results, rowsWritten }: Applied,
): Promise<Pick<SyncResponse, 'rows' | 'cursor' | 'remaining'>> {
  if (startOver) return { rows: [], cursor: 0, remaining: account.recordCount };

  const upTo = account.lastVersion;
  const caughtUp = { cursor: upTo + rowsWritten, remaining: 0 };
  if (cursor === upTo) return { rows: [], ...caughtUp };

  const page = await readPage(connection, account.id, { after: cursor, upTo });
  const unread = await countRows(connection, account.id, { after: page.cursor, upTo });

  const answered = new Set(
    results.flatMap((result) => (result.status === 'merged' ? keyOf(result.row) : [])),
  );
  const rows = page.rows.filter((row) => !answered.has(keyOf(row)));

  if (unread === 0) return { rows, ...caughtUp };
  return { rows, cursor: page.cursor, remaining: unread + rowsWritten };
}
