import { expect, test } from 'vitest';

import {
  DAY,
  entitlementOnPhone,
  isRunning,
  NO_ENTITLEMENT,
  toIsoTime,
  type UnverifiedPurchase,
} from '../../src';
import { anExpiredSubscription, aSubscription } from '../support/subscriptions';
import { NOW } from '../support/worries';

const JUST_BOUGHT: UnverifiedPurchase = {
  store: 'apple',
  productId: 'predictions.weekly',
  receipt: 'receipt',
  confirmedAt: NOW,
};

test('the last known subscription holds for three days past its expiry', () => {
  const known = { entitlement: aSubscription({ expiresAt: toIsoTime(NOW) }), heardAt: NOW - DAY };

  expect(entitlementOnPhone(known, null, NOW)).toMatchObject({
    expiresAt: toIsoTime(NOW + 3 * DAY),
  });
});

test('a subscription that the server called expired gets no leeway', () => {
  const known = { entitlement: anExpiredSubscription({ expiresAt: toIsoTime(NOW) }), heardAt: NOW };

  expect(isRunning(entitlementOnPhone(known, null, NOW), NOW)).toBe(false);
});

test('a phone whose clock is a month ahead believes the server', () => {
  const entitlement = aSubscription({ expiresAt: toIsoTime(NOW - 30 * DAY) });

  expect(isRunning(entitlementOnPhone({ entitlement, heardAt: NOW }, null, NOW), NOW)).toBe(true);
});

test.each([
  ['before the server has ever answered', null],
  ['for someone new', { entitlement: NO_ENTITLEMENT, heardAt: NOW }],
  ['after an earlier subscription ended', { entitlement: anExpiredSubscription(), heardAt: NOW }],
])('an unverified purchase counts for three days %s', (_name, known) => {
  expect(entitlementOnPhone(known, JUST_BOUGHT, NOW)).toMatchObject({
    status: 'active',
    expiresAt: toIsoTime(NOW + 3 * DAY),
  });
});

test('an unverified purchase never shortens a running subscription', () => {
  const known = { entitlement: aSubscription(), heardAt: NOW };
  const later = NOW + 10 * DAY;

  expect(isRunning(entitlementOnPhone(known, JUST_BOUGHT, later), later)).toBe(true);
});
