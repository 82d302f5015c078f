import { expect, test } from 'vitest';

import { asRecords, aWorry } from '../data/support/records';
import { aDevice, launch } from '../data/support/test-phone';
// All that a version 1 phone had stored. Never edit it: every release must open it.
import sample from './phone-store-v1.json';

function launchOnTheSample() {
  const disk = new Map(Object.entries(sample.disk));
  const keychain = new Map(Object.entries(sample.keychain));

  return launch(aDevice({ disk, keychain }));
}

test('a version 1 worry opens whole', async () => {
  const { journal } = await launchOnTheSample();

  expect(journal.worries()).toContainEqual({
    id: 'resolved',
    category: 'work',
    probability: 80,
    createdAt: Date.parse('2027-03-03T09:00:00Z'),
    deadline: Date.parse('2027-03-04T08:00:00Z'),
    outcome: 'not',
    resolvedAt: Date.parse('2027-03-04T09:00:00Z'),
    words: { text: 'I will freeze in the meeting', worst: '', best: '', likely: '' },
    reflection: { note: 'It went fine', comparison: null, coping: '' },
  });
});

test('no version 1 record is unreadable', async () => {
  const { journal } = await launchOnTheSample();

  expect(journal.state.getState()).toMatchObject({
    worries: [{ id: 'unopened' }, { id: 'resolved' }, { id: 'waiting' }],
    records: { milestone: [{ threshold: 5 }] },
    unreadable: 0,
  });
});

test('a version 1 change that was waiting still waits', async () => {
  const phone = await launchOnTheSample();

  expect(phone.syncState().waiting).toBe(1);
});

test('a version 1 delete still holds', async () => {
  const { journal } = await launchOnTheSample();

  const results = journal.merge(asRecords(aWorry({ id: 'deleted' })));

  expect(results).toMatchObject([{ reason: 'deletedEarlier' }]);
});

test('a version 1 session needs no new sign-in', async () => {
  const phone = await launchOnTheSample();

  expect(phone.sessionState().status).toBe('connected');
});

test('version 1 preferences are kept', async () => {
  const { account } = await launchOnTheSample();

  expect(account.preferences.state.getState().anxietyTypes).toEqual(['work']);
});

test('a version 1 key is still found', async () => {
  const { keys } = await launchOnTheSample();

  expect(keys.recoveryCode()).toBe(sample.recoveryCode);
});

test('version 1 words that waited for their code still open with it', async () => {
  const { journal, keys } = await launchOnTheSample();

  await keys.enterRecoveryCode(sample.earlierRecoveryCode);

  expect(journal.worries()[0]?.words?.text).toBe('Sealed on an earlier phone');
});
