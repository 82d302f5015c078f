import { DAY } from '@predictions/core';

import type { Database } from '../database/database';
import type { Services } from '../services';

// The token is a trace of a deleted account, so it is not kept for as long as it takes.
const RETRIED_FOR = DAY;

/** In the deletion's own transaction, so that a process that dies cannot lose the token. */
export async function queueRevocation(
  transaction: Database,
  token: string,
  now: number,
): Promise<void> {
  await transaction
    .insertInto('appleRevocations')
    .values({ token, giveUpAt: new Date(now + RETRIED_FOR) })
    .execute();
}

/** Never rejects. After a failure the token stays in the queue. */
export async function tryRevoking(
  { database, appleTokens, log }: Services,
  token: string,
): Promise<void> {
  try {
    await appleTokens.revoke(token);
    await database.deleteFrom('appleRevocations').where('token', '=', token).execute();
  } catch (err) {
    log.warn({ err }, "Apple did not revoke a deleted account's token");
  }
}

export async function retryRevocations(services: Services, stopping?: AbortSignal): Promise<void> {
  const { database, clock } = services;
  const now = new Date(clock.now());

  await database.deleteFrom('appleRevocations').where('giveUpAt', '<=', now).execute();
  const waiting = await database.selectFrom('appleRevocations').select('token').execute();

  for (const { token } of waiting) {
    if (stopping?.aborted) return;
    await tryRevoking(services, token);
  }
}
