import type { StoreId } from '@predictions/core';

import type { Database } from '../database/database';
import type { VerifiedPurchase } from './receipt-verifier';
import type { EntitlementRow } from './tables';

export function rowsOf(database: Database, userId: string): Promise<EntitlementRow[]> {
  return database.selectFrom('entitlements').selectAll().where('userId', '=', userId).execute();
}

export async function ownerOf(
  database: Database,
  store: StoreId,
  purchaseId: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('entitlements')
    .select('userId')
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .executeTakeFirst();

  return row?.userId;
}

/** Gives the purchase to this account, taking it and the one that it replaces from any other. */
export async function assignPurchase(
  database: Database,
  userId: string,
  purchase: VerifiedPurchase,
  askedAt: number,
): Promise<void> {
  await database
    .insertInto('entitlements')
    .values({ ...columnsOf(purchase, askedAt), userId })
    .onConflict((conflict) => conflict.columns(['store', 'purchaseId']).doUpdateSet({ userId }))
    .execute();

  await updatePurchase(database, purchase, askedAt);

  if (purchase.replaces === undefined) return;
  await database
    .deleteFrom('entitlements')
    .where('store', '=', purchase.subscription.store)
    .where('purchaseId', '=', purchase.replaces)
    .execute();
}

/** A slow answer to an earlier question never overwrites the answer to a later one. */
export async function updatePurchase(
  database: Database,
  purchase: VerifiedPurchase,
  askedAt: number,
): Promise<void> {
  const columns = columnsOf(purchase, askedAt);

  await database
    .updateTable('entitlements')
    .set(columns)
    .where('store', '=', columns.store)
    .where('purchaseId', '=', columns.purchaseId)
    .where('checkedAt', '<=', columns.checkedAt)
    .execute();
}

function columnsOf(
  { id, subscription }: VerifiedPurchase,
  askedAt: number,
): Omit<EntitlementRow, 'userId'> {
  return {
    ...subscription,
    purchaseId: id,
    expiresAt: new Date(subscription.expiresAt),
    checkedAt: new Date(askedAt),
  };
}
