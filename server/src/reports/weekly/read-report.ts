import { lastWeek, type WeeklyReport, weeklyReport } from '@predictions/core';
import type { NotNull } from 'kysely';
import { DateTime } from 'luxon';

import type { Database } from '../../database/database';
import type { Delivery } from '../tables';

/** The week before that Monday, from the synced numbers. No ciphertext is read. */
export async function readReport(
  database: Database,
  { userId, monday }: Delivery,
  zone: string,
): Promise<WeeklyReport> {
  const week = lastWeek(DateTime.fromISO(monday, { zone }).toMillis(), zone);
  const start = new Date(week.start);

  const rows = await database
    .selectFrom('worries')
    .select(['id', 'category', 'probability', 'createdAt', 'deadline', 'outcome', 'resolvedAt'])
    .where((row) => row.and({ userId, deleted: false }))
    .where((row) => row('createdAt', '>=', start).or('resolvedAt', '>=', start))
    .$narrowType<Record<'category' | 'probability' | 'createdAt' | 'deadline', NotNull>>()
    .execute();

  const worries = rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.getTime(),
    deadline: row.deadline.getTime(),
    resolvedAt: row.resolvedAt?.getTime() ?? null,
  }));
  return weeklyReport(worries, week, zone);
}
