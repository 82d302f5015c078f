import type { Entitlement } from '@predictions/core';
import { aSubscription } from '@predictions/core/test/support/subscriptions';
import { setEntitlement } from '@predictions/dev-server/entitlement-routes';

import type { TestServer } from './test-server';

/** A fresh user who has this entitlement. */
export async function signInSubscriber(
  server: TestServer,
  entitlement: Entitlement = aSubscription(),
) {
  const user = await server.signIn();
  await setEntitlement(server.services, user.accountId, entitlement);

  return user;
}
