import { MINUTE } from '@predictions/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { App } from './app';
import { RefusalError } from './refusal';

interface RateLimit {
  perMinute: number;
  /** What to count by, in place of the caller's address. */
  keyGenerator?: (request: FastifyRequest) => string;
}

/** An `onRequest` hook, so that a request is refused before its body is read. */
export type RateLimiter = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export function limitRate(app: App, { perMinute, ...options }: RateLimit): RateLimiter {
  const count = app.createRateLimit({ max: perMinute, timeWindow: MINUTE, ...options });

  return async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;

    void reply.header('retry-after', usage.ttlInSeconds);
    throw new RefusalError(
      429,
      'too_many_requests',
      `The limit is ${perMinute} requests a minute. Try again in ${usage.ttlInSeconds} seconds.`,
    );
  };
}
