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
  const ready = zones.map(({ timeZone }) => timeZone).filter((zone) => isMondayDaytime(now, zone));
  if (ready.length === 0) return;

  await queueInZones(database, 'email', ready, now);
  await queueInZones(database, 'push', ready, now);
}

function isMondayDaytime(now: number, zone: string): boolean {
  const { weekday, hour } = DateTime.fromMillis(now, { zone });

  return weekday === MONDAY && hour >= FIRST_HOUR && hour <= LAST_HOUR;
}

/** It is the same Monday in all of these zones. */
async function queueInZones(
  database: Database,
  channel: Channel,
  zones: string[],
  now: number,
): Promise<void> {
  // A date and not a moment, so that someone who flies west that day gets no second report.
  const monday = DateTime.fromMillis(now, { zone: zones[0] }).toFormat('yyyy-MM-dd');
  const fresh = { monday, attempts: 0, dueAt: new Date(now) };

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
    .where('timeZone', 'in', zones)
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
