import { useState } from 'react';

import type { PlanOffer } from '../../device/store-offers';
import { showToast } from '../../ui/toast';
import type { PurchaseResult } from './billing';
import { useBilling } from './billing-provider';

const MESSAGES: Partial<Record<PurchaseResult, string>> = {
  cancelled: "That was cancelled. You weren't charged.",
  pending: 'Waiting for the payment to be approved. The app will unlock by itself.',
  offline: "You're offline. Connect to the internet and try again.",
  failed: "The store couldn't finish that. Please try again. You won't be charged twice.",
  nothingToRestore: 'This store account has no running subscription to restore.',
  refused: "We couldn't confirm that purchase. If you were charged, try Restore in a little while.",
};

type Action = 'buy' | 'restore';

interface Purchase {
  busyWith: Action | null;
  /** The store is waiting for an approval or a payment. */
  isPending: boolean;
  buy(offer: PlanOffer): void;
  restore(): void;
}

export function usePurchase(): Purchase {
  const billing = useBilling();
  const [busyWith, setBusyWith] = useState<Action | null>(null);
  const [isPending, setIsPending] = useState(false);

  async function follow(action: Action, attempt: Promise<PurchaseResult>): Promise<void> {
    setBusyWith(action);
    const result = await attempt;
    setBusyWith(null);
    setIsPending(result === 'pending');

    const message = MESSAGES[result];
    if (message) showToast(message);
  }

  return {
    busyWith,
    isPending,
    buy: (offer) => void follow('buy', billing.buy(offer)),
    restore: () => void follow('restore', billing.restore()),
  };
}
