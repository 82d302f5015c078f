import type { RecordKind } from '@predictions/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Entry } from '../journal/entry';
import type { DataServices } from '../services';
import { createExchange, type SyncParts } from './exchange';
import { POSITION } from './position';
import { createScheduler } from './scheduler';

export interface RefusedRecord {
  kind: RecordKind;
  id: string;
  reason: string;
}

export interface SyncState {
  running: boolean;
  /** Changes that have yet to be sent. Changed preferences count as one. */
  waiting: number;
  /** Rows still to pull. While it is above 0, the journal holds only part of the history. */
  remaining: number;
  /** Records that are only on this phone because the server turned them down. */
  refused: RefusedRecord[];
  lastSyncedAt: number | null;
}

export interface Sync {
  state: StoreApi<SyncState>;
  /** Sends and pulls until nothing is left, or something fails. Never rejects. */
  run(): Promise<void>;
}

export interface ScheduledSync extends Sync {
  start(): void;
  stop(): void;
}

export function createSync(services: DataServices, parts: SyncParts): ScheduledSync {
  const { entries, opener, preferences, journalValues } = parts;
  const exchange = createExchange(services.clock, parts);
  const scheduler = createScheduler(services, syncEverything);
  const state = createStore<SyncState>(() => ({ running: false, ...progress([]) }));

  function progress(shownRefused: RefusedRecord[]): Omit<SyncState, 'running'> {
    const { remaining, lastSyncedAt } = journalValues.get(POSITION);
    const refused = Array.from(entries.refused, refusedRecordOf);

    return {
      waiting: entries.pending.size + (preferences.changes() ? 1 : 0),
      remaining,
      refused: isSameList(refused, shownRefused) ? shownRefused : refused,
      lastSyncedAt,
    };
  }

  function publishProgress(): void {
    state.setState(({ refused }) => progress(refused));
  }

  async function syncEverything(): Promise<void> {
    state.setState({ running: true });

    try {
      await opener.openStored();

      let isDone = false;
      while (!isDone) ({ isDone } = await exchange());
    } finally {
      state.setState({ running: false });
    }
  }

  journalValues.subscribe(publishProgress);
  entries.onWrite((written) => {
    publishProgress();
    if (written.some((entry) => entry.sync === 'pending')) scheduler.nudge();
  });
  preferences.onUpdate(() => {
    publishProgress();
    scheduler.nudge();
  });

  return { state, run: scheduler.run, start: scheduler.start, stop: scheduler.stop };
}

function refusedRecordOf({ kind, id, refusal = '' }: Entry): RefusedRecord {
  return { kind, id, reason: refusal };
}

function isSameList(a: RefusedRecord[], b: RefusedRecord[]): boolean {
  return a.length === b.length && a.every((record, index) => shallow(record, b[index]));
}
