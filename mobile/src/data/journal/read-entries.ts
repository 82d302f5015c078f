import type { RecordKind } from '@predictions/core';

import type { StorageFile } from '../../device/storage';
import type { Entry } from './entry';
import { ENTRY_KEY_PREFIX, parseEntry } from './entry-format';

interface StoredEntries {
  byKind: Record<RecordKind, Entry[]>;
  /** The keys of the entries that could not be parsed. */
  unreadable: Set<string>;
}

/** Reads a whole journal file in one pass, showing each entry to `visit` on the way. */
export function readEntries(file: StorageFile, visit: (entry: Entry) => void): StoredEntries {
  const unreadable = new Set<string>();
  const byKind: StoredEntries['byKind'] = {
    worry: [],
    exerciseSession: [],
    programDay: [],
    chatMessage: [],
    milestone: [],
  };

  file.keys().forEach((key) => {
    const entry = parseEntry(file.get(key) ?? '');

    if (entry) {
      byKind[entry.kind].push(entry);
      visit(entry);
    } else if (key.startsWith(ENTRY_KEY_PREFIX)) {
      unreadable.add(key);
    }
  });

  return { byKind, unreadable };
}
