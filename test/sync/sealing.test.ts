import { aChatMessage, aPrediction, words } from '@predictions/mobile/test/data/support/records';
import { expect, test } from 'vitest';

import { syncOnce, syncUntilQuiet } from './support/syncing';
import { startWorld } from './support/world';

const { aPhone, twoPhones, database } = await startWorld();

test('no word leaves the phone unsealed', async () => {
  const phone = await aPhone();
  const prediction = aPrediction({ words: words('my secret fear') });
  phone.journal.logWorry(prediction);
  phone.journal.resolveWorry(prediction.id, 'not', 'my secret note');
  phone.journal.saveRecord('chatMessage', aChatMessage({ text: 'my secret message' }));

  await syncOnce(phone);

  expect(phone.wire.sentChanges()).toHaveLength(2);
  expect(JSON.stringify(phone.wire.sentTo('/sync'))).not.toContain('my secret');
});

/** Someone with access to the database has put one worry's ciphertext on another. */
async function aPhoneGivenAMovedCiphertext() {
  const { phoneA, phoneB } = await twoPhones();
  phoneA.journal.logWorry(aPrediction({ words: words('The first') }));
  phoneA.journal.logWorry(aPrediction({ words: words('The second') }));
  await syncOnce(phoneA);

  const [{ textEnc }, { id }] = phoneA.wire.sentChanges();
  await database.updateTable('worries').set({ textEnc }).where('id', '=', id).execute();
  await syncUntilQuiet(phoneB);

  return phoneB;
}

test('words that were moved to another worry are not shown there', async () => {
  const phone = await aPhoneGivenAMovedCiphertext();

  expect(phone.journal.worries()).toMatchObject([{ words: words('The first') }, { words: null }]);
});

test('a ciphertext that its own key does not open is reported once', async () => {
  const phone = await aPhoneGivenAMovedCiphertext();

  expect(phone.device.reports).toHaveLength(1);
});
