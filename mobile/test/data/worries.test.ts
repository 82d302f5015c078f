import { EMPTY_REFLECTION, HOUR } from '@predictions/core';
import { expect, test } from 'vitest';

import { aPrediction, aWorry, NOW, words } from './support/records';
import { anOfflinePhone } from './support/test-phone';

async function aJournalWith(prediction = aPrediction()) {
  const phone = await anOfflinePhone();
  phone.journal.logWorry(prediction);

  return { phone, journal: phone.journal, id: prediction.id };
}

test('a logged worry is still there after a restart', async () => {
  const prediction = aPrediction();
  const { phone } = await aJournalWith(prediction);

  await phone.restart();

  expect(phone.journal.worries()).toEqual([aWorry(prediction)]);
});

test('a logged worry still waits for sync after a restart', async () => {
  const { phone } = await aJournalWith();

  await phone.restart();

  expect(phone.syncState().waiting).toBe(1);
});

test('logging the same id again leaves the first prediction', async () => {
  const { journal, id } = await aJournalWith(aPrediction({ probability: 80 }));

  journal.logWorry(aPrediction({ id, probability: 10 }));

  expect(journal.worries()).toMatchObject([{ probability: 80 }]);
});

test('words that another phone would refuse to open are not saved', async () => {
  const { journal } = await anOfflinePhone();

  expect(() => journal.logWorry(aPrediction({ words: words('no') }))).toThrow('at least 3');
});

test('resolving records the outcome with its note', async () => {
  const { journal, id } = await aJournalWith();

  journal.resolveWorry(id, 'not', ' It went fine ');

  expect(journal.worries()).toMatchObject([
    { outcome: 'not', resolvedAt: NOW, reflection: { note: 'It went fine' } },
  ]);
});

test('a blank note is no reflection', async () => {
  const { journal, id } = await aJournalWith();

  journal.resolveWorry(id, 'not', '  ');

  expect(journal.worries()).toMatchObject([{ reflection: null }]);
});

test('a second resolve leaves the first outcome', async () => {
  const { journal, id } = await aJournalWith();
  journal.resolveWorry(id, 'not');

  journal.resolveWorry(id, 'happened');

  expect(journal.worries()).toMatchObject([{ outcome: 'not' }]);
});

test('a worry cannot be a false alarm before its deadline', async () => {
  const { journal, id } = await aJournalWith(aPrediction({ deadline: NOW + HOUR }));

  expect(() => journal.resolveWorry(id, 'not')).toThrow('Before its deadline');
});

test('undoing a resolve leaves the worry as it was logged', async () => {
  const prediction = aPrediction();
  const { journal, id } = await aJournalWith(prediction);
  journal.resolveWorry(id, 'not', 'It went fine');

  journal.undoResolve(id);

  expect(journal.worries()).toEqual([aWorry(prediction)]);
});

test('a reflection is added to a resolved worry', async () => {
  const { journal, id } = await aJournalWith();
  const reflection = { ...EMPTY_REFLECTION, coping: 'I called a friend' };
  journal.resolveWorry(id, 'happened');

  journal.reflectOnWorry(id, reflection);

  expect(journal.worries()).toMatchObject([{ outcome: 'happened', reflection }]);
});

test('resolving a deleted worry does not bring it back', async () => {
  const { journal, id } = await aJournalWith();
  journal.deleteWorry(id);

  journal.resolveWorry(id, 'not');

  expect(journal.worries()).toEqual([]);
});

test('logging a deleted worry again does not bring it back', async () => {
  const { journal, id } = await aJournalWith();
  journal.deleteWorry(id);

  journal.logWorry(aPrediction({ id }));

  expect(journal.worries()).toEqual([]);
});

test('a resolved worry leaves the open list', async () => {
  const { journal, id } = await aJournalWith();

  journal.resolveWorry(id, 'not');

  expect(journal.state.getState().open).toEqual([]);
});

test('a deleted worry leaves the open list', async () => {
  const { journal, id } = await aJournalWith();

  journal.deleteWorry(id);

  expect(journal.state.getState().open).toEqual([]);
});

test('an undo puts the worry back on the open list', async () => {
  const { journal, id } = await aJournalWith();
  journal.resolveWorry(id, 'not');

  journal.undoResolve(id);

  expect(journal.state.getState().open).toMatchObject([{ id }]);
});
