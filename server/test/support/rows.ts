import { randomUUID } from 'node:crypto';

import type { Outcome, Row, SealedRow, Tombstone, WorryRow } from '@predictions/core';

export const MONDAY = '2027-03-01T09:00:00.000Z';
export const TUESDAY = '2027-03-02T09:00:00.000Z';
export const WEDNESDAY = '2027-03-03T09:00:00.000Z';

export function aWorryRow(overrides: Partial<WorryRow> = {}): WorryRow {
  return {
    kind: 'worry',
    id: randomUUID(),
    updatedAt: MONDAY,
    deleted: false,
    category: 'work',
    probability: 80,
    createdAt: MONDAY,
    deadline: TUESDAY,
    outcome: null,
    resolvedAt: null,
    textEnc: 'c2VhbGVk',
    noteEnc: null,
    ...overrides,
  };
}

export function aSealedRow(overrides: Partial<SealedRow> = {}): SealedRow {
  return {
    kind: 'exerciseSession',
    id: randomUUID(),
    updatedAt: MONDAY,
    deleted: false,
    bodyEnc: 'c2VhbGVk',
    ...overrides,
  };
}

export function resolved(worry: WorryRow, outcome: Outcome, at = TUESDAY): WorryRow {
  return { ...worry, outcome, resolvedAt: at, updatedAt: at };
}

export function tombstoneOf({ kind, id }: Row, updatedAt = TUESDAY): Tombstone {
  return { kind, id, updatedAt, deleted: true };
}
