import {
  type KnownEntitlement,
  knownEntitlementSchema,
  type UnverifiedPurchase,
  unverifiedPurchaseSchema,
} from '@predictions/core';
import { z } from 'zod';

import type { LocalValue } from '../../data/local-values';

/** Null until the server has answered for this account on this phone. */
export const KNOWN_ENTITLEMENT: LocalValue<KnownEntitlement | null> = {
  key: 'billing.known-entitlement',
  schema: knownEntitlementSchema,
  fallback: null,
};

export const UNVERIFIED_PURCHASE: LocalValue<UnverifiedPurchase | null> = {
  key: 'billing.unverified-purchase',
  schema: unverifiedPurchaseSchema,
  fallback: null,
};

export const HAS_SEEN_PAYWALL: LocalValue<boolean> = {
  key: 'billing.has-seen-paywall',
  schema: z.boolean(),
  fallback: false,
};
