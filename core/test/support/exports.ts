import { DEFAULT_PREFERENCES, writeExport } from '../../src';
import { NOW } from './worries';

const NO_RECORDS = { exerciseSession: [], programDay: [], chatMessage: [], milestone: [] };

/** The text of an export of this journal. */
export function anExport({ worries = [], records = {}, preferences = {}, unopened = 0 } = {}) {
  const journal = {
    worries,
    records: { ...NO_RECORDS, ...records },
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    unopened,
    unreadable: 0,
  };

  return writeExport(journal, NOW);
}
