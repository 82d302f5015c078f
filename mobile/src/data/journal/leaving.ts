import type { StorageFile } from '../../device/storage';
import { type Entry, hasCiphertext } from './entry';
import { entryKey } from './entry-format';
import type { EntryStore } from './entry-store';

// What may be erased when someone signs out, or their account turns out to be deleted.

export function isAllOnServer({
  pending,
  refused,
  unreadable,
  withCiphertext,
}: EntryStore): boolean {
  // Beside a ciphertext there may be words from an import, which a pull would not bring back.
  return [pending, refused, unreadable, withCiphertext].every((group) => group.size === 0);
}

export function listWaiting({ pending }: EntryStore): string[] {
  return Array.from(pending, nameOfChange);
}

/** What the person has written since `listWaiting` gave this list. It trusts no clock. */
export function writtenSince(waitingBefore: string[], { pending }: EntryStore): Entry[] {
  const earlier = new Set(waitingBefore);

  return Array.from(pending).filter(
    (entry) => !earlier.has(nameOfChange(entry)) && !hasCiphertext(entry),
  );
}

/** The spared entries never leave the disk, so neither a kill nor a full disk can lose them. */
export function eraseJournal(file: StorageFile, spared: Entry[]): void {
  if (spared.length === 0) return file.erase();

  const sparedKeys = new Set(spared.map(({ kind, id }) => entryKey(kind, id)));
  for (const key of file.keys()) {
    if (!sparedKeys.has(key)) file.remove(key);
  }
}

function nameOfChange({ kind, id, updatedAt }: Entry): string {
  return `${kind}/${id}/${updatedAt}`;
}
