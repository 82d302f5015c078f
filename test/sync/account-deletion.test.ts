import { aPrediction, aWorry } from '@predictions/mobile/test/data/support/records';
import type { Device } from '@predictions/mobile/test/data/support/test-phone';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { online, syncOnce } from './support/syncing';
import { loseReply } from './support/wire';
import { startWorlds } from './support/world';

const CHOICE = { key: 'choice', schema: z.string(), fallback: '' };

/** The names of everything stored, apart from what a phone has before anyone signs in. */
function leftOn({ disk, keychain, iCloud }: Device) {
  const names = [...disk.keys(), ...keychain.keys(), ...iCloud.keys()];

  return names.filter((name) => !/^(device-key|(phone|installation)\..*#whole)$/.test(name));
}

describe.each(await startWorlds())('on $name', (world) => {
  const { aPhone, anotherPhoneOf, twoPhonesSharingAWorry } = world;

  test('deleting the account leaves nothing on the phone', async () => {
    const { phoneA } = await twoPhonesSharingAWorry();
    phoneA.app.local.set(CHOICE, 'Box breathing');

    await online(phoneA, phoneA.app.deleteAccount);

    expect(leftOn(phoneA.device)).toEqual([]);
  });

  test('deleting after a reinstall also removes what the keychain had kept', async () => {
    const phone = await aPhone();
    const { keychain, iCloud } = phone.device;
    const reinstalled = await anotherPhoneOf(phone, { keychain, iCloud });

    await online(reinstalled, reinstalled.app.deleteAccount);

    expect(leftOn(reinstalled.device)).toEqual([]);
  });

  test('the next person sees none of the choices made on this phone', async () => {
    const phone = await aPhone();
    phone.app.local.set(CHOICE, 'Box breathing');

    await online(phone, phone.app.deleteAccount);

    expect(phone.app.local.get(CHOICE)).toBe('');
  });

  test("the next person's own choices are kept", async () => {
    const phone = await aPhone();
    await online(phone, phone.app.deleteAccount);

    phone.app.local.set(CHOICE, 'Slow breathing');
    await phone.restart();

    expect(phone.app.local.get(CHOICE)).toBe('Slow breathing');
  });

  test("someone else's waiting worry stays on a shared phone", async () => {
    const phone = await aPhone();
    const prediction = aPrediction();
    phone.journal.logWorry(prediction);
    await phone.app.signOut();
    await online(phone, () => phone.app.signIn('google'));

    await online(phone, phone.app.deleteAccount);
    await phone.app.signIn('apple');

    expect(phone.journal.worries()).toEqual([aWorry(prediction)]);
  });

  test('offline, nothing is deleted', async () => {
    const { phoneA, worry } = await twoPhonesSharingAWorry();

    await expect(phoneA.app.deleteAccount()).rejects.toThrow('cannot be reached');

    await phoneA.restart();
    expect(phoneA.journal.worries()).toEqual([worry]);
  });

  test('a deletion whose reply was lost is finished by the next sync', async () => {
    const { phoneA } = await twoPhonesSharingAWorry();
    phoneA.wire.next('/account', loseReply);

    await expect(online(phoneA, phoneA.app.deleteAccount)).rejects.toThrow('cannot be reached');

    expect(leftOn(phoneA.device)).toEqual([]);
  });

  test('the other phone is wiped at its next sync', async () => {
    const { phoneA, phoneB } = await twoPhonesSharingAWorry();
    await online(phoneA, phoneA.app.deleteAccount);

    await syncOnce(phoneB);

    expect(leftOn(phoneB.device)).toEqual([]);
  });

  test('the other phone is signed out at its next sync', async () => {
    const { phoneA, phoneB } = await twoPhonesSharingAWorry();
    await online(phoneA, phoneA.app.deleteAccount);

    await syncOnce(phoneB);

    expect(phoneB.isSignedIn()).toBe(false);
  });

  test('a phone that hears of the deletion late spares the key of the new account', async () => {
    const { phoneA, phoneB } = await twoPhonesSharingAWorry();
    await online(phoneA, phoneA.app.deleteAccount);
    await online(phoneA, () => phoneA.app.signIn('apple'));

    await syncOnce(phoneB);

    expect([...phoneA.device.iCloud.values()]).toEqual([phoneA.keys.recoveryCode()]);
  });
});
