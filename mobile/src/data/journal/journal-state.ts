import type { RecordKind, SealedKind, SealedRecords, Worry } from '@predictions/core';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Entry, isUnopened } from './entry';
import type { EntryStore } from './entry-store';

/** The lists are in no particular order. Each keeps its identity until its kind of record changes. */
export interface JournalState {
  worries: Worry[];
  records: { [Kind in SealedKind]: SealedRecords[Kind][] };
  /** How many records have words that this phone has no key for. */
  unopened: number;
  /** How many stored records could not be parsed. */
  unreadable: number;
}

interface Records extends SealedRecords {
  worry: Worry;
}

/** What the screens see of the entries. */
export function createJournalState(entries: EntryStore): StoreApi<JournalState> {
  const worries = followKind(entries, 'worry');
  const exerciseSessions = followKind(entries, 'exerciseSession');
  const programDays = followKind(entries, 'programDay');
  const chatMessages = followKind(entries, 'chatMessage');
  const milestones = followKind(entries, 'milestone');

  function snapshot(previous?: JournalState): JournalState {
    const records = {
      exerciseSession: exerciseSessions(),
      programDay: programDays(),
      chatMessage: chatMessages(),
      milestone: milestones(),
    };

    return {
      worries: worries(),
      records: previous && shallow(previous.records, records) ? previous.records : records,
      unopened: Array.from(entries.withCiphertext).filter(isUnopened).length,
      unreadable: entries.unreadable.size,
    };
  }

  const state = createStore(() => snapshot());
  entries.onWrite(() => {
    const next = snapshot(state.getState());
    if (!shallow(next, state.getState())) state.setState(next);
  });

  return state;
}

/** Keeps the list of one kind's readable records up to date, from only the entries written. */
function followKind<Kind extends RecordKind>(
  entries: EntryStore,
  kind: Kind,
): () => Records[Kind][] {
  const byId = new Map<string, Entry['record']>();

  function apply(changed: Entry[]): Records[Kind][] {
    changed.forEach(({ id, record }) => (record ? byId.set(id, record) : byId.delete(id)));

    // An entry's kind says which type its record has.
    return Array.from(byId.values()) as Records[Kind][];
  }

  let list = apply(entries.ofKind(kind));
  entries.onWrite((written) => {
    const changed = written.filter(
      (entry) => entry.kind === kind && entry.record !== (byId.get(entry.id) ?? null),
    );
    if (changed.length > 0) list = apply(changed);
  });

  return () => list;
}
