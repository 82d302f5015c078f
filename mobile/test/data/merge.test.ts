import { expect, test, vi } from 'vitest';

import { aMilestone, asRecords, aWorry, manyWorries, NOW, words } from './support/records';
import { anOfflinePhone } from './support/test-phone';

async function aJournalWith(worry = aWorry()) {
  const { journal } = await anOfflinePhone();
  journal.merge(asRecords(worry));

  return { journal, worry };
}

test('a missing worry is added whole', async () => {
  const { journal, worry } = await aJournalWith(aWorry({ outcome: 'not' }));

  expect(journal.worries()).toEqual([worry]);
});

test('each record gets its own result, in order', async () => {
  const { journal, worry } = await aJournalWith();

  const results = journal.merge([{ kind: 'milestone', value: aMilestone() }, ...asRecords(worry)]);

  expect(results).toEqual([
    { kind: 'milestone', id: 'milestone-5', status: 'added' },
    { kind: 'worry', id: worry.id, status: 'skipped', reason: 'alreadyHere' },
  ]);
});

test('a record that is listed twice is added once', async () => {
  const { journal } = await anOfflinePhone();
  const worry = aWorry();

  const results = journal.merge(asRecords(worry, worry));

  expect(results).toMatchObject([{ status: 'added' }, { reason: 'alreadyHere' }]);
});

test('an outcome that the phone lacks is taken', async () => {
  const { journal, worry } = await aJournalWith();

  journal.merge(asRecords({ ...worry, outcome: 'not', resolvedAt: NOW }));

  expect(journal.worries()).toMatchObject([{ outcome: 'not' }]);
});

test("the phone's own outcome stays", async () => {
  const { journal, worry } = await aJournalWith(aWorry({ outcome: 'happened' }));

  journal.merge(asRecords({ ...worry, outcome: 'not' }));

  expect(journal.worries()).toEqual([worry]);
});

test.each([
  { probability: 5 },
  { deadline: NOW },
  { category: 'health' as const },
  { words: words('Something else') },
])('a locked prediction is not rewritten with %o', async (edit) => {
  const { journal, worry } = await aJournalWith();

  journal.merge(asRecords({ ...worry, ...edit, outcome: 'not', resolvedAt: NOW }));

  expect(journal.worries()).toEqual([worry]);
});

test('a prediction that differs from the locked one is skipped with that reason', async () => {
  const { journal, worry } = await aJournalWith();

  const results = journal.merge(asRecords({ ...worry, probability: 5 }));

  expect(results).toMatchObject([{ reason: 'differentPrediction' }]);
});

test('a deleted worry is not revived', async () => {
  const { journal, worry } = await aJournalWith();
  journal.deleteWorry(worry.id);

  expect(journal.merge(asRecords(worry))).toMatchObject([{ reason: 'deletedEarlier' }]);
});

test('a worry without its words is not added', async () => {
  const { journal } = await anOfflinePhone();

  expect(journal.merge(asRecords(aWorry({ words: null })))).toMatchObject([{ reason: 'noWords' }]);
});

test('many records make one state update', async () => {
  const { journal } = await anOfflinePhone();
  const listener = vi.fn();
  journal.state.subscribe(listener);

  journal.merge(manyWorries(50));

  expect(listener).toHaveBeenCalledOnce();
});
