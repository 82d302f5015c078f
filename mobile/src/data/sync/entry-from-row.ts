import type { Row, WorryRow } from '@predictions/core';

import { type Entry, isLiveWorry, type SyncMark, type WorryEntry } from '../journal/entry';

/**
 * A server's row as an entry, still sealed. What `held` has in the clear is carried over, so that
 * a row under an unknown key never takes away words that the person could read.
 */
export function entryFromRow(row: Row, held: Entry | undefined): Entry {
  const { id } = row;
  const mark: SyncMark = { updatedAt: Date.parse(row.updatedAt), sync: 'synced' };

  if (row.deleted) return { kind: row.kind, id, deleted: true, record: null, ...mark };
  if (row.kind === 'worry') return worryEntry(row, mark, held);

  const record = held && held.kind !== 'worry' ? held.record : null;
  return { kind: row.kind, id, deleted: false, record, bodyEnc: row.bodyEnc, ...mark };
}

function worryEntry(row: WorryRow, mark: SyncMark, held: Entry | undefined): WorryEntry {
  const known = isLiveWorry(held) ? held.record : null;
  const resolvedAt = row.resolvedAt === null ? null : Date.parse(row.resolvedAt);
  const isSameResolution = row.noteEnc !== null && known?.resolvedAt === resolvedAt;

  return {
    kind: 'worry',
    id: row.id,
    deleted: false,
    record: {
      id: row.id,
      category: row.category,
      probability: row.probability,
      createdAt: Date.parse(row.createdAt),
      deadline: Date.parse(row.deadline),
      outcome: row.outcome,
      resolvedAt,
      words: known?.words ?? null,
      reflection: isSameResolution ? known.reflection : null,
    },
    textEnc: row.textEnc,
    noteEnc: row.noteEnc ?? undefined,
    ...mark,
  };
}
