import { MAX_MESSAGES_PER_DAY } from '@predictions/core';
import { DateTime } from 'luxon';

import { withUserLocked } from '../accounts/lock-user';
import { RefusalError } from '../http/refusal';
import type { Services } from '../services';
import type { UsageKind } from './tables';

interface Use {
  userId: string;
  kind: UsageKind;
}

const DAILY_LIMITS: Record<UsageKind, number> = {
  message: MAX_MESSAGES_PER_DAY,
  lesson: 8,
  report: MAX_MESSAGES_PER_DAY,
};

/**
 * Counts a use before the work starts, so that parallel requests cannot pass the limit, and gives
 * it back if the work fails. The work is told how many uses are left.
 */
export async function withinDailyLimit<Result>(
  services: Services,
  use: Use,
  work: (usesLeft: number) => Promise<Result>,
): Promise<Result> {
  const { day, used } = await countUse(services, use);

  try {
    return await work(DAILY_LIMITS[use.kind] - used);
  } catch (error) {
    await services.database
      .updateTable('companionUsage')
      .set((row) => ({ used: row('used', '-', 1) }))
      .where((row) => row.and({ ...use, day }))
      .execute();
    throw error;
  }
}

function countUse({ database, clock }: Services, use: Use): Promise<{ day: string; used: number }> {
  return withUserLocked(database, use.userId, async (transaction, { timeZone }) => {
    const today = DateTime.fromMillis(clock.now(), { zone: timeZone }).toFormat('yyyy-MM-dd');

    // The day never moves back, or switching time zones would start the count over each time.
    const current = await transaction
      .selectFrom('companionUsage')
      .select(['day', 'used'])
      .where((row) => row.and(use))
      .where('day', '>=', today)
      .executeTakeFirst();
    const count = { day: current?.day ?? today, used: (current?.used ?? 0) + 1 };

    const limit = DAILY_LIMITS[use.kind];
    if (count.used > limit) {
      throw new RefusalError(429, 'daily_limit', `The limit is ${limit} ${use.kind}s a day.`);
    }

    await transaction
      .insertInto('companionUsage')
      .values({ ...use, ...count })
      .onConflict((conflict) => conflict.columns(['userId', 'kind']).doUpdateSet(count))
      .execute();
    return count;
  });
}
