import { type Row, toIsoTime } from '@predictions/core';

import type { Entry } from '../journal/entry';
import { type Place, seal, type SealingKey } from '../keys/ciphertext';

/** Whether sending the entry means sealing words. Deleting or resolving an old worry may not. */
export function needsKey(entry: Entry): boolean {
  if (entry.deleted) return false;
  if (entry.kind !== 'worry') return entry.bodyEnc === undefined;

  const hasNoteToSeal = entry.noteEnc === undefined && entry.record.reflection !== null;
  return entry.textEnc === undefined || hasNoteToSeal;
}

/** The entry as the server may see it. This is the only way that a record leaves the phone. */
export async function sealRow(entry: Entry, key: SealingKey | null): Promise<Row> {
  const { id } = entry;
  const updatedAt = toIsoTime(entry.updatedAt);

  function sealField(field: Place['field'], value: object | null): Promise<string> {
    if (!key || !value) throw new Error('Sealing needs both a key and something to seal.');

    return seal(key, { kind: entry.kind, id, field }, value);
  }

  if (entry.deleted) return { kind: entry.kind, id, updatedAt, deleted: true };

  if (entry.kind !== 'worry') {
    const bodyEnc = entry.bodyEnc ?? (await sealField('body', entry.record));
    return { kind: entry.kind, id, updatedAt, deleted: false, bodyEnc };
  }

  const worry = entry.record;
  return {
    kind: 'worry',
    id,
    updatedAt,
    deleted: false,
    category: worry.category,
    probability: worry.probability,
    createdAt: toIsoTime(worry.createdAt),
    deadline: toIsoTime(worry.deadline),
    outcome: worry.outcome,
    resolvedAt: worry.resolvedAt === null ? null : toIsoTime(worry.resolvedAt),
    textEnc: entry.textEnc ?? (await sealField('text', worry.words)),
    noteEnc: entry.noteEnc ?? (worry.reflection && (await sealField('note', worry.reflection))),
  };
}
