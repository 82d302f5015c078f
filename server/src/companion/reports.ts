import type { ReplyReport } from '@predictions/core';

import type { Services } from '../services';
import { withinDailyLimit } from './daily-limit';

/** Needs no subscription, since old replies can be read without one. */
export async function reportReply(
  services: Services,
  userId: string,
  report: ReplyReport,
): Promise<void> {
  const { database, clock, log } = services;
  // PostgreSQL's text cannot hold this character.
  const text = report.text.replaceAll('\0', '\uFFFD');

  await withinDailyLimit(services, { userId, kind: 'report' }, () =>
    database
      .insertInto('replyReports')
      .values({ userId, text, reportedAt: new Date(clock.now()) })
      .execute(),
  );
  log.info('A companion reply was reported');
}
