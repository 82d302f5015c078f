import type { Row, WorryRow } from '@predictions/core';

/** The one merge rule, for every kind of record. Returns `stored` itself when nothing changes. */
export function merge(stored: Row | undefined, incoming: Row): Row {
  if (!stored) return incoming;
  if (stored.deleted) return stored;
  if (incoming.deleted) return incoming;
  if (stored.kind === 'worry' && incoming.kind === 'worry') return mergeWorry(stored, incoming);

  return isNewer(incoming, stored) ? incoming : stored;
}

/** The prediction is locked. Only its resolution can change. */
function mergeWorry(stored: WorryRow, incoming: WorryRow): WorryRow {
  const [winner, loser] = isNewer(incoming, stored) ? [incoming, stored] : [stored, incoming];
  const noteEnc = noteToKeep(winner, loser);
  if (winner === stored && noteEnc === stored.noteEnc) return stored;

  const { updatedAt, outcome, resolvedAt } = winner;
  return { ...stored, updatedAt, outcome, resolvedAt, noteEnc };
}

/** When two phones each resolved the worry, a blank on one never erases the other's note. */
function noteToKeep(winner: WorryRow, loser: WorryRow): string | null {
  const areRivals = winner.resolvedAt !== null && winner.resolvedAt !== loser.resolvedAt;

  return areRivals ? (winner.noteEnc ?? loser.noteEnc) : winner.noteEnc;
}

function isNewer(row: Row, other: Row): boolean {
  return Date.parse(row.updatedAt) > Date.parse(other.updatedAt);
}

/** Identifies a record within an account. */
export function keyOf({ kind, id }: Row): string {
  return `${kind}/${id}`;
}
