import { MINUTE, type SyncRequest, type SyncResponse, syncResponseSchema } from '@predictions/core';

import type { Clock } from '../../device/clock';
import type { Api } from '../api/api';
import type { EntryStore } from '../journal/entry-store';
import type { CurrentKey } from '../keys/current-key';
import type { EntryOpener } from '../keys/entry-opener';
import type { LocalValues } from '../local-values';
import type { SyncedPreferences } from '../preferences';
import { receive } from './inbox';
import { createOutbox } from './outbox';
import { POSITION, type Position } from './position';

export interface SyncParts {
  api: Api;
  entries: EntryStore;
  opener: EntryOpener;
  currentKey: CurrentKey;
  preferences: SyncedPreferences;
  /** The values in the journal's own file. */
  journalValues: LocalValues;
}

/** One round trip: a page of changes up, and a page of rows down. */
export type Exchange = () => Promise<{ isDone: boolean }>;

export function createExchange(clock: Clock, parts: SyncParts): Exchange {
  const { api, entries, currentKey, preferences, journalValues } = parts;
  const outbox = createOutbox(entries, currentKey);

  function savePosition(change: Partial<Position>): void {
    journalValues.set(POSITION, { ...journalValues.get(POSITION), ...change });
  }

  /** The server may have lost anything, so everything is offered to it again. */
  function startOver({ accountId, epoch }: SyncResponse): void {
    const synced = entries.all().filter((entry) => entry.sync === 'synced');
    entries.write(synced.map((entry) => ({ ...entry, sync: 'pending' })));
    preferences.markAllChanged();

    savePosition({ history: { accountId, epoch }, cursor: 0 });
  }

  return async () => {
    const changes = await outbox.nextPage();
    const { history, cursor, unreadable } = journalValues.get(POSITION);
    const keyIdWhenSent = currentKey.id();
    const body: SyncRequest = {
      epoch: history?.epoch ?? null,
      cursor: entries.unreadable.size > unreadable ? 0 : cursor,
      changes: changes.map((change) => change.row),
      preferences: preferences.changes(),
      timeZone: clock.timeZone(),
    };

    const response = await api.request({
      method: 'POST',
      path: '/sync',
      body,
      response: syncResponseSchema,
      timeout: MINUTE,
    });
    const { accountId, epoch, remaining } = response;

    if (response.startOver || (history && history.accountId !== accountId)) {
      startOver(response);
      return { isDone: false };
    }

    // No entry is called synced before the phone knows which history it is synced with.
    if (!history) savePosition({ history: { accountId, epoch } });
    // The screens learn that a pull is part-way before they see any of it.
    if (remaining > 0) savePosition({ remaining });
    // A key that was claimed while this request was on its way is newer than the answer.
    if (currentKey.id() === keyIdWhenSent) await currentKey.follow(response.keyId);

    await receive(parts, changes, response);
    preferences.settle(body.preferences, response.preferences);
    // Last, so that a kill before this line only repeats the page.
    savePosition({ cursor: response.cursor, remaining, unreadable: entries.unreadable.size });

    const isDone = remaining === 0 && !outbox.hasChanges();
    if (isDone) savePosition({ lastSyncedAt: clock.now() });
    return { isDone };
  };
}
