import { randomUUID } from 'node:crypto';

import type { TestUser } from '../../support/test-user';

/** The stand-in store takes it for a trial that starts now and lasts a week. */
export function aReceipt() {
  return `predictions.weekly trial ${randomUUID()}`;
}

export function showReceipt(user: TestUser, receipt = aReceipt()) {
  return user.request('POST', '/purchases', { store: 'apple', receipt });
}

export async function statusOf(user: TestUser) {
  return (await user.request('GET', '/entitlement')).json().status;
}
