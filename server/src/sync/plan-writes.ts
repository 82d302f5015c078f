import type { ChangeResult, Row } from '@predictions/core';
import type { z } from 'zod';

import { describeIssues } from '../http/validation';
import type { Limits } from '../limits';
import { keyOf, merge } from './merge';
import { reasonFull, type Usage, usageAfter } from './usage';

interface Plan {
  /** One for each change, in order. */
  results: ChangeResult[];
  /** What must be written. */
  rows: Row[];
  /** The account's usage once they are. */
  usage: Usage;
}

/** Merges each change with what is stored, or refuses it alone. */
export function planWrites(
  account: Usage & { stored: Row[] },
  changes: z.ZodSafeParseResult<Row>[],
  limits: Limits,
): Plan {
  const stored = new Map(account.stored.map((row) => [keyOf(row), row]));
  const toWrite = new Map<string, Row>();
  let usage: Usage = account;

  const results = changes.map((change): ChangeResult => {
    if (!change.success) {
      return { status: 'refused', reason: describeIssues(change.error, 'change') };
    }

    const key = keyOf(change.data);
    const current = toWrite.get(key) ?? stored.get(key);
    const winner = merge(current, change.data);
    if (winner === current) return { status: 'merged', row: winner };

    const nextUsage = usageAfter(usage, current, winner);
    const reason = reasonFull(usage, nextUsage, limits);
    if (reason !== null) return { status: 'refused', reason };

    usage = nextUsage;
    toWrite.set(key, winner);
    return { status: 'merged', row: winner };
  });

  return { results, rows: [...toWrite.values()], usage };
}
