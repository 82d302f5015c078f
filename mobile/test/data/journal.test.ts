import { expect, test, vi } from 'vitest';

import { everythingOn } from './support/disk';
import { aChatMessage, aMilestone, aPrediction, manyWorries, words } from './support/records';
import { anOfflinePhone } from './support/test-phone';

test('saving a record again replaces it', async () => {
  const { journal } = await anOfflinePhone();
  journal.saveRecord('milestone', aMilestone({ seen: false }));

  journal.saveRecord('milestone', aMilestone({ seen: true }));

  expect(journal.state.getState().records.milestone).toEqual([aMilestone({ seen: true })]);
});

test('a record that breaks its schema is not saved', async () => {
  const { journal } = await anOfflinePhone();

  expect(() => journal.saveRecord('milestone', aMilestone({ id: 'a b' }))).toThrow('letters');
});

test('deleting records leaves the others', async () => {
  const { journal } = await anOfflinePhone();
  const [deleted, kept] = [aChatMessage(), aChatMessage()];
  journal.saveRecord('chatMessage', deleted);
  journal.saveRecord('chatMessage', kept);

  journal.deleteRecords('chatMessage', [deleted.id]);

  expect(journal.state.getState().records.chatMessage).toEqual([kept]);
});

test('saving a deleted record does not bring it back', async () => {
  const { journal } = await anOfflinePhone();
  const message = aChatMessage();
  journal.saveRecord('chatMessage', message);
  journal.deleteRecords('chatMessage', [message.id]);

  journal.saveRecord('chatMessage', message);

  expect(journal.has('chatMessage', message.id)).toBe(false);
});

test("a deleted worry's words leave storage", async () => {
  const { journal, device } = await anOfflinePhone();
  const prediction = aPrediction({ words: words('A private fear') });
  journal.logWorry(prediction);

  journal.deleteWorry(prediction.id);

  expect(everythingOn(device)).not.toContain('A private fear');
});

test('the list of worries keeps its identity when another kind changes', async () => {
  const { journal } = await anOfflinePhone();
  const before = journal.worries();

  journal.saveRecord('milestone', aMilestone());

  expect(journal.worries()).toBe(before);
});

test('the other records keep their identity when a worry changes', async () => {
  const { journal } = await anOfflinePhone();
  const before = journal.state.getState().records;

  journal.logWorry(aPrediction());

  expect(journal.state.getState().records).toBe(before);
});

test('a save is one write to each twin, however long the journal', async () => {
  const { journal, device } = await anOfflinePhone();
  journal.merge(manyWorries(100));
  const writes = vi.spyOn(device.disk, 'set');

  journal.logWorry(aPrediction());

  expect(writes).toHaveBeenCalledTimes(2);
});
