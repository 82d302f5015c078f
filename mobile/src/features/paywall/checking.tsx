import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { Loading } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useBilling } from './billing-provider';
import { useKnownEntitlement } from './use-subscription';

/**
 * Whether a lock would be only this phone's guess, which the server may yet correct. That is so on
 * a new phone, and on one that has not heard of the latest renewal.
 */
export function useIsLockInDoubt(): boolean {
  const status = useKnownEntitlement()?.status;
  const { hasCheckFailed } = useStore(useBilling().state);

  return status !== 'none' && status !== 'expired' && !hasCheckFailed;
}

export function CheckingSubscription(): ReactNode {
  const billing = useBilling();

  useEffect(() => void billing.check(), [billing]);

  return (
    <Screen>
      <Loading message="Checking your subscription" />
    </Screen>
  );
}
