import {
  openWorries,
  type Score,
  scoreWorries,
  type SealedKind,
  type SealedRecords,
  type Worry,
} from '@predictions/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isUnopened } from './entry';
import type { EntryStore } from './entry-store';

/** The worries, with what Home, the reminders and the widgets all need after each change. */
interface WorryOverview {
  worries: Worry[];
  /** Those without an outcome, the soonest deadline first. */
  open: Worry[];
  score: Score | null;
}

/** A list is in no order unless it says so, and keeps its identity until a record changes. */
export interface JournalState extends WorryOverview {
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
  const { worries, open, score } =
    previous?.worries === entries.records('worry') ? previous : overviewOf(entries);

  const records = {
    exerciseSession: entries.records('exerciseSession'),
    programDay: entries.records('programDay'),
    chatMessage: entries.records('chatMessage'),
    milestone: entries.records('milestone'),
  };

  const unopened = Array.from(entries.withCiphertext).filter(isUnopened).length;

  return {
    worries,
    open,
    score,
    records: previous && shallow(previous.records, records) ? previous.records : records,
    unopened,
    filledIn: entries.withCiphertext.size - unopened,
    unreadable: entries.unreadable.size,
  };
}

function overviewOf(entries: EntryStore): WorryOverview {
  const worries = entries.records('worry');

  return {
    worries,
    open: openWorries(Array.from(entries.unresolved, (entry) => entry.record)),
    score: scoreWorries(worries),
  };
}
