import type { Subscription } from '@predictions/core';

/** One row for each purchase, which is what keeps a purchase to one account at a time. */
export interface EntitlementRow extends Omit<Subscription, 'expiresAt'> {
  purchaseId: string;
  userId: string;
  expiresAt: Date;
  /** When the store was asked for what this row says. */
  checkedAt: Date;
}

export interface BillingTables {
  entitlements: EntitlementRow;
}
