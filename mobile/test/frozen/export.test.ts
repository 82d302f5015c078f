import { writeExport } from '@predictions/core';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { importJournal } from '../../src/features/backup/import-journal';
import { anOfflinePhone } from '../data/support/test-phone';

// It holds every kind of record. Never edit it: every release must import it.
const sampleText = readFileSync(new URL('export-v1.json', import.meta.url), 'utf8');

test('a version 1 export still imports with nothing lost', async () => {
  const { account, journal } = await anOfflinePhone();
  const { version, exportedAt, ...contents } = JSON.parse(sampleText);

  await importJournal(account, sampleText);

  const preferences = account.preferences.state.getState();
  const exportedAgain = writeExport({ ...journal.state.getState(), preferences }, 0);
  expect(JSON.parse(exportedAgain)).toMatchObject(contents);
});
