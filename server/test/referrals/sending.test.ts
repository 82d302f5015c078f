import { randomUUID } from 'node:crypto';

import { MAX_SENT_INVITATIONS, readInviteCode } from '@predictions/core';
import { afterAll, expect, test } from 'vitest';

import { anInviter } from '../support/inviter';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

test('an inviter is told nothing but a code with three counts', async () => {
  const { code, invitations } = await anInviter(server);

  expect(await invitations()).toEqual({
    code: readInviteCode(code),
    invited: 0,
    joined: 0,
    credited: 0,
  });
});

test('phones that ask for the first time at once get the same code', async () => {
  const user = await server.signIn();

  const answers = await Promise.all(
    Array.from({ length: 5 }, () => user.request('GET', '/invitations')),
  );

  expect(new Set(answers.map((answer) => answer.json().code)).size).toBe(1);
});

test('a share that is reported twice counts once', async () => {
  const inviter = await anInviter(server);
  const first = randomUUID();
  await inviter.request('POST', '/invitations/sent', { ids: [first] });

  await inviter.request('POST', '/invitations/sent', { ids: [first, randomUUID()] });

  expect(await inviter.invitations()).toMatchObject({ invited: 2 });
});

test('the count of shares stops at its limit', async () => {
  const inviter = await anInviter(server);
  const ids = Array.from({ length: MAX_SENT_INVITATIONS }, () => randomUUID());
  await inviter.request('POST', '/invitations/sent', { ids });

  await inviter.request('POST', '/invitations/sent', { ids: [randomUUID()] });

  expect(await inviter.invitations()).toMatchObject({ invited: MAX_SENT_INVITATIONS });
});
