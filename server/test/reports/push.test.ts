import { expect, test } from 'vitest';

import { tablesHolding } from '../support/tables-holding';
import { aMailingServer, aPushToken, MONDAY_MORNING } from './support/mailing';

test('the push comes even with the email off', async () => {
  const { aReader, runJobAt, pushes } = await aMailingServer();
  const { request, token } = await aReader();
  await request('DELETE', '/weekly-email');

  await runJobAt(MONDAY_MORNING);

  expect(pushes).toEqual([
    { token, message: 'Your weekly report is ready', destination: { screen: 'weekly' } },
  ]);
});

test('with reminders off, only the email comes', async () => {
  const { aReader, runJobAt, pushes, inbox } = await aMailingServer();
  await (await aReader()).sync({ preferences: { remindersEnabled: false } });

  await runJobAt(MONDAY_MORNING);

  expect([pushes.length, inbox.length]).toEqual([0, 1]);
});

test('signing out stops the pushes to that phone alone', async () => {
  const { aReader, signIn, runJobAt, pushes } = await aMailingServer();
  const firstPhone = await aReader();
  const secondPhone = await signIn({ identityToken: firstPhone.identityToken });
  const token = aPushToken();
  await secondPhone.request('PUT', '/push-token', { token });

  await firstPhone.request('POST', '/auth/sign-out');
  await runJobAt(MONDAY_MORNING);

  expect(pushes).toMatchObject([{ token }]);
});

test("a phone's new token replaces its old one", async () => {
  const { aReader, runJobAt, pushes } = await aMailingServer();
  const token = aPushToken();

  await (await aReader()).request('PUT', '/push-token', { token });
  await runJobAt(MONDAY_MORNING);

  expect(pushes).toMatchObject([{ token }]);
});

test("a phone's next user gets none of the last one's pushes", async () => {
  const { aReader, signIn, runJobAt, pushes } = await aMailingServer();
  const { token } = await aReader();

  await (await signIn()).request('PUT', '/push-token', { token });
  await runJobAt(MONDAY_MORNING);

  expect(pushes).toEqual([]);
});

test('a token that its ticket calls dead is dropped', async () => {
  const { aReader, runJobAt, services, database } = await aMailingServer();
  const { token } = await aReader();
  services.pushSender.send = async () => [{ token, status: 'deadToken' }];

  await runJobAt(MONDAY_MORNING);

  expect(await tablesHolding(database, token)).toEqual([]);
});

test.each([
  ['deadToken', []],
  ['failed', ['public.push_tokens']],
  ['delivered', ['public.push_tokens']],
] as const)('after a receipt that says %s, the token is in %j', async (status, tables) => {
  const { aReader, runJobAt, services, database } = await aMailingServer();
  const { token } = await aReader();
  services.pushSender.receipts = async (ids) => ids.map((ticketId) => ({ ticketId, status }));

  await runJobAt(MONDAY_MORNING, '2027-03-08T08:20Z');

  expect(await tablesHolding(database, token)).toEqual(tables);
});
