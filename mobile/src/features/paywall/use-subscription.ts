import type { Entitlement, Subscription } from '@predictions/core';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { useOpenLink } from '../../shell/use-open-link';
import { KNOWN_ENTITLEMENT } from './remembered';
import { STORES } from './stores';

/** The server's last answer, if it has given one on this phone. */
export function useKnownEntitlement(): Entitlement | undefined {
  return useLocalValue(useAccount().local, KNOWN_ENTITLEMENT)?.entitlement;
}

/** The subscription as the server last described it, for showing. `useAllows` decides access. */
export function useSubscription(): Subscription | null {
  const entitlement = useKnownEntitlement();

  return entitlement && entitlement.status !== 'none' ? entitlement : null;
}

/** Gives a function that opens the store which bills this account. It may not be this phone's. */
export function useManageSubscription(): () => void {
  const { store } = useServices();
  const subscription = useSubscription();
  const openLink = useOpenLink();

  return () => openLink(STORES[subscription?.store ?? store.id].subscriptionsUrl);
}
