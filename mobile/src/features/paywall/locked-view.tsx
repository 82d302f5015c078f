import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useAccount } from '../../shell/account';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { LockReason } from './lock-reason';
import { HAS_SEEN_PAYWALL } from './remembered';
import { useOffers } from './use-offers';
import { useKnownEntitlement } from './use-subscription';

export function LockedView(): ReactNode {
  const offers = useOffers().offers ?? [];
  const isTrialUsed = offers.length > 0 && offers.every((offer) => offer.trialLength === null);

  useFirstPaywall();

  return (
    <Screen
      footer={<Button label={isTrialUsed ? 'Subscribe' : 'Start trial'} onPress={openPaywall} />}
    >
      <LockReason />
      <EmptyState
        icon="leaf-outline"
        title="Ready when you are"
        message="Your journal opens with a subscription. What you've written is kept."
      />
    </Screen>
  );
}

function openPaywall(): void {
  router.navigate('/paywall');
}

/** Opens the paywall unasked just once, and only on the server's word that there is no subscription. */
function useFirstPaywall(): void {
  const { local } = useAccount();
  const save = useSave();
  const status = useKnownEntitlement()?.status;

  useFocusEffect(
    useCallback(() => {
      if (status !== 'none' || local.get(HAS_SEEN_PAYWALL)) return;

      if (save(() => local.set(HAS_SEEN_PAYWALL, true))) openPaywall();
    }, [status, local, save]),
  );
}
