import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { anInviter } from '../support/inviter';
import { tablesHolding } from '../support/tables-holding';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

async function aCreditedInvitation() {
  const inviter = await anInviter(server);
  const invitee = await server.signIn({ inviteCode: inviter.code });
  await invitee.sync();

  return { inviter, invitee };
}

test('an account created with the code has joined', async () => {
  const inviter = await anInviter(server);

  await server.signIn({ inviteCode: inviter.code });

  expect(await inviter.invitations()).toMatchObject({ joined: 1, credited: 0 });
});

test("the invitee's first sync credits the inviter", async () => {
  const { inviter } = await aCreditedInvitation();

  expect(await inviter.invitations()).toMatchObject({ joined: 1, credited: 1 });
});

test('a code works however it is typed', async () => {
  const { code } = await anInviter(server);

  const { invite } = await server.signIn({ inviteCode: ` ${[...code.toLowerCase()].join(' ')} ` });

  expect(invite).toBe('joined');
});

test('an invitee who signs up on many phones at once is credited once', async () => {
  const inviter = await anInviter(server);
  const request = { identityToken: randomUUID(), inviteCode: inviter.code };

  await Promise.all(Array.from({ length: 8 }, async () => (await server.signIn(request)).sync()));

  expect(await inviter.invitations()).toMatchObject({ joined: 1, credited: 1 });
});

test('a sign-up that is repeated after a lost answer is still told that it joined', async () => {
  const { code: inviteCode } = await anInviter(server);
  const { identityToken } = await server.signIn({ inviteCode });

  expect((await server.signIn({ identityToken, inviteCode })).invite).toBe('joined');
});

test("one's own code does not count", async () => {
  const { identityToken, code } = await anInviter(server);

  expect((await server.signIn({ identityToken, inviteCode: code })).invite).toBe('own_code');
});

test('a code does not count on an existing account', async () => {
  const inviter = await anInviter(server);
  const { identityToken } = await server.signIn();

  const user = await server.signIn({ identityToken, inviteCode: inviter.code });
  await user.sync();

  expect(user.invite).toBe('existing_account');
  expect(await inviter.invitations()).toMatchObject({ joined: 0, credited: 0 });
});

test.each(['AAAAAAAA', 'short', ' ', "'; --", '\0'])(
  'the unknown code %j does not block sign-in',
  async (inviteCode) => {
    expect((await server.signIn({ inviteCode })).invite).toBe('unknown_code');
  },
);

test.each(['inviter', 'invitee'] as const)('nothing points to a deleted %s', async (role) => {
  const { accountId, request } = (await aCreditedInvitation())[role];

  await request('DELETE', '/account');

  expect(await tablesHolding(server.database, accountId)).toEqual(['public.deleted_accounts']);
});

test("a deleted inviter's code is gone", async () => {
  const { inviter } = await aCreditedInvitation();

  await inviter.request('DELETE', '/account');

  expect(await tablesHolding(server.database, inviter.code)).toEqual([]);
});

test('the counts do not show that an invitee deleted their account', async () => {
  const { inviter, invitee } = await aCreditedInvitation();

  await invitee.request('DELETE', '/account');

  expect(await inviter.invitations()).toMatchObject({ joined: 1, credited: 1 });
});
