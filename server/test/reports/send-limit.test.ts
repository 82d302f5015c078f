import { DAY } from '@predictions/core';
import { expect, test } from 'vitest';

import { MAX_CODES_PER_DAY } from '../../src/reports/email/send-limit';
import type { TestUser } from '../support/test-user';
import { aMailingServer, askForCode } from './support/mailing';

const ADDRESS = 'sam@example.com';

function askTooOften(user: TestUser, address?: string) {
  return Promise.all(Array.from({ length: 8 }, () => askForCode(user, address)));
}

test('an account gets only so many codes a day, whatever the addresses', async () => {
  const { signIn, inbox } = await aMailingServer();

  await askTooOften(await signIn());

  expect(inbox).toHaveLength(MAX_CODES_PER_DAY);
});

test('an address gets only so many codes a day, whoever asks', async () => {
  const { signIn, inbox } = await aMailingServer();
  const users = await Promise.all(Array.from({ length: 8 }, () => signIn()));

  await Promise.all(users.map((user) => askForCode(user, ADDRESS)));

  expect(inbox).toHaveLength(MAX_CODES_PER_DAY);
});

test('another spelling of an address shares its limit', async () => {
  const { signIn } = await aMailingServer();
  await askTooOften(await signIn(), ADDRESS);

  const response = await askForCode(await signIn(), 'S.am+again@Example.com');

  expect([response.statusCode, response.json().code]).toEqual([429, 'too_many_codes']);
});

test("deleting the account does not lift an address's limit", async () => {
  const { signIn } = await aMailingServer();
  const user = await signIn();
  await askTooOften(user, ADDRESS);

  await user.request('DELETE', '/account');

  expect((await askForCode(await signIn(), ADDRESS)).statusCode).toBe(429);
});

test('the limit lifts after a day', async () => {
  const { signIn, services } = await aMailingServer();
  const user = await signIn();
  await askTooOften(user, ADDRESS);

  services.clock.offset = DAY;

  expect((await askForCode(user, ADDRESS)).statusCode).toBe(204);
});

test('codes that could not be sent do not count', async () => {
  const { signIn, faults } = await aMailingServer();
  const user = await signIn();
  faults.isDown = true;
  await askTooOften(user, ADDRESS);

  faults.isDown = false;

  expect((await askForCode(user, ADDRESS)).statusCode).toBe(204);
});
