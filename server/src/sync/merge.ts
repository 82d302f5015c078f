import type { Row } from '@predictions/core';

/** The one merge rule, for every kind of record. Returns `stored` itself when nothing changes. */
export function merge(stored: Row | undefined, incoming: Row): Row {
  if (!stored) return incoming;
  if (stored.deleted) return stored;
  if (incoming.deleted) return incoming;
  if (Date.parse(incoming.updatedAt) <= Date.parse(stored.updatedAt)) return stored;

  if (stored.kind === 'worry' && incoming.kind === 'worry') {
    // The prediction is locked. Only its resolution can change.
    const { updatedAt, outcome, resolvedAt, noteEnc } = incoming;
    return { ...stored, updatedAt, outcome, resolvedAt, noteEnc };
  }

  return incoming;
}

/** Identifies a record within an account. */
export function keyOf({ kind, id }: Row): string {
  return `${kind}/${id}`;
}
