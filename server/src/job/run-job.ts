import { retryRevocations } from '../accounts/apple-revocations';
import { forgetExpiredCodes } from '../reports/email/codes';
import { forgetOldSends } from '../reports/email/send-limit';
import { readReceipts } from '../reports/push/receipts';
import { deliverReports } from '../reports/weekly/deliver-reports';
import { queueReports } from '../reports/weekly/queue-reports';
import type { Services } from '../services';

/**
 * Everything that the server does unasked. Runs can overlap, and what one fails to do is left for
 * the next. It never rejects: pg-boss would store the error, whose message can quote an address.
 */
export async function runJob(services: Services, stopping?: AbortSignal): Promise<void> {
  const { database, clock, log, monitor } = services;

  function report(err: unknown): void {
    log.error({ err }, 'A step of the job failed');
    monitor.reportError(err);
  }

  await forgetExpiredCodes(database, clock.now()).catch(report);
  await forgetOldSends(database, clock.now()).catch(report);
  await queueReports(database, clock.now()).catch(report);

  // Side by side, so that one slow service holds up no other.
  await Promise.all([
    deliverReports(services, 'email', stopping).catch(report),
    deliverReports(services, 'push', stopping).catch(report),
    retryRevocations(services, stopping).catch(report),
  ]);
  await readReceipts(services).catch(report);
}
