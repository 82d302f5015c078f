import {
  allowedOutcomes,
  EMPTY_REFLECTION,
  isResolved,
  type Outcome,
  type Prediction,
  type Reflection,
  reflectionSchema,
  type Worry,
  worryWordsSchema,
} from '@predictions/core';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '../../device/clock';
import { isLiveWorry, pendingAfter, type WorryEntry } from './entry';
import type { EntryStore } from './entry-store';

/**
 * An action that comes too late does nothing, since a second tap or another phone can always get
 * there first: logging a worry that exists, resolving a resolved one, changing a deleted one.
 */
export interface WorryActions {
  logWorry(prediction: Prediction): void;
  resolveWorry(id: string, outcome: Outcome, note?: string): void;
  undoResolve(id: string): void;
  reflectOnWorry(id: string, reflection: Reflection): void;
}

/** All that can change once a prediction is locked. */
type Resolution = Pick<Worry, 'outcome' | 'resolvedAt' | 'reflection'>;

const UNRESOLVED: Resolution = { outcome: null, resolvedAt: null, reflection: null };

export function createWorryActions(entries: EntryStore, clock: Clock): WorryActions {
  function change(entry: WorryEntry, resolution: Partial<Resolution>): void {
    const record = { ...entry.record, ...resolution };
    // A note that this phone cannot open gives way to new words, but never to a blank.
    const noteEnc = resolution.reflection ? undefined : entry.noteEnc;

    entries.write([{ ...entry, record, noteEnc, ...pendingAfter(entry, clock.now()) }]);
  }

  return {
    logWorry({ id, category, probability, createdAt, deadline, words }) {
      if (entries.get('worry', id)) return;

      const facts = { id, category, probability, createdAt, deadline };
      const record = { ...facts, words: worryWordsSchema.parse(words), ...UNRESOLVED };
      const mark = pendingAfter(undefined, clock.now());
      entries.write([{ kind: 'worry', id, deleted: false, record, ...mark }]);
    },

    resolveWorry(id, outcome, note = '') {
      const entry = entries.get('worry', id);
      if (!isLiveWorry(entry) || isResolved(entry.record)) return;

      const resolvedAt = clock.now();
      if (!allowedOutcomes(entry.record, resolvedAt).includes(outcome)) {
        throw new Error('Before its deadline, a worry can only be resolved as "happened".');
      }

      change(entry, {
        outcome,
        resolvedAt,
        reflection: unlessBlank({ ...EMPTY_REFLECTION, note }),
      });
    },

    undoResolve(id) {
      const entry = entries.get('worry', id);
      if (isLiveWorry(entry) && isResolved(entry.record)) change(entry, UNRESOLVED);
    },

    reflectOnWorry(id, reflection) {
      const entry = entries.get('worry', id);
      if (!isLiveWorry(entry) || !isResolved(entry.record)) return;

      change(entry, { reflection: unlessBlank(reflection) });
    },
  };
}

function unlessBlank(typed: Reflection): Reflection | null {
  const reflection = reflectionSchema.parse(typed);

  return shallow(reflection, EMPTY_REFLECTION) ? null : reflection;
}
