import { describe, expect, test } from 'vitest';

import { copyKeychain, damageRecord, emptyTwin, everythingOn } from './support/disk';
import { aPrediction, asRecords, aWorry } from './support/records';
import { anOfflinePhone } from './support/test-phone';

async function aPhoneWithAWorry() {
  const phone = await anOfflinePhone();
  const prediction = aPrediction();
  phone.journal.logWorry(prediction);

  return { phone, device: phone.device, worry: aWorry(prediction) };
}

describe('the device key', () => {
  test('a failed read stops the launch before anything is written', async () => {
    const { phone, device } = await aPhoneWithAWorry();
    const before = structuredClone([device.disk, device.keychain]);
    device.secureStore.get = () => Promise.reject(new Error('The keystore is busy.'));

    await expect(phone.restart()).rejects.toThrow('busy');

    expect([device.disk, device.keychain]).toEqual(before);
  });

  test('the journal opens once the key can be read again', async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();
    device.secureStore.setLocked(true);
    await expect(phone.restart()).rejects.toThrow('locked');

    device.secureStore.setLocked(false);
    await phone.restart();

    expect(phone.journal.worries()).toEqual([worry]);
  });

  test("another key never writes to the first key's files", async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();
    const firstKeychain = new Map(device.keychain);
    device.keychain.clear();
    await phone.restart();
    await phone.app.signIn('apple');
    phone.journal.logWorry(aPrediction());

    copyKeychain(firstKeychain, device.keychain);
    await phone.restart();

    expect(phone.journal.worries()).toEqual([worry]);
  });

  test('it is as long as MMKV allows', async () => {
    const { device } = await anOfflinePhone();

    expect(device.keychain.get('device-key')).toMatch(/^[\w+/]{32}$/);
  });
});

describe.each([
  ['a', 'b'],
  ['b', 'a'],
] as const)('an emptied twin "%s"', (emptied, other) => {
  test('loses nothing', async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();

    emptyTwin(device, emptied);
    await phone.restart();

    expect(phone.journal.worries()).toEqual([worry]);
  });

  test('is refilled in time to stand in for the other', async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();
    emptyTwin(device, emptied);
    await phone.restart();

    emptyTwin(device, other);
    await phone.restart();

    expect(phone.journal.worries()).toEqual([worry]);
  });

  test('loses nothing when the disk is too full to refill it', async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();
    emptyTwin(device, emptied);
    device.storage.setFull(true);

    await phone.restart();

    expect(phone.journal.worries()).toEqual([worry]);
  });
});

describe('a full disk', () => {
  test('a save that fails does not appear as saved', async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();
    device.storage.setFull(true);

    expect(() => phone.journal.logWorry(aPrediction())).toThrow('full');
    expect(phone.journal.worries()).toEqual([worry]);
  });

  test('the same save works once there is room', async () => {
    const { phone, device, worry } = await aPhoneWithAWorry();
    device.storage.setFull(true);
    expect(() => phone.journal.resolveWorry(worry.id, 'not')).toThrow('full');

    device.storage.setFull(false);
    phone.journal.resolveWorry(worry.id, 'not');

    expect(phone.journal.worries()).toMatchObject([{ outcome: 'not' }]);
  });
});

describe.each([
  ['cut short', '{"format":1,"record":{"text":"A private fear'],
  ['from a later release', '{"format":2,"text":"A private fear"}'],
  [
    'of the wrong shape',
    '{"format":1,"kind":"worry","id":"w","updatedAt":1,"deleted":false,"record":{"text":"A private fear"}}',
  ],
])('a record that is %s', (_, text) => {
  async function aPhoneWithADamagedRecord() {
    const { phone, device, worry } = await aPhoneWithAWorry();
    const damaged = aWorry();
    phone.journal.merge(asRecords(damaged));
    damageRecord(device, damaged.id, text);
    await phone.restart();

    return { journal: phone.journal, device, worry, damaged };
  }

  test('is skipped alone', async () => {
    const { journal, worry } = await aPhoneWithADamagedRecord();

    expect(journal.state.getState()).toMatchObject({ worries: [worry], unreadable: 1 });
  });

  test('is reported without its content', async () => {
    const { device } = await aPhoneWithADamagedRecord();

    expect(device.reports).toEqual([new Error('Stored records that cannot be read: 1.')]);
  });

  test('is kept when a good copy takes its place', async () => {
    const { journal, device, damaged } = await aPhoneWithADamagedRecord();

    journal.merge(asRecords(damaged));

    expect(everythingOn(device)).toContain('A private fear');
  });
});
