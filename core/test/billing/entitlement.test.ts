import { expect, test } from 'vitest';

import { type Entitlement, entitlementAllows, NO_ENTITLEMENT, toIsoTime } from '../../src';
import { anExpiredSubscription, aSubscription } from '../support/subscriptions';
import { NOW } from '../support/worries';

const EVERYTHING = ['journal', 'newWorry', 'chat', 'program'] as const;

function allowedBy(entitlement: Entitlement) {
  return EVERYTHING.filter((feature) => entitlementAllows(entitlement, feature, NOW));
}

test.each([
  ['a trial', aSubscription({ status: 'trial' })],
  ['an active subscription', aSubscription()],
  ['a cancelled subscription that is paid up', aSubscription({ renewal: 'cancelled' })],
  ['a grace period', aSubscription({ renewal: 'payment_failed' })],
])('%s allows everything', (_name, entitlement) => {
  expect(allowedBy(entitlement)).toEqual(EVERYTHING);
});

test.each([
  ['an expired subscription', anExpiredSubscription()],
  [
    'a refund before the paid period ends',
    aSubscription({ status: 'expired', renewal: 'refunded' }),
  ],
  ['a subscription at the moment of its expiry', aSubscription({ expiresAt: toIsoTime(NOW) })],
])('%s leaves only the journal open', (_name, entitlement) => {
  expect(allowedBy(entitlement)).toEqual(['journal']);
});

test('never having subscribed allows nothing', () => {
  expect(allowedBy(NO_ENTITLEMENT)).toEqual([]);
});
