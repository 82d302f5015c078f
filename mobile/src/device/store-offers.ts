import { countOf, isProductId, type ProductId } from '@predictions/core';
import type { ProductSubscription, SubscriptionOffer } from 'expo-iap';

/** A plan as the store would sell it to this person. */
export interface PlanOffer {
  productId: ProductId;
  /** For each period after any trial, in the store's own words, such as "39,99 €". */
  price: string;
  /** Such as "1 week". Null when this person has no trial left. */
  trialLength: string | null;
  /** How Google Play names the offer. */
  offerToken?: string;
}

/** Null for a product that the store will not sell. */
export function planOfferOf(product: ProductSubscription, mayHaveTrial: boolean): PlanOffer | null {
  if (!isProductId(product.id)) return null;

  const offers = product.subscriptionOffers ?? [];
  const productId = product.id;

  if (product.platform === 'ios') {
    const trial = offers.find((offer) => offer.type === 'introductory' && isFree(offer));

    return {
      productId,
      price: product.displayPrice,
      trialLength: mayHaveTrial ? lengthOf(trial) : null,
    };
  }

  // On Play the product's own price is that of its first phase, which for a trial is "Free".
  const trial = offers.find(isFree);
  const offer = trial ?? offers.find(isBasePlan);
  const price = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1)?.formattedPrice;
  if (!offer?.offerTokenAndroid || !price) return null;

  return { productId, price, trialLength: lengthOf(trial), offerToken: offer.offerTokenAndroid };
}

function isFree({ paymentMode }: SubscriptionOffer): boolean {
  return paymentMode === 'free-trial';
}

function isBasePlan({ pricingPhasesAndroid }: SubscriptionOffer): boolean {
  return pricingPhasesAndroid?.pricingPhaseList.length === 1;
}

function lengthOf(trial: SubscriptionOffer | undefined): string | null {
  if (!trial?.period) return null;

  const { value, unit } = trial.period;
  return countOf(value * (trial.periodCount ?? 1), unit, `${unit}s`);
}
