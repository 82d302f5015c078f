import { expect, test } from 'vitest';

import { aWorryRow, resolved, tombstoneOf, TUESDAY, WEDNESDAY } from '../support/rows';
import { addressOf, aMailingServer, MONDAY_MORNING } from './support/mailing';

async function aReportInTheInbox() {
  const server = await aMailingServer();
  const deleted = aWorryRow();
  const reader = await server.aReader({
    changes: [
      resolved(aWorryRow({ category: 'work', probability: 80 }), 'not'),
      resolved(
        aWorryRow({ category: 'health', createdAt: '2027-02-01T09:00:00.000Z' }),
        'happened',
      ),
      aWorryRow({ createdAt: TUESDAY, deadline: WEDNESDAY }),
      aWorryRow({ createdAt: TUESDAY, deadline: WEDNESDAY }),
      deleted,
    ],
  });
  await reader.sync({ changes: [tombstoneOf(deleted)] });
  await server.runJobAt(MONDAY_MORNING);

  const [mail] = server.inbox;
  const headers = String(mail?.headerLines.map(({ line }) => line));
  const url = /List-Unsubscribe:\s+<(https:\S+?)>/.exec(headers)?.[1] ?? 'none';
  return { ...server, reader, mail, headers, url };
}

test.each(['text', 'html'] as const)("the %s part gives the week's findings", async (part) => {
  const { mail, url } = await aReportInTheInbox();
  const body = String(mail?.[part]).replaceAll('&#39;', "'");

  expect(body).toContain("Tuesday was your busiest day, with 2 of the week's 3 worries.");
  expect(body).toContain("1 of your 2 resolved worries didn't happen.");
  expect(body).toMatch(/Health, 1 worry.*96%.*Work, 1 worry.*36%/s);
  expect(body).toContain(url);
});

test('what a lock screen shows of the email says nothing of worry', async () => {
  const { mail } = await aReportInTheInbox();

  expect(mail?.subject).toBe('Your weekly report');
  expect(mail?.text?.slice(0, 160)).not.toMatch(/worr|anxi|fear|alarm/i);
});

test('the email offers one-click unsubscribing', async () => {
  const { headers } = await aReportInTheInbox();

  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
});

test.each([
  ['application/x-www-form-urlencoded', 'List-Unsubscribe=One-Click'],
  ['application/x-www-form-urlencoded', ''],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--',
  ],
])('a POST of %s to the link unsubscribes', async (type, body) => {
  const { app, reader, url } = await aReportInTheInbox();

  const response = await app.inject({
    method: 'POST',
    url,
    body,
    headers: { 'content-type': type },
  });

  expect([response.statusCode, await addressOf(reader)]).toEqual([200, null]);
});

test('opening the link only asks', async () => {
  const { app, reader, url } = await aReportInTheInbox();

  expect((await app.inject(url)).body).toContain('<form method="post">');
  expect(await addressOf(reader)).toBe(reader.address);
});

test("one reader's link leaves another subscribed", async () => {
  const { app, aReader, url } = await aReportInTheInbox();
  const other = await aReader();

  await app.inject({ method: 'POST', url });

  expect(await addressOf(other)).toBe(other.address);
});

test.each([
  ["You're unsubscribed", ''],
  ['This link is no longer in use', '-of-an-earlier-address'],
])('the page says "%s" only when that is so', async (heading, tokenSuffix) => {
  const { app, url } = await aReportInTheInbox();

  const { body } = await app.inject({ method: 'POST', url: url + tokenSuffix });

  expect(body.replaceAll('&#39;', "'")).toContain(heading);
});
