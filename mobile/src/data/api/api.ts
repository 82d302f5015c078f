import type { z } from 'zod';

import type { Session } from '../session/session';
import type { TokenStore } from '../session/token-store';
import { isAccountDeleted, isUnauthorized } from './errors';
import type { Http, HttpRequest } from './http';

/** Requests as the signed-in account. They throw UnreachableError or RefusedError. */
export interface Api {
  request<Answer>(request: HttpRequest & { response: z.ZodType<Answer> }): Promise<Answer>;
  request(request: HttpRequest): Promise<void>;
}

interface ApiParts {
  http: Http;
  tokens: TokenStore;
  session: Session;
  /** Finishes before the request that found out throws. */
  onAccountDeleted(): Promise<void>;
}

export function createApi({ http, tokens, session, onAccountDeleted }: ApiParts): Api {
  async function sendAuthorized(request: HttpRequest): Promise<unknown> {
    const used = tokens.get() ?? (await session.renew());

    try {
      return await http.send(request, used.sessionToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }

    // Another request may have renewed the tokens in the meantime.
    const latest = tokens.get();
    const renewed = latest && latest !== used ? latest : await session.renew();
    return http.send(request, renewed.sessionToken);
  }

  return {
    async request<Answer>(request: HttpRequest & { response?: z.ZodType<Answer> }) {
      try {
        const answer = await sendAuthorized(request);
        return request.response?.parse(answer);
      } catch (error) {
        if (isAccountDeleted(error)) await onAccountDeleted();
        throw error;
      }
    },
  };
}
