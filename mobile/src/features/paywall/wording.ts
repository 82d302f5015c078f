import { PLANS, type Subscription } from '@predictions/core';

import type { PlanOffer } from '../../device/store-offers';

/** Such as "$39.99 a year". */
export function pricePhrase({ price, productId }: PlanOffer): string {
  return `${price} a ${PLANS[productId].period}`;
}

export function termsSentence(offer: PlanOffer): string {
  const price = `${pricePhrase(offer)} until you cancel.`;

  return offer.trialLength === null ? price : `Free for ${offer.trialLength}, then ${price}`;
}

/** Where a subscription stands. `date` is its expiry, written out. */
export function standingSentence({ status, renewal }: Subscription, date: string): string {
  const hasEnded = status === 'expired';

  switch (renewal) {
    case 'refunded':
      return 'Refunded';
    case 'paused':
      return 'Paused';
    case 'payment_failed':
      return hasEnded
        ? "On hold, because a payment didn't go through"
        : `A payment didn't go through. Everything stays open until ${date}`;
    case 'cancelled':
      return hasEnded ? `Ended on ${date}` : `Cancelled. Everything stays open until ${date}`;
    case 'automatic':
      if (hasEnded) return `Ended on ${date}`;
      return status === 'trial' ? `Free trial. First payment on ${date}` : `Renews on ${date}`;
  }
}
