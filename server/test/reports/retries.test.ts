import { DAY } from '@predictions/core';
import { expect, test } from 'vitest';

import { aMailingServer, MONDAY_MORNING } from './support/mailing';

const SOON_AFTER = '2027-03-08T08:20Z';

async function aReportThatCouldNotBeSent() {
  const server = await aMailingServer();
  const reader = await server.aReader();

  server.faults.isDown = true;
  await server.runJobAt(MONDAY_MORNING);
  server.faults.isDown = false;

  return { ...server, reader };
}

test('a report is sent once the mail server is back', async () => {
  const { runJobAt, inbox } = await aReportThatCouldNotBeSent();

  await runJobAt(SOON_AFTER);

  expect(inbox).toHaveLength(1);
});

test("an email's retry does not repeat the push", async () => {
  const { runJobAt, pushes } = await aReportThatCouldNotBeSent();

  await runJobAt(SOON_AFTER);

  expect(pushes).toHaveLength(1);
});

test.each(['/weekly-email', '/account'])(
  'DELETE %s stops a report that is waiting',
  async (path) => {
    const { reader, runJobAt, inbox } = await aReportThatCouldNotBeSent();

    await reader.request('DELETE', path);
    await runJobAt(SOON_AFTER);

    expect(inbox).toEqual([]);
  },
);

test('bad addresses hold up nobody else', async () => {
  const { aReader, fillMailboxes, runJobAt, inbox } = await aMailingServer();
  fillMailboxes(await aReader(), await aReader(), await aReader(), await aReader());
  const reader = await aReader();

  await runJobAt(MONDAY_MORNING);

  expect(inbox).toMatchObject([{ recipient: reader.address }]);
});

test.each([
  ['is full', 452, 8],
  ['does not exist', 550, 1],
])('a mailbox that %s (%i) is given up after attempt %i', async (_, reply, attempts) => {
  const { aReader, runJobAt, faults, recipientsTried } = await aMailingServer();
  faults.replies.set((await aReader()).address, reply);
  const halfDays = Array.from({ length: 13 }, (_, half) => (half * DAY) / 2);

  await runJobAt(...halfDays.map((wait) => Date.parse(MONDAY_MORNING) + wait));

  expect(recipientsTried).toHaveLength(attempts);
});

test('a failure is logged without the address', async () => {
  const { aReader, runJobAt, faults, logLines } = await aMailingServer();
  const { address } = await aReader();
  faults.replies.set(address, 452);

  await runJobAt(MONDAY_MORNING);

  expect(logLines.join()).toContain('A weekly report was not sent');
  expect(logLines.join()).not.toContain(address);
});
