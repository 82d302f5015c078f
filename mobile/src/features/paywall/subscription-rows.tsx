import { PLANS } from '@predictions/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../shell/account';
import { useDateFormat } from '../../shell/use-date-format';
import { useLocalValue } from '../../shell/use-local-value';
import { ListRow } from '../../ui/list';
import { UNVERIFIED_PURCHASE } from './remembered';
import { useAllows } from './use-allows';
import { useManageSubscription, useSubscription } from './use-subscription';
import { standingSentence } from './wording';

/** For a list in Settings. */
export function SubscriptionRows(): ReactNode {
  const plan = usePlanSummary();
  const isSubscribed = useAllows('newWorry');
  const manageSubscription = useManageSubscription();

  return (
    <>
      {plan && <ListRow icon="leaf-outline" {...plan} />}
      {plan && (
        <ListRow icon="card-outline" title="Manage subscription" onPress={manageSubscription} />
      )}
      {!isSubscribed && (
        <ListRow
          icon="lock-open-outline"
          title="See plans"
          detail="Subscribe, or restore a purchase"
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </>
  );
}

function usePlanSummary(): { title: string; detail: string } | null {
  const subscription = useSubscription();
  const unverified = useLocalValue(useAccount().local, UNVERIFIED_PURCHASE);
  const formatDate = useDateFormat('date');

  if (unverified) {
    return { title: `${PLANS[unverified.productId].name} plan`, detail: 'Being confirmed' };
  }
  if (!subscription) return null;

  return {
    title: `${PLANS[subscription.productId].name} plan`,
    detail: standingSentence(subscription, formatDate(Date.parse(subscription.expiresAt))),
  };
}
