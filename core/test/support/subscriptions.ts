import type { Subscription } from '../../src/billing';

/** By default it is active for longer than any test's clock runs. */
export function aSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    status: 'active',
    renewal: 'automatic',
    store: 'apple',
    productId: 'predictions.annual',
    expiresAt: '2100-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function anExpiredSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return aSubscription({
    status: 'expired',
    renewal: 'cancelled',
    expiresAt: '2025-06-01T12:00:00.000Z',
    ...overrides,
  });
}
