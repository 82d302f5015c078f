import type { RecordKind } from '@predictions/core';

import type { StorageFile } from '../../device/storage';
import type { ErrorReporter } from '../services';
import { type Entry, hasCiphertext } from './entry';
import { ENTRY_KEY_PREFIX, entryKey, formatEntry, parseEntry } from './entry-format';

/** The journal file's entries, held in memory. The journal and sync both work through it. */
export interface EntryStore {
  get(kind: RecordKind, id: string): Entry | undefined;
  ofKind(kind: RecordKind): Entry[];
  pending: ReadonlySet<Entry>;
  refused: ReadonlySet<Entry>;
  withCiphertext: ReadonlySet<Entry>;
  /** The storage keys whose text could not be parsed. */
  unreadable: ReadonlySet<string>;
  /** Storage first, then memory. When storage fails it throws, keeping the entries before. */
  write(entries: Entry[]): void;
  onWrite(listener: (written: Entry[]) => void): void;
}

export function openEntryStore(file: StorageFile, monitoring: ErrorReporter): EntryStore {
  const byKind: Record<RecordKind, Map<string, Entry>> = {
    worry: new Map(),
    exerciseSession: new Map(),
    programDay: new Map(),
    chatMessage: new Map(),
    milestone: new Map(),
  };
  const pending = new Set<Entry>();
  const refused = new Set<Entry>();
  const withCiphertext = new Set<Entry>();
  const unreadable = new Set<string>();
  const listeners: ((written: Entry[]) => void)[] = [];

  function remember(entry: Entry): void {
    byKind[entry.kind].set(entry.id, entry);
    if (entry.sync === 'pending') pending.add(entry);
    if (entry.sync === 'refused') refused.add(entry);
    if (hasCiphertext(entry)) withCiphertext.add(entry);
  }

  function replace(entry: Entry): void {
    const key = entryKey(entry.kind, entry.id);
    // Text that cannot be parsed may still hold someone's words, so it is never written over.
    if (unreadable.has(key)) file.set(`unreadable/${key}`, file.get(key) ?? '');
    file.set(key, formatEntry(entry));
    unreadable.delete(key);

    const previous = byKind[entry.kind].get(entry.id);
    if (previous) [pending, refused, withCiphertext].forEach((group) => group.delete(previous));
    remember(entry);
  }

  file.keys().forEach((key) => {
    if (!key.startsWith(ENTRY_KEY_PREFIX)) return;

    const entry = parseEntry(file.get(key) ?? '');
    if (entry) remember(entry);
    else unreadable.add(key);
  });

  if (unreadable.size > 0) {
    monitoring.report(new Error(`Stored records that cannot be read: ${unreadable.size}.`));
  }

  return {
    get: (kind, id) => byKind[kind].get(id),
    ofKind: (kind) => Array.from(byKind[kind].values()),
    pending,
    refused,
    withCiphertext,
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
