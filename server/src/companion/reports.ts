import type { ReplyReport } from '@predictions/core';

import { withUserLocked } from '../accounts/lock-user';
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
  const row = { userId, text, reportedAt: new Date(clock.now()) };

  await withinDailyLimit(services, { userId, kind: 'report' }, () =>
    withUserLocked(database, userId, (transaction) =>
      transaction.insertInto('replyReports').values(row).execute(),
    ),
  );
  log.info('A companion reply was reported');
}
