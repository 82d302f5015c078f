import type { RecordKind, SealedRecords, Worry } from '@predictions/core';

import type { StorageFile } from '../../device/storage';
import type { ErrorReporter } from '../services';
import { type Entry, hasCiphertext, isLiveWorry, type WorryEntry } from './entry';
import { entryKey, formatEntry } from './entry-format';
import { readEntries } from './read-entries';
import { createShelf, type Shelf } from './shelf';

interface Records extends SealedRecords {
  worry: Worry;
}

/** The journal file's entries, held in memory. The journal and sync both work through it. */
export interface EntryStore {
  get(kind: RecordKind, id: string): Entry | undefined;
  all(): Entry[];
  /** The records that can be read. It is the same list until one of them changes. */
  records<Kind extends RecordKind>(kind: Kind): Records[Kind][];
  pending: ReadonlySet<Entry>;
  refused: ReadonlySet<Entry>;
  withCiphertext: ReadonlySet<Entry>;
  unresolved: ReadonlySet<WorryEntry>;
  /** The storage keys whose text could not be parsed. */
  unreadable: ReadonlySet<string>;
  /** Storage first, then memory. When storage fails it throws, keeping the entries before. */
  write(entries: Entry[]): void;
  onWrite(listener: (written: Entry[]) => void): void;
}

export function openEntryStore(file: StorageFile, monitoring: ErrorReporter): EntryStore {
  const pending = new Set<Entry>();
  const refused = new Set<Entry>();
  const withCiphertext = new Set<Entry>();
  const unresolved = new Set<WorryEntry>();
  const groups: Set<Entry>[] = [pending, refused, withCiphertext, unresolved];
  const listeners: ((written: Entry[]) => void)[] = [];

  const { byKind, unreadable } = readEntries(file, addToGroups);
  const shelves: Record<RecordKind, Shelf> = {
    worry: createShelf(byKind.worry),
    exerciseSession: createShelf(byKind.exerciseSession),
    programDay: createShelf(byKind.programDay),
    chatMessage: createShelf(byKind.chatMessage),
    milestone: createShelf(byKind.milestone),
  };

  if (unreadable.size > 0) {
    monitoring.report(new Error(`Stored records that cannot be read: ${unreadable.size}.`));
  }

  function addToGroups(entry: Entry): void {
    if (entry.sync === 'pending') pending.add(entry);
    if (entry.sync === 'refused') refused.add(entry);
    if (hasCiphertext(entry)) withCiphertext.add(entry);
    if (isLiveWorry(entry) && entry.record.outcome === null) unresolved.add(entry);
  }

  function replace(entry: Entry): void {
    const key = entryKey(entry.kind, entry.id);
    // Text that cannot be parsed may still hold someone's words, so it is never written over.
    if (unreadable.has(key)) file.set(`unreadable/${key}`, JSON.stringify(file.get(key) ?? ''));
    file.set(key, formatEntry(entry));
    unreadable.delete(key);

    const previous = shelves[entry.kind].get(entry.id);
    if (previous) groups.forEach((group) => group.delete(previous));
    shelves[entry.kind].put(entry);
    addToGroups(entry);
  }

  return {
    get: (kind, id) => shelves[kind].get(id),
    all: () => Object.values(shelves).flatMap((shelf) => shelf.entries),
    // A shelf holds one kind of entry, and an entry's kind says which type its record has.
    records: <Kind extends RecordKind>(kind: Kind) => shelves[kind].records() as Records[Kind][],
    pending,
    refused,
    withCiphertext,
    unresolved,
    unreadable,
    write(entries) {
      const written: Entry[] = [];

      try {
        for (const entry of entries) {
          replace(entry);
          written.push(entry);
        }
      } finally {
        if (written.length > 0) listeners.forEach((listener) => listener(written));
      }
    },
    onWrite: (listener) => listeners.push(listener),
  };
}
