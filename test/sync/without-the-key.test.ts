import { EMPTY_REFLECTION } from '@predictions/core';
import { aMilestone, aPrediction, aWorry } from '@predictions/mobile/test/data/support/records';
import { describe, expect, test } from 'vitest';

import { online, syncOnce, syncUntilQuiet } from './support/syncing';
import { startWorlds } from './support/world';

describe.each(await startWorlds())('on $name', ({ aNewPhoneWithoutTheKey }) => {
  describe('a phone without the key', () => {
    test('knows that the key is missing', async () => {
      const { newPhone } = await aNewPhoneWithoutTheKey();

      expect(newPhone.keys.state.getState().status).toBe('missing');
    });

    test('gets everything that scores need', async () => {
      const { newPhone, worry } = await aNewPhoneWithoutTheKey();

      expect(newPhone.journal.state.getState()).toMatchObject({
        worries: [{ ...worry, words: null }],
        unopened: 1,
      });
    });

    test('knows which milestones were reached', async () => {
      const { oldPhone, newPhone } = await aNewPhoneWithoutTheKey();
      oldPhone.journal.saveRecord('milestone', aMilestone());

      await syncUntilQuiet(oldPhone, newPhone);

      expect(newPhone.journal.has('milestone', 'milestone-5')).toBe(true);
    });

    test('lets a new worry wait', async () => {
      const { newPhone } = await aNewPhoneWithoutTheKey();

      await online(newPhone, () => newPhone.journal.logWorry(aPrediction()));

      expect(newPhone.syncState().waiting).toBe(1);
    });

    test('sends a ciphertext back exactly as it came', async () => {
      const { oldPhone, newPhone, worry } = await aNewPhoneWithoutTheKey();

      await online(newPhone, () => newPhone.journal.resolveWorry(worry.id, 'not'));

      const [{ textEnc }] = oldPhone.wire.sentChanges();
      expect(newPhone.wire.sentChanges()).toMatchObject([{ outcome: 'not', textEnc }]);
    });

    test('never replaces a note that it cannot open with a blank', async () => {
      const { oldPhone, newPhone, worry } = await aNewPhoneWithoutTheKey();
      oldPhone.journal.resolveWorry(worry.id, 'happened', 'I got through it');
      await syncUntilQuiet(oldPhone, newPhone);

      newPhone.journal.reflectOnWorry(worry.id, EMPTY_REFLECTION);
      await syncUntilQuiet(newPhone, oldPhone);

      expect(oldPhone.journal.worries()[0]?.reflection?.note).toBe('I got through it');
    });

    test('cannot continue without the old words while it is offline', async () => {
      const { newPhone } = await aNewPhoneWithoutTheKey();

      await expect(newPhone.keys.continueWithoutOldWords()).rejects.toThrow('cannot be reached');
    });
  });

  describe('after continuing without the old words', () => {
    async function continued() {
      const story = await aNewPhoneWithoutTheKey();
      const prediction = aPrediction();
      story.newPhone.journal.logWorry(prediction);
      await online(story.newPhone, story.newPhone.keys.continueWithoutOldWords);
      await syncOnce(story.oldPhone);

      return { ...story, newWorry: aWorry(prediction) };
    }

    test('nothing waits any more', async () => {
      const { newPhone } = await continued();

      expect(newPhone.syncState().waiting).toBe(0);
    });

    test('the old code, found later, still opens the old words', async () => {
      const { newPhone, worry, newWorry, code } = await continued();

      await newPhone.keys.enterRecoveryCode(code);

      expect(newPhone.journal.worries()).toEqual([worry, newWorry]);
    });

    test('the old phone lacks the new key', async () => {
      const { oldPhone } = await continued();

      expect(oldPhone.keys.state.getState().status).toBe('missing');
    });

    test('the old phone can still show its code', async () => {
      const { oldPhone, code } = await continued();

      expect(oldPhone.keys.olderRecoveryCodes()).toEqual([code]);
    });

    test('the new code gives the old phone everything', async () => {
      const { oldPhone, newPhone, worry, newWorry } = await continued();

      await oldPhone.keys.enterRecoveryCode(newPhone.keys.recoveryCode() ?? '');

      expect(oldPhone.journal.worries()).toEqual([worry, newWorry]);
    });
  });
});
