import { anExport } from '@predictions/core/test/support/exports';
import { aResolvedWorry, aWorry, several } from '@predictions/core/test/support/worries';
import { expect, test } from 'vitest';

import { importJournal } from '../../src/features/backup/import-journal';
import { anOfflinePhone } from '../data/support/test-phone';

test('importing a file twice adds nothing', async () => {
  const { account } = await anOfflinePhone();
  const text = anExport({ worries: [aWorry()] });
  await importJournal(account, text);

  const { report } = await importJournal(account, text);

  expect(report).toMatchObject({ added: 0, skipped: [{ reason: 'alreadyHere' }] });
});

test('an edited file cannot rewrite a locked prediction', async () => {
  const { account, journal } = await anOfflinePhone();
  const worry = aWorry({ probability: 80 });
  journal.logWorry(worry);

  await importJournal(account, anExport({ worries: [{ ...worry, probability: 5 }] }));

  expect(journal.worries()).toEqual([worry]);
});

test('an outcome that only the file has counts as an update', async () => {
  const { account, journal } = await anOfflinePhone();
  const resolved = aResolvedWorry();
  journal.logWorry(resolved);

  const { report } = await importJournal(account, anExport({ worries: [resolved] }));

  expect(report).toEqual({ added: 0, updated: 1, skipped: [] });
});

test('a damaged record is skipped alone', async () => {
  const { account } = await anOfflinePhone();
  const worries = [aWorry(), aWorry({ probability: 140 }), aWorry()];

  const { report } = await importJournal(account, anExport({ worries }));

  expect(report).toMatchObject({ added: 2, skipped: [{ position: 2, reason: 'damaged' }] });
});

test('a long import tells how far it has got', async () => {
  const { account } = await anOfflinePhone();
  const text = anExport({ worries: several(4000, () => aWorry()) });
  const fractions = [];

  await importJournal(account, text, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0, 0.25, 0.5, 0.75]);
});

test('an import that filled the disk is finished by importing again', async () => {
  const { account, device } = await anOfflinePhone();
  const text = anExport({ worries: several(1500, () => aWorry()) });
  const fillDiskPartway = (fraction) => device.storage.setFull(fraction > 0);
  await expect(importJournal(account, text, fillDiskPartway)).rejects.toThrow('full');
  device.storage.setFull(false);

  const { report } = await importJournal(account, text);

  expect(report.added).toBe(500);
});

test.each([
  [[], ['health']],
  [['work'], ['work']],
])('with the anxiety types %j, importing health anxiety leaves %j', async (before, after) => {
  const { account } = await anOfflinePhone();
  account.preferences.update({ anxietyTypes: before });

  await importJournal(account, anExport({ preferences: { anxietyTypes: ['health'] } }));

  expect(account.preferences.state.getState().anxietyTypes).toEqual(after);
});

test('an import never turns the blur off', async () => {
  const { account } = await anOfflinePhone();

  await importJournal(account, anExport({ preferences: { blurEnabled: false } }));

  expect(account.preferences.state.getState().blurEnabled).toBe(true);
});
