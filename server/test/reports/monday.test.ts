import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startJob } from '../../src/job/start-job';
import { runJob } from '../../src/job/run-job';
import { aWorryRow } from '../support/rows';
import { serverForThisTest } from '../support/test-server';
import { aMailingServer, MONDAY_MORNING } from './support/mailing';

async function twoServersOnMondayMorning() {
  const first = await aMailingServer();
  const second = await serverForThisTest({ databaseUrl: first.databaseUrl, mailer: first.mailer });
  const both = [first.services, second.services];
  both.forEach(({ clock }) => clock.moveTo(Date.parse(MONDAY_MORNING)));

  return { ...first, both };
}

test("the report comes when it is Monday morning in the reader's zone", async () => {
  const { aReader, runJobAt, inbox } = await aMailingServer();
  const inTokyo = await aReader({ timeZone: 'Asia/Tokyo' });
  await aReader({ timeZone: 'Asia/Shanghai' });

  await runJobAt('2027-03-08T08:00+09:00');

  expect(inbox).toMatchObject([{ recipient: inTokyo.address }]);
});

test.each([
  ['Monday evening', '2027-03-08T20:30Z', 1],
  ['Monday night', '2027-03-08T21:00Z', 0],
  ['Tuesday morning', '2027-03-09T08:00Z', 0],
])('a first run on %s (%s) sends %i', async (_, time, count) => {
  const { aReader, runJobAt, inbox } = await aMailingServer();
  await aReader();

  await runJobAt(time);

  expect(inbox).toHaveLength(count);
});

test('an empty week sends nothing', async () => {
  const { aReader, runJobAt, inbox, pushes } = await aMailingServer();
  await aReader({ changes: [aWorryRow({ createdAt: '2027-02-28T23:59:00.000Z' })] });

  await runJobAt(MONDAY_MORNING);

  expect([inbox, pushes]).toEqual([[], []]);
});

test('each Monday has one report, however often the job runs', async () => {
  const { aReader, runJobAt, inbox } = await aMailingServer();
  const aWeekOn = { createdAt: '2027-03-09T09:00:00.000Z', deadline: '2027-03-10T09:00:00.000Z' };
  await aReader({ changes: [aWorryRow(), aWorryRow(aWeekOn)] });

  await runJobAt(MONDAY_MORNING, '2027-03-08T12:00Z', '2027-03-15T08:00Z', '2027-03-15T12:00Z');

  expect(inbox.map(({ text }) => text?.split('\n')[0])).toEqual([
    'March 1 to March 7',
    'March 8 to March 14',
  ]);
});

test('flying west into a second Monday morning brings no second report', async () => {
  const { aReader, runJobAt, inbox } = await aMailingServer();
  const reader = await aReader();
  await runJobAt(MONDAY_MORNING);

  await reader.sync({ timeZone: 'America/New_York' });
  await runJobAt('2027-03-08T10:00-05:00');

  expect(inbox).toHaveLength(1);
});

test('two servers that run the job together send one report', async () => {
  const { aReader, both, database, inbox } = await twoServersOnMondayMorning();
  await aReader();
  // Slows each claim down, so that the others arrive while it is under way.
  await sql`
    create function linger() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.2); return new; end';
    create trigger linger before update on report_deliveries for each row execute function linger();
  `.execute(database);

  await Promise.all(both.map((services) => runJob(services)));

  expect(inbox).toHaveLength(1);
});

test('pg-boss runs the job when two servers start together', async () => {
  const { aReader, both, inbox } = await twoServersOnMondayMorning();
  await aReader();

  const jobs = await Promise.all(both.map(startJob));
  onTestFinished(async () => void (await Promise.all(jobs.map((job) => job.stop()))));

  await expect.poll(() => inbox.length, { timeout: 30_000 }).toBe(1);
});
