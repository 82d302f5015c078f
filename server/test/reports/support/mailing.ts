import { randomUUID } from 'node:crypto';

import { runJob } from '../../../src/job/run-job';
import { aWorryRow } from '../../support/rows';
import { scratchDatabase } from '../../support/scratch';
import { serverForThisTest } from '../../support/test-server';
import type { TestUser } from '../../support/test-user';
import { startMailServer } from './mail-server';

/** The Monday after the week in which `aWorryRow` is created. */
export const MONDAY_MORNING = '2027-03-08T08:00Z';

export const anAddress = () => `${randomUUID()}@example.com`;
export const aPushToken = () => `ExponentPushToken[${randomUUID()}]`;

export function askForCode(user: TestUser, address = anAddress()) {
  return user.request('POST', '/weekly-email/code', { address });
}

export function typeCode(user: TestUser, code: string) {
  return user.request('PUT', '/weekly-email', { code });
}

export async function addressOf(user: TestUser) {
  return (await user.request('GET', '/weekly-email')).json().address;
}

/** A server that sends real mail. It has a database to itself, since the job serves every account. */
export async function aMailingServer() {
  const mail = await startMailServer();
  const databaseUrl = await scratchDatabase();
  const server = await serverForThisTest({ databaseUrl, mailer: mail.mailer });

  /** Someone with the email on and a push token, who logged a worry last week. */
  async function aReader({ timeZone = 'UTC', changes = [aWorryRow()] } = {}) {
    const user = await server.signIn();
    const [address, token] = [anAddress(), aPushToken()];

    await user.sync({ changes, timeZone });
    await user.request('PUT', '/push-token', { token });
    await askForCode(user, address);
    await typeCode(user, mail.lastCode());
    mail.inbox.length = 0;
    mail.recipientsTried.length = 0;

    return { ...user, address, token };
  }

  async function runJobAt(...times: (string | number)[]) {
    for (const time of times) {
      server.services.clock.moveTo(new Date(time).getTime());
      await runJob(server.services);
    }
  }

  const pushes = server.services.pushSender.sent;
  return { ...server, ...mail, databaseUrl, pushes, aReader, runJobAt };
}
