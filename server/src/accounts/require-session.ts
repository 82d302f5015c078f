import type { FastifyRequest } from 'fastify';

import type { App } from '../http/app';
import { limitRate, type RateLimiter } from '../http/limit-rate';
import { unauthorized } from '../http/refusal';
import type { Services } from '../services';
import { findSession, type Session } from './sessions';
import { bearerToken } from './tokens';

/** Makes every route in this scope refuse a caller who has no live session. */
export function requireSession(scope: App, { pool, limits }: Services): void {
  scope.decorateRequest('session', null);

  const limitAccount = limitAccountRate(scope, limits.requestsPerMinutePerAccount);

  scope.addHook('onRequest', async (request, reply) => {
    const session = await findSession(pool, bearerToken(request.headers.authorization));
    if (!session) throw unauthorized();

    request.setDecorator('session', session);
    await limitAccount(request, reply);
  });

  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
}

/** Who is calling. Throws on a route that `requireSession` does not guard. */
export function sessionOf(request: Pick<FastifyRequest, 'getDecorator'>): Session {
  return request.getDecorator<Session>('session');
}

export function limitAccountRate(app: App, perMinute: number): RateLimiter {
  return limitRate(app, { perMinute, keyGenerator: (request) => sessionOf(request).userId });
}
