import { expect, test } from 'vitest';

import { planOfferOf } from '../../src/device/store-offers';

const FREE_WEEK = {
  type: 'introductory',
  paymentMode: 'free-trial',
  period: { value: 1, unit: 'week' },
  periodCount: 1,
};

function onApple(subscriptionOffers) {
  return { platform: 'ios', id: 'predictions.annual', displayPrice: '39,99 €', subscriptionOffers };
}

function onPlay(subscriptionOffers) {
  return {
    platform: 'android',
    id: 'predictions.annual',
    displayPrice: 'Free',
    subscriptionOffers,
  };
}

function aPlayOffer(offerTokenAndroid, prices) {
  const pricingPhaseList = prices.map((formattedPrice) => ({ formattedPrice }));

  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

const BASE_PLAN = aPlayOffer('base', ['39,99 €']);

test.each([
  ['1 week', FREE_WEEK],
  ['3 days', { ...FREE_WEEK, period: { value: 3, unit: 'day' } }],
])("Apple's trial of %s is offered with the price that follows it", (trialLength, trial) => {
  expect(planOfferOf(onApple([trial]), true)).toMatchObject({ price: '39,99 €', trialLength });
});

test.each([
  ['to someone who has had one', FREE_WEEK, false],
  ['for a discount that is not free', { ...FREE_WEEK, paymentMode: 'pay-up-front' }, true],
  ['for a promotion that must be asked for', { ...FREE_WEEK, type: 'promotional' }, true],
])('no trial is promised %s', (_name, offer, isEligible) => {
  expect(planOfferOf(onApple([offer]), isEligible).trialLength).toBeNull();
});

test("Play's trial is offered with the price that follows it", () => {
  const trial = { ...FREE_WEEK, ...aPlayOffer('trial', ['Free', '39,99 €']) };

  expect(planOfferOf(onPlay([BASE_PLAN, trial]), true)).toMatchObject({
    price: '39,99 €',
    trialLength: '1 week',
    offerToken: 'trial',
  });
});

test("Play's base plan is sold when it lists no trial", () => {
  expect(planOfferOf(onPlay([BASE_PLAN]), true)).toMatchObject({
    trialLength: null,
    offerToken: 'base',
  });
});

test('a plan that Play will not sell is left out', () => {
  expect(planOfferOf(onPlay([]), true)).toBeNull();
});
