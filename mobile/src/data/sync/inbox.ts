import type { SyncResponse } from '@predictions/core';

import type { Entry } from '../journal/entry';
import type { EntryStore } from '../journal/entry-store';
import type { EntryOpener } from '../keys/entry-opener';
import { entryFromRow } from './entry-from-row';

/**
 * Opens what the server answered and stores it. The person can change a record at any `await`, so
 * what to keep is decided only after the last one.
 */
export async function receive(
  { entries, opener }: { entries: EntryStore; opener: EntryOpener },
  sent: Entry[],
  { results, rows }: SyncResponse,
): Promise<void> {
  const answered = await opener.open(
    sent.map((entry, index): Entry => {
      const result = results[index];
      if (!result) throw new Error('The server left a change unanswered.');

      return result.status === 'merged'
        ? entryFromRow(result.row, entry)
        : { ...entry, sync: 'refused', refusal: result.reason };
    }),
  );
  const pulled = await opener.open(
    rows.map((row) => entryFromRow(row, entries.get(row.kind, row.id))),
  );

  const isUnchangedSinceSent = (entry: Entry, index: number): boolean =>
    entries.get(entry.kind, entry.id) === sent[index];

  const sparesLocalChanges = (entry: Entry): boolean => {
    const held = entries.get(entry.kind, entry.id);
    return entry.deleted || !held || held.sync === 'synced';
  };

  entries.write([...answered.filter(isUnchangedSinceSent), ...pulled.filter(sparesLocalChanges)]);
}
