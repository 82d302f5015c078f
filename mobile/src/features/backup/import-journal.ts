import {
  checkItem,
  type ExportItem,
  type FileProblem,
  type JournalRecord,
  readExport,
} from '@predictions/core';

import type { Account } from '../../data/account';
import type { Journal } from '../../data/journal/journal';
import type { SkipReason } from '../../data/journal/merge';

// Every screen redraws from the whole journal after each batch, so their number has a ceiling.
const MAX_BATCHES = 20;
const MIN_BATCH_SIZE = 1000;

export type Skipped = Pick<ExportItem, 'kind' | 'position'> &
  ({ reason: SkipReason; record: JournalRecord } | { reason: 'damaged'; problem: string });

export interface ImportReport {
  added: number;
  /** Records that were already here, and gained an outcome or their words. */
  updated: number;
  skipped: Skipped[];
}

export type ImportResult =
  { status: 'imported'; report: ImportReport } | { status: 'refused'; problem: FileProblem };

/**
 * Merges an export into the journal, waiting for `beforeBatch` between batches. If that or storage
 * throws, what was taken so far stays, and importing again takes the rest.
 */
export async function importJournal(
  { journal, preferences }: Pick<Account, 'journal' | 'preferences'>,
  text: string,
  beforeBatch?: (fractionDone: number) => Promise<void>,
): Promise<ImportResult> {
  const reading = readExport(text);
  if (reading.status === 'refused') return reading;

  const { items, anxietyTypes } = reading;
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(items.length / MAX_BATCHES));
  const report: ImportReport = { added: 0, updated: 0, skipped: [] };

  for (let start = 0; start < items.length; start += batchSize) {
    await beforeBatch?.(start / items.length);
    importBatch(journal, items.slice(start, start + batchSize), report);
  }

  // The switches stay as they are: an old file must not turn the blur off.
  const hasNoTypes = preferences.state.getState().anxietyTypes.length === 0;
  if (hasNoTypes && anxietyTypes.length > 0) preferences.update({ anxietyTypes });

  return { status: 'imported', report };
}

function importBatch(journal: Journal, items: ExportItem[], report: ImportReport): void {
  const whole: { position: number; record: JournalRecord }[] = [];

  for (const item of items) {
    const { kind, position } = item;
    const checked = checkItem(item);

    if (checked.status === 'whole') whole.push({ position, record: checked.record });
    else report.skipped.push({ kind, position, reason: 'damaged', problem: checked.problem });
  }

  const results = journal.merge(whole.map(({ record }) => record));
  whole.forEach((item, index) => {
    const result = results[index];
    if (result?.status === 'added') report.added += 1;
    if (result?.status === 'updated') report.updated += 1;
    if (result?.status === 'skipped') {
      report.skipped.push({ ...item, kind: result.kind, reason: result.reason });
    }
  });
}
