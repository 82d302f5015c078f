import { isResolved, type JournalRecord, type RecordKind, type Worry } from '@predictions/core';
import { shallow } from 'zustand/vanilla/shallow';

import { type Entry, isLiveWorry, pendingAfter, type WorryEntry } from './entry';
import { entryKey } from './entry-format';
import type { EntryStore } from './entry-store';

export type SkipReason = 'alreadyHere' | 'deletedEarlier' | 'differentPrediction' | 'noWords';

export type MergeResult = { kind: RecordKind; id: string } & (
  { status: 'added' | 'updated' } | { status: 'skipped'; reason: SkipReason }
);

// An added record may be an old copy of one that this phone has yet to pull. It is dated no later
// than what it holds, so that it cannot beat a newer version on the server.
const OLDEST = 0;

export function mergeRecords(entries: EntryStore, records: JournalRecord[]): MergeResult[] {
  const taken = new Map<string, Entry>();

  const results = records.map((record): MergeResult => {
    const { kind } = record;
    const { id } = record.value;
    const held = taken.get(entryKey(kind, id)) ?? entries.get(kind, id);

    const merged = kind === 'worry' ? mergeWorry(held, record.value) : mergeSealed(held, record);
    if (typeof merged === 'string') return { kind, id, status: 'skipped', reason: merged };

    taken.set(entryKey(kind, id), merged);
    return { kind, id, status: held ? 'updated' : 'added' };
  });

  entries.write(Array.from(taken.values()));
  return results;
}

function mergeSealed(
  held: Entry | undefined,
  { kind, value }: Exclude<JournalRecord, { kind: 'worry' }>,
): Entry | SkipReason {
  if (!held) {
    return { kind, id: value.id, deleted: false, record: value, ...pendingAfter(held, OLDEST) };
  }
  if (held.deleted) return 'deletedEarlier';

  return held.kind !== 'worry' && held.record === null ? { ...held, record: value } : 'alreadyHere';
}

function mergeWorry(held: Entry | undefined, worry: Worry): Entry | SkipReason {
  if (held) return isLiveWorry(held) ? completeWorry(held, worry) : 'deletedEarlier';
  if (worry.words === null) return 'noWords';

  const mark = pendingAfter(held, worry.resolvedAt ?? OLDEST);
  return { kind: 'worry', id: worry.id, deleted: false, record: worry, ...mark };
}

/** Takes from `worry` only what the entry lacks: an outcome, or words that it cannot open. */
function completeWorry(held: WorryEntry, worry: Worry): Entry | SkipReason {
  if (!isSamePrediction(held.record, worry)) return 'differentPrediction';

  const record = { ...held.record, words: held.record.words ?? worry.words };

  if (isResolved(worry) && !isResolved(held.record)) {
    const mark = pendingAfter(held, worry.resolvedAt);
    return { ...held, record: { ...worry, words: record.words }, noteEnc: undefined, ...mark };
  }

  if (held.noteEnc !== undefined && record.resolvedAt === worry.resolvedAt) {
    record.reflection ??= worry.reflection;
  }

  return shallow(record, held.record) ? 'alreadyHere' : { ...held, record };
}

function isSamePrediction(a: Worry, b: Worry): boolean {
  return (
    a.category === b.category &&
    a.probability === b.probability &&
    a.deadline === b.deadline &&
    (a.words === null || b.words === null || shallow(a.words, b.words))
  );
}
