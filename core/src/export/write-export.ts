import type { Preferences } from '../account/preferences';
import type { SealedRecords } from '../sealed-records';
import { recordKindSchema, type SealedKind } from '../sync/rows';
import { toIsoTime } from '../time';
import type { Worry } from '../worry/worry';
import { EXPORT_FORMAT, EXPORT_VERSION, LIST_NAMES } from './format';
import { type JournalRecord, madeAt } from './journal-record';
import { withReadableTimes } from './times';

export interface ExportedJournal {
  worries: Worry[];
  records: { [Kind in SealedKind]: SealedRecords[Kind][] };
  preferences: Preferences;
  /** How many records have words that this phone has no key for. */
  unopened: number;
  /** How many stored records this phone could not parse. */
  unreadable: number;
}

export function writeExport(journal: ExportedJournal, now: number): string {
  const byKind = { worry: journal.worries, ...journal.records };
  const lists = recordKindSchema.options.map(
    (kind) => [LIST_NAMES[kind], oldestFirst(byKind[kind]).map(withReadableTimes)] as const,
  );

  const file = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: toIsoTime(now),
    recordsThisPhoneCouldNotOpen: journal.unopened + journal.unreadable,
    preferences: journal.preferences,
    ...Object.fromEntries(lists),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function oldestFirst(values: JournalRecord['value'][]): JournalRecord['value'][] {
  return [...values].sort((a, b) => madeAt(a) - madeAt(b));
}
