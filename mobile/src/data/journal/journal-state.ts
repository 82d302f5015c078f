import type { SealedKind, SealedRecords, Worry } from '@predictions/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isUnopened } from './entry';
import type { EntryStore } from './entry-store';

/** The lists are in no particular order. Each keeps its identity until one of its records changes. */
export interface JournalState {
  worries: Worry[];
  records: { [Kind in SealedKind]: SealedRecords[Kind][] };
  /** How many records have words that this phone has no key for. */
  unopened: number;
  /** How many more it has no key for, but can show all the same, as it can after an import. */
  filledIn: number;
  /** How many stored records could not be parsed. */
  unreadable: number;
}

/** What the screens see of the entries. */
export function createJournalState(entries: EntryStore): StoreApi<JournalState> {
  const state = createStore(() => snapshotOf(entries));

  entries.onWrite(() => {
    const next = snapshotOf(entries, state.getState());
    if (!shallow(next, state.getState())) state.setState(next);
  });

  return state;
}

function snapshotOf(entries: EntryStore, previous?: JournalState): JournalState {
  const records = {
    exerciseSession: entries.records('exerciseSession'),
    programDay: entries.records('programDay'),
    chatMessage: entries.records('chatMessage'),
    milestone: entries.records('milestone'),
  };

  const unopened = Array.from(entries.withCiphertext).filter(isUnopened).length;

  return {
    worries: entries.records('worry'),
    records: previous && shallow(previous.records, records) ? previous.records : records,
    unopened,
    filledIn: entries.withCiphertext.size - unopened,
    unreadable: entries.unreadable.size,
  };
}
