import type { ChangeResult, SyncResponse } from '@predictions/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { Entry } from '../journal/entry';
import type { EntryStore } from '../journal/entry-store';
import type { EntryOpener } from '../keys/entry-opener';
import { entryFromRow } from './entry-from-row';
import type { Change } from './outbox';

/**
 * Opens what the server answered and stores it. The person can change a record at any `await`, so
 * what to keep is decided only after the last one.
 */
export async function receive(
  { entries, opener }: { entries: EntryStore; opener: EntryOpener },
  sent: Change[],
  { results, rows }: SyncResponse,
): Promise<void> {
  const answered = await opener.open(sent.map((change, index) => answerTo(change, results[index])));
  const pulled = await opener.open(
    rows.map((row) => entryFromRow(row, entries.get(row.kind, row.id))),
  );

  const isUnchangedSinceSent = (entry: Entry, index: number): boolean =>
    entries.get(entry.kind, entry.id) === sent[index]?.entry;

  const sparesLocalChanges = (entry: Entry): boolean => {
    const held = entries.get(entry.kind, entry.id);
    return entry.deleted || !held || held.sync === 'synced';
  };

  entries.write([...answered.filter(isUnchangedSinceSent), ...pulled.filter(sparesLocalChanges)]);
}

function answerTo({ entry, row }: Change, result: ChangeResult | undefined): Entry {
  if (!result) throw new Error('The server left a change unanswered.');
  if (result.status === 'refused') return { ...entry, sync: 'refused', refusal: result.reason };

  // A row that was taken as sent needs no opening, and its record needs no redrawing.
  if (shallow(result.row, row)) return { ...entry, sync: 'synced', refusal: undefined };

  return entryFromRow(result.row, entry);
}
