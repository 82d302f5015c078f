import { sql } from 'kysely';

import type { Services } from '../../services';
import type { Channel, Delivery } from '../tables';
import { sendReport } from './send-report';

const SENDS_AT_ONCE = 3;
/** The waits between attempts start at 15 minutes and double: 32 hours of email, 45 minutes of push. */
const MAX_ATTEMPTS: Record<Channel, number> = { email: 8, push: 3 };

/** Sends what is due on one channel, until nothing is or the server is stopping. */
export async function deliverReports(
  services: Services,
  channel: Channel,
  stopping?: AbortSignal,
): Promise<void> {
  async function deliverInTurn(): Promise<void> {
    while (!stopping?.aborted) {
      const delivery = await claimNext(services, channel);
      if (!delivery) return;

      await attempt(services, delivery);
    }
  }

  await Promise.all(Array.from({ length: SENDS_AT_ONCE }, deliverInTurn));
}

/**
 * Claims a delivery by moving it to the time of its retry. That hides it from other processes,
 * and covers this one dying as well as the send failing.
 */
function claimNext({ database, clock }: Services, channel: Channel): Promise<Delivery | undefined> {
  const now = new Date(clock.now());
  const next = database
    .selectFrom('reportDeliveries')
    .select('userId')
    .where('channel', '=', channel)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();

  return database
    .updateTable('reportDeliveries')
    .set({
      attempts: sql`attempts + 1`,
      dueAt: sql`case when attempts + 1 < ${MAX_ATTEMPTS[channel]}
        then ${now}::timestamptz + interval '15 minutes' * 2 ^ attempts end`,
    })
    .where('channel', '=', channel)
    .where('userId', '=', next)
    .returningAll()
    .executeTakeFirst();
}

async function attempt(services: Services, delivery: Delivery): Promise<void> {
  const { database, log, monitor } = services;
  const { userId, channel, monday, attempts, dueAt: retryAt } = delivery;

  try {
    await sendReport(services, delivery);
  } catch (err) {
    log.warn({ err, channel, attempts }, 'A weekly report was not sent');
    if (retryAt === null) monitor.reportError(err);
    return;
  }

  await database
    .updateTable('reportDeliveries')
    .set({ dueAt: null })
    .where((row) => row.and({ userId, channel, monday }))
    .execute();
}
