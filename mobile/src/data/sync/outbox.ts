import { MAX_CHANGES_PER_SYNC, MAX_SYNC_BODY_BYTES, type Row } from '@predictions/core';

import type { Entry } from '../journal/entry';
import type { EntryStore } from '../journal/entry-store';
import type { CurrentKey } from '../keys/current-key';
import { needsKey, sealRow } from './seal-row';

// Well under the server's limit, so that a page also gets through a slow connection in time.
const MAX_PAGE_BYTES = MAX_SYNC_BODY_BYTES / 4;

export interface Change {
  entry: Entry;
  row: Row;
}

export interface Outbox {
  /** Whether anything can be sent now. New words wait while the phone lacks the account's key. */
  hasChanges(): boolean;
  nextPage(): Promise<Change[]>;
}

export function createOutbox(entries: EntryStore, currentKey: CurrentKey): Outbox {
  // A refusal may not last, so each refused record gets one more try whenever the app starts.
  const refusedBeforeLaunch = Array.from(entries.refused);

  function sendable(limit: number): Entry[] {
    const hasKey = currentKey.get() !== null;
    const canSend = (entry: Entry): boolean => hasKey || !needsKey(entry);
    const page: Entry[] = [];

    for (const entry of entries.pending) {
      if (canSend(entry)) page.push(entry);
      if (page.length === limit) return page;
    }

    const retries = refusedBeforeLaunch.filter((entry) => entries.refused.has(entry));
    return page.concat(retries.filter(canSend)).slice(0, limit);
  }

  return {
    hasChanges: () => sendable(1).length > 0,
    async nextPage() {
      const key = currentKey.get();
      const changes = sendable(MAX_CHANGES_PER_SYNC).map(async (entry) => ({
        entry,
        row: await sealRow(entry, key),
      }));

      return withinPageSize(await Promise.all(changes));
    },
  };
}

function withinPageSize(changes: Change[]): Change[] {
  const page: Change[] = [];
  let bytes = 0;

  for (const change of changes) {
    if (bytes >= MAX_PAGE_BYTES) break;
    page.push(change);
    bytes += JSON.stringify(change.row).length;
  }

  return page;
}
