import { randomToken } from '../../accounts/tokens';
import type { Database } from '../../database/database';

export function findSubscription(
  database: Database,
  userId: string,
): Promise<{ address: string; unsubscribeToken: string } | undefined> {
  return database
    .selectFrom('weeklyEmails')
    .select(['address', 'unsubscribeToken'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** The token is new each time, so that mail to an old address cannot stop mail to this one. */
export async function subscribe(
  database: Database,
  userId: string,
  address: string,
): Promise<void> {
  const subscription = { address, unsubscribeToken: randomToken() };

  await database
    .insertInto('weeklyEmails')
    .values({ userId, ...subscription })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(subscription))
    .execute();
}

/** Forgets the address. */
export async function unsubscribe(
  database: Database,
  who: { userId: string } | { unsubscribeToken: string },
): Promise<void> {
  await database
    .deleteFrom('weeklyEmails')
    .where((row) => row.and(who))
    .execute();
}
