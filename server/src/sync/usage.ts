import type { Row } from '@predictions/core';

import type { Limits } from '../limits';

/** How much an account stores. */
export interface Usage {
  recordCount: number;
  sealedBytes: number;
}

export function usageAfter(usage: Usage, replaced: Row | undefined, written: Row): Usage {
  return {
    recordCount: usage.recordCount + (replaced ? 0 : 1),
    sealedBytes: usage.sealedBytes - sealedBytesOf(replaced) + sealedBytesOf(written),
  };
}

/** Why the account cannot grow like this, or null. A full account can still delete. */
export function reasonFull(before: Usage, after: Usage, limits: Limits): string | null {
  if (after.recordCount > Math.max(before.recordCount, limits.recordsPerAccount)) {
    return `The account has reached its limit of ${limits.recordsPerAccount} records.`;
  }
  if (after.sealedBytes > Math.max(before.sealedBytes, limits.sealedBytesPerAccount)) {
    return `The account has reached its limit of ${limits.sealedBytesPerAccount} bytes.`;
  }

  return null;
}

function sealedBytesOf(row: Row | undefined): number {
  if (!row || row.deleted) return 0;

  return row.kind === 'worry'
    ? row.textEnc.length + (row.noteEnc?.length ?? 0)
    : row.bodyEnc.length;
}
