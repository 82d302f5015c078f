import {
  type JournalRecord,
  type RecordKind,
  SEALED_RECORD_SCHEMAS,
  type SealedKind,
  type SealedRecords,
  type Worry,
} from '@predictions/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../device/clock';
import { type DeletedEntry, pendingAfter } from './entry';
import { entryKey } from './entry-format';
import type { EntryStore } from './entry-store';
import { createJournalState, type JournalState } from './journal-state';
import { mergeRecords, type MergeResult } from './merge';
import { createWorryActions, type WorryActions } from './worry-actions';

/** The server refuses to delete program days and milestones. */
type DeletableKind = Exclude<SealedKind, 'programDay' | 'milestone'>;

/** Everything that the person has made. Writes are synchronous, and throw when storage fails. */
export interface Journal extends WorryActions {
  state: StoreApi<JournalState>;
  worries(): Worry[];
  deleteWorry(id: string): void;
  /** Adds or replaces the record with this id, unless it was deleted. */
  saveRecord<Kind extends SealedKind>(kind: Kind, value: SealedRecords[Kind]): void;
  deleteRecords(kind: DeletableKind, ids: string[]): void;
  /** True also for a record that cannot be opened or read, and so is in none of the lists. */
  has(kind: RecordKind, id: string): boolean;
  /** Adds what is missing. It never rewrites a prediction or revives a deleted record. */
  merge(records: JournalRecord[]): MergeResult[];
}

export function createJournal(entries: EntryStore, clock: Clock): Journal {
  const state = createJournalState(entries);

  function deleteRecords(kind: RecordKind, ids: string[]): void {
    const tombstones = ids.flatMap((id): DeletedEntry[] => {
      const entry = entries.get(kind, id);
      if (!entry || entry.deleted) return [];

      return [{ kind, id, deleted: true, record: null, ...pendingAfter(entry, clock.now()) }];
    });

    entries.write(tombstones);
  }

  return {
    ...createWorryActions(entries, clock),
    state,
    worries: () => state.getState().worries,
    deleteWorry: (id) => deleteRecords('worry', [id]),
    saveRecord(kind, value) {
      const previous = entries.get(kind, value.id);
      if (previous?.deleted) return;

      const record = SEALED_RECORD_SCHEMAS[kind].parse(value);
      const mark = pendingAfter(previous, clock.now());
      entries.write([{ kind, id: record.id, deleted: false, record, ...mark }]);
    },
    deleteRecords,
    has: (kind, id) =>
      entries.get(kind, id)?.deleted === false || entries.unreadable.has(entryKey(kind, id)),
    merge: (records) => mergeRecords(entries, records),
  };
}
