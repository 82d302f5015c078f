import { copyKeychain } from '@predictions/mobile/test/data/support/disk';
import { aPrediction, asRecords, aWorry } from '@predictions/mobile/test/data/support/records';
import { describe, expect, test } from 'vitest';

import { online, syncOnce, syncUntilQuiet } from './support/syncing';
import { beforeTheReply, loseReply } from './support/wire';
import { startWorlds } from './support/world';

describe.each(await startWorlds())('on $name', (world) => {
  const { aPhone, aSignedOutPhone, anotherPhoneOf, aNewPhoneWithoutTheKey } = world;

  test('a new iPhone reads the old words through iCloud Keychain', async () => {
    const { phoneA, worry } = await world.twoPhonesSharingAWorry();

    const newPhone = await anotherPhoneOf(phoneA, { iCloud: phoneA.device.iCloud });

    expect(newPhone.journal.worries()).toEqual([worry]);
  });

  test('the old words open by themselves when iCloud Keychain arrives late', async () => {
    const { oldPhone, newPhone, worry } = await aNewPhoneWithoutTheKey();
    copyKeychain(oldPhone.device.iCloud, newPhone.device.iCloud);

    await syncOnce(newPhone);

    expect(newPhone.journal.worries()).toEqual([worry]);
  });

  test('a reinstall finds the key that the keychain kept', async () => {
    const { phoneA, worry } = await world.twoPhonesSharingAWorry();

    const reinstalled = await anotherPhoneOf(phoneA, { keychain: phoneA.device.keychain });

    expect(reinstalled.journal.worries()).toEqual([worry]);
  });

  test('a phone gets its key even when iCloud Keychain fails', async () => {
    const phone = await aSignedOutPhone();
    phone.device.cloudKeychain.setLocked(true);

    await online(phone, () => phone.app.signIn('apple'));

    expect(phone.keys.state.getState().status).toBe('ready');
  });

  test('the recovery code opens the old words without a network', async () => {
    const { newPhone, worry, code } = await aNewPhoneWithoutTheKey();

    await newPhone.keys.enterRecoveryCode(code);

    expect(newPhone.journal.state.getState()).toMatchObject({ worries: [worry], unopened: 0 });
  });

  test('the recovery code is needed only once', async () => {
    const { newPhone, code } = await aNewPhoneWithoutTheKey();
    await newPhone.keys.enterRecoveryCode(code);

    await newPhone.restart();

    expect(newPhone.keys.recoveryCode()).toBe(code);
  });

  test('the recovery code lets the worries that waited go up', async () => {
    const { oldPhone, newPhone, code } = await aNewPhoneWithoutTheKey();
    const prediction = aPrediction();
    newPhone.journal.logWorry(prediction);

    await newPhone.keys.enterRecoveryCode(code);
    await syncUntilQuiet(newPhone, oldPhone);

    expect(oldPhone.journal.worries()).toContainEqual(aWorry(prediction));
  });

  test("someone else's recovery code is turned down", async () => {
    const { newPhone } = await aNewPhoneWithoutTheKey();
    const stranger = await aPhone();

    expect(await newPhone.keys.enterRecoveryCode(stranger.keys.recoveryCode() ?? '')).toBe(false);
  });

  test('words from an import stay readable on a phone without the key', async () => {
    const { newPhone, worry } = await aNewPhoneWithoutTheKey();
    newPhone.journal.merge(asRecords(worry));

    await online(newPhone, () => newPhone.journal.resolveWorry(worry.id, 'not'));

    expect(newPhone.journal.worries()).toMatchObject([{ words: worry.words }]);
  });

  test('of two first phones, the one that claims second takes the key of the first', async () => {
    const slow = await aSignedOutPhone();
    const quick = await aSignedOutPhone({ user: slow.user, iCloud: slow.device.iCloud });
    const overtake = beforeTheReply(() => online(quick, () => quick.app.signIn('apple')));
    slow.wire.next('/sync', overtake);

    await online(slow, () => slow.app.signIn('apple'));

    expect(slow.wire.sentTo('/account/key')).toHaveLength(1);
    expect(slow.keys.recoveryCode()).toBe(quick.keys.recoveryCode());
  });

  test('a lost reply to its claim does not lose the key', async () => {
    const phone = await aSignedOutPhone();
    await phone.app.signIn('apple');
    phone.wire.next('/account/key', loseReply);
    await syncOnce(phone);

    await phone.restart();
    await syncOnce(phone);

    expect(phone.keys.state.getState().status).toBe('ready');
  });
});
