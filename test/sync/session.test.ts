import { aPrediction } from '@predictions/mobile/test/data/support/records';
import { describe, expect, test } from 'vitest';

import { online, syncOnce } from './support/syncing';
import { expireSessionToken, loseReply } from './support/wire';
import { startWorlds } from './support/world';

describe.each(await startWorlds())('on $name', ({ aPhone, twoPhonesSharingAWorry, database }) => {
  async function aPhoneWhoseSessionIsGone() {
    const story = await twoPhonesSharingAWorry();
    const { accountId } = story.phoneB.sessionState();
    await database.deleteFrom('sessions').where('userId', '=', accountId).execute();
    story.phoneB.journal.resolveWorry(story.worry.id, 'not');
    await syncOnce(story.phoneB);

    return story.phoneB;
  }

  test('sync needs no subscription', async () => {
    const { phoneA, phoneB, worry } = await twoPhonesSharingAWorry();

    await online(phoneB, () => phoneB.journal.resolveWorry(worry.id, 'partial'));
    await syncOnce(phoneA);

    expect(phoneA.journal.worries()).toMatchObject([{ outcome: 'partial' }]);
  });

  test('an expired session token is renewed within the same sync', async () => {
    const phone = await aPhone();
    phone.journal.logWorry(aPrediction());
    phone.wire.next('/sync', expireSessionToken);

    await syncOnce(phone);

    expect(phone.syncState().waiting).toBe(0);
  });

  test('requests that find the token expired together share one refresh', async () => {
    const phone = await aPhone();
    const list = () => phone.account.api.request({ method: 'GET', path: '/worries' });
    phone.wire.next('/worries', expireSessionToken, expireSessionToken);

    await online(phone, () => Promise.all([list(), list()]));

    expect(phone.wire.sentTo('/auth/refresh')).toHaveLength(1);
  });

  test('each refresh uses the token from the one before, also after a restart', async () => {
    const phone = await aPhone();
    phone.wire.next('/sync', expireSessionToken);
    await syncOnce(phone);
    await phone.restart();

    phone.wire.next('/sync', expireSessionToken);
    await syncOnce(phone);

    const [first, second] = phone.wire.sentTo('/auth/refresh');
    expect(second.refreshToken).not.toBe(first.refreshToken);
  });

  test('a lost reply to a refresh signs nobody out', async () => {
    const { phoneA, phoneB, worry } = await twoPhonesSharingAWorry();
    await online(phoneA, () => phoneA.journal.resolveWorry(worry.id, 'not'));
    phoneB.wire.next('/sync', expireSessionToken, expireSessionToken);
    phoneB.wire.next('/auth/refresh', loseReply);
    await syncOnce(phoneB);

    await syncOnce(phoneB);

    expect(phoneB.journal.worries()).toMatchObject([{ outcome: 'not' }]);
  });

  test('a session that is gone asks for sign-in', async () => {
    const phone = await aPhoneWhoseSessionIsGone();

    expect(phone.sessionState().status).toBe('needsSignIn');
  });

  test('a session that is gone leaves the journal on the phone', async () => {
    const phone = await aPhoneWhoseSessionIsGone();

    expect(phone.journal.worries()).toMatchObject([{ outcome: 'not' }]);
  });

  test('signing in again sends what waited', async () => {
    const phone = await aPhoneWhoseSessionIsGone();

    await online(phone, () => phone.app.signIn('apple'));

    expect(phone.syncState().waiting).toBe(0);
  });

  test("signing in again as someone else shows none of the first person's worries", async () => {
    const phone = await aPhoneWhoseSessionIsGone();
    phone.device.auth.chooseUser(crypto.randomUUID());

    await online(phone, () => phone.app.signIn('apple'));

    expect(phone.journal.worries()).toEqual([]);
  });
});
