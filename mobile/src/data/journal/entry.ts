import type { RecordKind, SealedKind, SealedRecords, Worry } from '@predictions/core';

/** A record's place in sync. The queue of changes is simply the entries that are pending. */
export interface SyncMark {
  updatedAt: number;
  sync: 'pending' | 'synced' | 'refused';
  /** The server's reason, while `sync` is "refused". */
  refusal?: string;
}

// An entry has a ciphertext only while this phone cannot open it. It goes back to the server
// exactly as it came.

export interface WorryEntry extends SyncMark {
  kind: 'worry';
  id: string;
  deleted: false;
  record: Worry;
  textEnc?: string;
  noteEnc?: string;
}

export interface SealedEntry extends SyncMark {
  kind: SealedKind;
  id: string;
  deleted: false;
  record: SealedRecords[SealedKind] | null;
  bodyEnc?: string;
}

export interface DeletedEntry extends SyncMark {
  kind: RecordKind;
  id: string;
  deleted: true;
  record: null;
}

/** A record as the phone stores it. An entry is never changed, only replaced. */
export type Entry = WorryEntry | SealedEntry | DeletedEntry;

/** Marks a change as newer than the entry that it replaces, even when the clock is behind. */
export function pendingAfter(previous: Entry | undefined, now: number): SyncMark {
  const updatedAt = previous ? Math.max(now, previous.updatedAt + 1) : now;

  return { updatedAt, sync: 'pending', refusal: undefined };
}

export function isLiveWorry(entry: Entry | undefined): entry is WorryEntry {
  return entry?.kind === 'worry' && !entry.deleted;
}

export function ciphertextsOf(entry: Entry): string[] {
  if (entry.deleted) return [];

  const fields = entry.kind === 'worry' ? [entry.textEnc, entry.noteEnc] : [entry.bodyEnc];
  return fields.filter((field) => field !== undefined);
}

export function hasCiphertext(entry: Entry): boolean {
  if (entry.deleted) return false;

  return (entry.kind === 'worry' ? (entry.textEnc ?? entry.noteEnc) : entry.bodyEnc) !== undefined;
}

/** Whether some words exist only as ciphertext. An import can supply them without the key. */
export function isUnopened(entry: Entry): boolean {
  if (entry.deleted) return false;
  if (entry.kind !== 'worry') return entry.record === null;

  const { words, reflection } = entry.record;
  return words === null || (reflection === null && entry.noteEnc !== undefined);
}
