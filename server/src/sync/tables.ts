import type { Category, Outcome, SealedKind } from '@predictions/core';

interface SyncColumns {
  userId: string;
  id: string;
  /** The account's write counter when this row was last written. Cursors count in these. */
  version: number;
  updatedAt: Date;
  /** A tombstone holds null in every column but these and `kind`. */
  deleted: boolean;
}

interface WorriesTable extends SyncColumns {
  category: Category | null;
  probability: number | null;
  createdAt: Date | null;
  deadline: Date | null;
  outcome: Outcome | null;
  resolvedAt: Date | null;
  textEnc: string | null;
  noteEnc: string | null;
}

interface SealedRecordsTable extends SyncColumns {
  kind: SealedKind;
  bodyEnc: string | null;
}

export interface SyncTables {
  worries: WorriesTable;
  sealedRecords: SealedRecordsTable;
}
