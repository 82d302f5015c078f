import { entitlementAllows, entitlementOnPhone, type Feature } from '@predictions/core';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { useNow } from '../../shell/use-time';
import { KNOWN_ENTITLEMENT, UNVERIFIED_PURCHASE } from './remembered';

export function useAllows(feature: Feature): boolean {
  const { local } = useAccount();
  const known = useLocalValue(local, KNOWN_ENTITLEMENT);
  const unverified = useLocalValue(local, UNVERIFIED_PURCHASE);
  const now = useNow();

  return entitlementAllows(entitlementOnPhone(known, unverified, now), feature, now);
}
