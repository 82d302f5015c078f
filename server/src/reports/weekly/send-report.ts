import { DEFAULT_PREFERENCES, type WeeklyReport } from '@predictions/core';

import type { Services } from '../../services';
import { findSubscription } from '../email/subscription';
import { UNSUBSCRIBE_PATH } from '../email/unsubscribe-routes';
import type { Push } from '../push/push-sender';
import { pushToPhones } from '../push/tokens';
import type { Delivery } from '../tables';
import { readReport } from './read-report';
import { reportMail } from './report-mail';

const REPORT_PUSH: Push = {
  message: 'Your weekly report is ready',
  destination: { screen: 'weekly' },
};

/** Reads everything afresh, so that a retry heeds whatever was switched off in the meantime. */
export async function sendReport(services: Services, delivery: Delivery): Promise<void> {
  const user = await services.database
    .selectFrom('users')
    .select(['id', 'timeZone', 'preferences'])
    .where('id', '=', delivery.userId)
    .executeTakeFirst();
  if (!user) return;

  const report = await readReport(services.database, delivery, user.timeZone);
  if (report.isQuiet) return;

  if (delivery.channel === 'email') return emailReport(services, user, report);

  const { remindersEnabled } = { ...DEFAULT_PREFERENCES, ...user.preferences };
  if (remindersEnabled) await pushToPhones(services, user.id, REPORT_PUSH);
}

async function emailReport(
  { database, mailer, publicUrl, log }: Services,
  { id, timeZone }: { id: string; timeZone: string },
  report: WeeklyReport,
): Promise<void> {
  const subscription = await findSubscription(database, id);
  if (!subscription) return;

  const { address, unsubscribeToken } = subscription;
  const unsubscribeUrl = publicUrl + UNSUBSCRIBE_PATH + unsubscribeToken;

  const result = await mailer.send(reportMail(report, { address, timeZone, unsubscribeUrl }));
  if (result === 'addressRefused') log.warn("A weekly report's address was refused");
}
