import type { Entitlement } from '@predictions/core';
import type { Account } from '@predictions/mobile/src/data/account';
import type { Clock } from '@predictions/mobile/src/device/clock';
import {
  KNOWN_ENTITLEMENT,
  UNVERIFIED_PURCHASE,
} from '@predictions/mobile/src/features/paywall/remembered';

/** Gives the account this entitlement, on the dev server and on this phone. */
export async function setEntitlement(
  { api, local, session }: Account,
  clock: Clock,
  entitlement: Entitlement,
): Promise<void> {
  const { accountId } = session.state.getState();
  await api.request({ method: 'PUT', path: `/dev/entitlements/${accountId}`, body: entitlement });

  local.remove(UNVERIFIED_PURCHASE);
  local.set(KNOWN_ENTITLEMENT, { entitlement, heardAt: clock.now() });
}
