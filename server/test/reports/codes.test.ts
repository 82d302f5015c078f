import { MINUTE } from '@predictions/core';
import { expect, test } from 'vitest';

import { MAX_TRIES } from '../../src/reports/email/codes';
import { serverForThisTest } from '../support/test-server';
import { startMailServer } from './support/mail-server';
import { addressOf, anAddress, askForCode, typeCode } from './support/mailing';

async function someoneWithACode() {
  const mail = await startMailServer();
  const server = await serverForThisTest({ mailer: mail.mailer });
  const user = await server.signIn();
  const address = anAddress();
  await askForCode(user, address);

  const code = mail.lastCode();
  const wrongCode = code === '000000' ? '111111' : '000000';
  return { ...server, ...mail, user, address, code, wrongCode };
}

test('the email stays off until the code is typed', async () => {
  const { user } = await someoneWithACode();

  expect(await addressOf(user)).toBeNull();
});

test('the code turns the email on', async () => {
  const { user, code, address } = await someoneWithACode();

  await typeCode(user, code);

  expect(await addressOf(user)).toBe(address);
});

test('a wrong code is refused', async () => {
  const { user, wrongCode } = await someoneWithACode();

  expect((await typeCode(user, wrongCode)).json().code).toBe('wrong_code');
  expect(await addressOf(user)).toBeNull();
});

test('only a hash of the code is stored', async () => {
  const { database, address, code } = await someoneWithACode();

  const row = await database
    .selectFrom('emailCodes')
    .selectAll()
    .where('address', '=', address)
    .executeTakeFirstOrThrow();

  expect(Object.values(row)).not.toContain(code);
  expect(row.codeHash).toMatch(/^[\da-f]{64}$/);
});

test('a code expires after ten minutes', async () => {
  const { user, code, services } = await someoneWithACode();

  services.clock.offset = 10 * MINUTE;

  expect((await typeCode(user, code)).json().code).toBe('code_expired');
});

test('a code works once', async () => {
  const { user, code } = await someoneWithACode();
  await typeCode(user, code);

  expect((await typeCode(user, code)).json().code).toBe('code_expired');
});

test('a code is no use to another account', async () => {
  const { signIn, code } = await someoneWithACode();

  expect((await typeCode(await signIn(), code)).json().code).toBe('code_expired');
});

test('guesses that arrive together use up the same few tries', async () => {
  const { user, code, wrongCode } = await someoneWithACode();

  const answers = await Promise.all(Array.from({ length: 12 }, () => typeCode(user, wrongCode)));

  expect(answers.filter((answer) => answer.json().code === 'wrong_code')).toHaveLength(MAX_TRIES);
  expect((await typeCode(user, code)).json().code).toBe('code_expired');
});

test("one address's code cannot confirm an address that was given later", async () => {
  const { user, code } = await someoneWithACode();
  await askForCode(user, anAddress());

  expect((await typeCode(user, code)).json().code).toBe('wrong_code');
});

test('a code still works after the next one could not be sent', async () => {
  const { user, code, address, faults } = await someoneWithACode();
  faults.isDown = true;
  await askForCode(user, address);

  expect((await typeCode(user, code)).json()).toEqual({ address });
});

test('a code that could not be sent cannot be guessed at', async () => {
  const { signIn, faults } = await someoneWithACode();
  const user = await signIn();
  faults.isDown = true;
  await askForCode(user);

  expect((await typeCode(user, '000000')).json().code).toBe('code_expired');
});

test('the old address stays until a new one is confirmed', async () => {
  const { user, code, address } = await someoneWithACode();
  await typeCode(user, code);

  await askForCode(user, anAddress());

  expect(await addressOf(user)).toBe(address);
});

test('an address that the mail server refuses is named as the problem', async () => {
  const { user, address, faults } = await someoneWithACode();
  faults.replies.set(address, 550);

  expect((await askForCode(user, address)).json().code).toBe('address_refused');
});

test('a mail server that will not relay for us is not held against the address', async () => {
  const { user, address, faults } = await someoneWithACode();
  faults.refusesToRelay = true;

  expect((await askForCode(user, address)).json().code).toBe('mail_unavailable');
});

test.each([
  ['no address', 'sam'],
  ['two addresses', 'sam@example.com, alex@example.com'],
  ['a header', 'sam@example.com\r\nBcc: alex@example.com'],
  ['too long an address', `${'a'.repeat(250)}@example.com`],
])('text with %s in it is refused', async (_, address) => {
  const { user } = await someoneWithACode();

  expect((await askForCode(user, address)).json().code).toBe('invalid_request');
});
