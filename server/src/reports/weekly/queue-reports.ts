import { DateTime } from 'luxon';

import type { Database } from '../../database/database';
import type { Channel } from '../tables';

const MONDAY = 1;
const FIRST_HOUR = 8;
/** A server that was down in the morning catches up until this hour, and not into the night. */
const LAST_HOUR = 20;

const RECIPIENTS = { email: 'weeklyEmails', push: 'pushTokens' } as const;

/** Queues this week's report for everyone whose Monday morning has come. Safe to repeat. */
export async function queueReports(database: Database, now: number): Promise<void> {
  const zones = await database.selectFrom('users').select('timeZone').distinct().execute();

  for (const { timeZone } of zones) {
    const there = DateTime.fromMillis(now, { zone: timeZone });
    if (there.weekday !== MONDAY || there.hour < FIRST_HOUR || there.hour > LAST_HOUR) continue;

    await queueInZone(database, 'email', timeZone, there);
    await queueInZone(database, 'push', timeZone, there);
  }
}

async function queueInZone(
  database: Database,
  channel: Channel,
  timeZone: string,
  now: DateTime,
): Promise<void> {
  // A date and not a moment, so that someone who flies west that day gets no second report.
  const monday = now.toFormat('yyyy-MM-dd');
  const fresh = { monday, attempts: 0, dueAt: now.toJSDate() };

  const alreadyQueued = database
    .selectFrom('reportDeliveries')
    .select('userId')
    .where((row) => row.and({ channel, monday }));
  const owed = database.selectFrom(RECIPIENTS[channel]).select('userId').except(alreadyQueued);

  const recipients = database
    .selectFrom('users')
    .select(({ val }) => [
      'id',
      val(channel).as('channel'),
      val(fresh.monday).as('monday'),
      val(fresh.attempts).as('attempts'),
      val(fresh.dueAt).as('dueAt'),
    ])
    .where('timeZone', '=', timeZone)
    .where('id', 'in', owed)
    // Two processes lock in the same order, and pass over an account that is being deleted.
    .orderBy('id')
    .forKeyShare();

  await database
    .insertInto('reportDeliveries')
    .columns(['userId', 'channel', 'monday', 'attempts', 'dueAt'])
    .expression(recipients)
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'channel'])
        .doUpdateSet(fresh)
        .where('reportDeliveries.monday', '<', monday),
    )
    .execute();
}
