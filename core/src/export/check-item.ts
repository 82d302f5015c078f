import { type JournalRecord, journalRecordSchema } from './journal-record';
import type { ExportItem } from './read-export';
import { isTimeField, withNumericTimes } from './times';

export type CheckedItem =
  { status: 'whole'; record: JournalRecord } | { status: 'damaged'; problem: string };

/** Holds an item to the rules that the app holds its own records to. */
export function checkItem({ kind, content }: ExportItem): CheckedItem {
  const value = typeof content === 'object' && content !== null ? withNumericTimes(content) : {};
  const parsed = journalRecordSchema.safeParse({ kind, value });
  if (parsed.success) return { status: 'whole', record: parsed.data };

  const field = parsed.error.issues[0]?.path.slice(1).join('.') ?? '';
  const problem = isTimeField(field)
    ? `Its "${field}" should be a time such as 2027-03-04T09:00:00Z`
    : `Its "${field}" is missing or not allowed`;
  return { status: 'damaged', problem };
}
