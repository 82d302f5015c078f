import { allowedOutcomes, type Prediction } from '@predictions/core';
import { aPrediction, words } from '@predictions/mobile/test/data/support/records';

import { KilledError, type MortalPhone } from './mortal-phone';
import type { Edit } from './steps';

export function pickFrom<T>(items: T[], pick: number) {
  return items[pick % items.length];
}

/**
 * Makes edits, and remembers what they were promised. An edit during which the app was killed
 * promises nothing, but may still have happened.
 */
export function aPerson() {
  const written = new Map<string, Prediction>();
  const saved = new Set<string>();
  const deleted = new Set<string>();

  function apply({ account: { journal }, device }: MortalPhone, edit: Edit) {
    if (edit.type === 'log') {
      const id = `worry-${written.size}`;
      const prediction = aPrediction({ id, probability: edit.pick * 5, words: words(id) });
      written.set(id, prediction);
      journal.logWorry(prediction);
      saved.add(id);
      return;
    }

    const worry = pickFrom(journal.worries(), edit.pick);
    if (!worry) return;

    switch (edit.type) {
      case 'resolve': {
        const outcome = pickFrom(allowedOutcomes(worry, device.clock.now()), edit.outcome);
        if (outcome) journal.resolveWorry(worry.id, outcome, `Note ${edit.outcome}`);
        return;
      }
      case 'undo':
        journal.undoResolve(worry.id);
        return;
      case 'delete':
        saved.delete(worry.id);
        journal.deleteWorry(worry.id);
        deleted.add(worry.id);
    }
  }

  return {
    /** Every prediction, as it was typed. */
    written,
    /** The worries that must exist. */
    saved,
    /** The worries that must not. */
    deleted,
    edit(phone: MortalPhone, edit: Edit) {
      try {
        apply(phone, edit);
      } catch (error) {
        if (!(error instanceof KilledError)) throw error;
      }
    },
  };
}
