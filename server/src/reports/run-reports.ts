import type { Services } from '../services';
import { forgetExpiredCodes } from './email/codes';
import { forgetOldSends } from './email/send-limit';
import { readReceipts } from './push/receipts';
import { deliverReports } from './weekly/deliver-reports';
import { queueReports } from './weekly/queue-reports';

/**
 * One run of the job. Runs can overlap, and whatever one fails to do is left for the next.
 * It never rejects, because pg-boss would store the error, whose message can quote an address.
 */
export async function runReports(services: Services, stopping?: AbortSignal): Promise<void> {
  const { database, clock, log, monitor } = services;

  function report(err: unknown): void {
    log.error({ err }, 'A step of the reports job failed');
    monitor.reportError(err);
  }

  await queueReports(database, clock.now()).catch(report);
  await Promise.all([
    deliverReports(services, 'email', stopping).catch(report),
    deliverReports(services, 'push', stopping).catch(report),
  ]);
  await readReceipts(services).catch(report);
  await forgetExpiredCodes(database, clock.now()).catch(report);
  await forgetOldSends(database, clock.now()).catch(report);
}
