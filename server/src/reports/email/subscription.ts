import { randomUUID } from 'node:crypto';

import type { DeletionList } from '../../accounts/deletion-list';
import { withUserLocked } from '../../accounts/lock-user';
import type { Database } from '../../database/database';
import type { Services } from '../../services';

type Subscriber = { userId: string } | { unsubscribeToken: string };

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
export function subscribe(
  { database, deletionList }: Services,
  userId: string,
  address: string,
): Promise<void> {
  return withUserLocked(database, userId, async (transaction) => {
    await eraseForGood(transaction, deletionList, { userId });

    await transaction
      .insertInto('weeklyEmails')
      .values({ userId, address, unsubscribeToken: randomUUID() })
      .execute();
  });
}

/** Forgets the address. False when there was none. */
export function unsubscribe(
  { database, deletionList }: Services,
  subscriber: Subscriber,
): Promise<boolean> {
  return database
    .transaction()
    .execute((transaction) => eraseForGood(transaction, deletionList, subscriber));
}

async function eraseForGood(
  transaction: Database,
  deletionList: DeletionList,
  subscriber: Subscriber,
): Promise<boolean> {
  const erased = await eraseSubscription(transaction, subscriber);
  if (!erased) return false;

  await deletionList.add({ kind: 'weeklyEmail', id: erased.unsubscribeToken });
  return true;
}

export function eraseSubscription(
  transaction: Database,
  subscriber: Subscriber,
): Promise<{ unsubscribeToken: string } | undefined> {
  return transaction
    .deleteFrom('weeklyEmails')
    .where((row) => row.and(subscriber))
    .returning('unsubscribeToken')
    .executeTakeFirst();
}
