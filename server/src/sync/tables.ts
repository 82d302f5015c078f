import type { Category, Outcome, RecordKind, SealedKind } from '@predictions/core';

export interface SyncColumns {
  userId: string;
  id: string;
  /** The account's write counter when this row was last written. Cursors count in these. */
  version: number;
  updatedAt: Date;
  deleted: boolean;
}

interface WorryColumns {
  category: Category;
  probability: number;
  createdAt: Date;
  deadline: Date;
  outcome: Outcome | null;
  resolvedAt: Date | null;
  textEnc: string;
  noteEnc: string | null;
}

/** A tombstone has nothing in these columns. */
type Emptiable<Columns> = { [Name in keyof Columns]: Columns[Name] | null };

export interface SyncTables {
  worries: SyncColumns & Emptiable<WorryColumns>;
  sealedRecords: SyncColumns & { kind: SealedKind; bodyEnc: string | null };
  /** A view of both tables. */
  records: SyncColumns &
    Emptiable<WorryColumns> & { kind: RecordKind; bodyEnc: string | null; sealedBytes: number };
}

/** A row of `worries` that is not a tombstone. */
export type StoredWorry = SyncColumns & WorryColumns;

/** A row of `records`, narrowed to the shapes that the tables' check constraints allow. */
export type StoredRecord = SyncColumns &
  (
    | { kind: RecordKind; deleted: true }
    | ({ kind: 'worry'; deleted: false } & WorryColumns)
    | { kind: SealedKind; deleted: false; bodyEnc: string }
  );
