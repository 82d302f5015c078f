import { expect, test } from 'vitest';

import { syncStatusOf } from '../../src/features/settings/sync-status';

const SYNCED = {
  running: false,
  waiting: 0,
  remaining: 0,
  refused: [],
  lastSyncedAt: 1,
  isOnline: true,
  session: 'connected',
  key: 'ready',
};

function statusWith(facts) {
  return syncStatusOf({ ...SYNCED, ...facts }, () => 'at noon');
}

test.each([
  [{}, 'Everything is synced'],
  [{ waiting: 1 }, '1 change waiting'],
  [{ remaining: 40 }, '40 records still to fetch'],
  [{ lastSyncedAt: null }, 'Not synced yet'],
  [{ session: 'needsSignIn' }, 'Sync is paused'],
  [{ refused: [{ kind: 'worry' }] }, '1 record is only on this phone'],
])('with %j the status is "%s"', (facts, title) => {
  expect(statusWith(facts).title).toBe(title);
});

test.each([
  [{ isOnline: false }, "when you're back online"],
  [{ session: 'needsSignIn' }, 'Sign in again'],
  [{ key: 'missing' }, 'recovery code'],
  [{ running: true }, 'Syncing now'],
  [{}, 'keep trying'],
])('a change that waits with %j is explained by "%s"', (facts, explanation) => {
  expect(statusWith({ waiting: 1, ...facts }).detail).toContain(explanation);
});
