import {
  type InviteResult,
  type SessionTokens,
  sessionTokensSchema,
  type SignInRequest,
  signInResponseSchema,
} from '@predictions/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAccountDeleted, isTemporary, RefusedError } from '../api/errors';
import type { Http } from '../api/http';
import type { LocalValues } from '../local-values';
import { singleFlight } from '../single-flight';
import type { SignInAttempt } from './sign-in-attempt';
import { LAST_ACCOUNT_ID, POSTPONED, UNCONFIRMED } from './stored-values';
import type { TokenStore } from './token-store';

export interface SessionState {
  /** It is "connecting" while the server's half of sign-in is still being retried. */
  status: 'connecting' | 'connected' | 'needsSignIn';
  accountId: string | null;
  /** What became of the invite code, if one was sent since the app started. */
  invite: InviteResult | null;
}

export interface Session {
  state: StoreApi<SessionState>;
  /** Does the server's half of sign-in, or postpones it. Throws when the server refuses. */
  begin(attempt: SignInAttempt): Promise<void>;
  /** Leaves the server's half of sign-in to the next request. */
  postpone(attempt: SignInAttempt): Promise<void>;
  postponed(): SignInAttempt | null;
  /** The changes that were already waiting at a sign-in which the server has yet to hear of. */
  waitingBeforeSignIn(): string[] | undefined;
  /** Gets new tokens, by refreshing or by finishing a postponed sign-in. */
  renew(): Promise<SessionTokens>;
  /** Removes everything that could reach the server as this person. */
  forget(): Promise<void>;
}

interface SessionParts {
  http: Http;
  tokens: TokenStore;
  local: LocalValues;
  /** Names each change that has yet to be sent. */
  listWaiting(): string[];
}

export function createSession({ http, tokens, local, listWaiting }: SessionParts): Session {
  const state = createStore<SessionState>(() => ({
    status: currentStatus(),
    accountId: local.get(LAST_ACCOUNT_ID) ?? null,
    invite: null,
  }));

  function currentStatus(): SessionState['status'] {
    if (tokens.get()) return 'connected';

    return local.get(POSTPONED) ? 'connecting' : 'needsSignIn';
  }

  async function signIn({ request }: SignInAttempt): Promise<SessionTokens> {
    const body: SignInRequest = {
      ...request,
      inviteCode: request.inviteCode ?? local.get(UNCONFIRMED).inviteCode,
      lastAccountId: local.get(LAST_ACCOUNT_ID),
    };
    const answer = await http.send({ method: 'POST', path: '/auth/sign-in', body });
    const { invite, ...issued } = signInResponseSchema.parse(answer);

    local.set(LAST_ACCOUNT_ID, issued.accountId);
    await tokens.save(issued);
    local.remove(POSTPONED);
    local.remove(UNCONFIRMED);
    state.setState({ status: 'connected', accountId: issued.accountId, invite });
    return issued;
  }

  async function refresh({ refreshToken, accountId }: SessionTokens): Promise<SessionTokens> {
    const body = { refreshToken, lastAccountId: accountId };
    const answer = await http.send({ method: 'POST', path: '/auth/refresh', body });
    const issued = sessionTokensSchema.parse(answer);

    await tokens.save(issued);
    return issued;
  }

  async function postpone(attempt: SignInAttempt): Promise<void> {
    const { waitingBefore = listWaiting(), inviteCode } = local.get(UNCONFIRMED);

    await tokens.clear();
    local.set(UNCONFIRMED, { waitingBefore, inviteCode: attempt.request.inviteCode ?? inviteCode });
    local.set(POSTPONED, attempt);
    state.setState({ status: 'connecting' });
  }

  async function forget(): Promise<void> {
    local.remove(POSTPONED);
    await tokens.clear();
  }

  async function renew(): Promise<SessionTokens> {
    const current = tokens.get();
    const attempt = local.get(POSTPONED);

    try {
      if (current) return await refresh(current);
      if (attempt) return await signIn(attempt);
    } catch (error) {
      if (!endsSession(error)) throw error;

      await forget();
      state.setState({ status: 'needsSignIn' });
    }

    throw new RefusedError({ status: 401, code: 'unauthorized', message: 'Sign in again.' });
  }

  return {
    state,
    async begin(attempt) {
      try {
        await signIn(attempt);
      } catch (error) {
        if (!isTemporary(error)) throw error;
        await postpone(attempt);
      }
    },
    postpone,
    postponed: () => local.get(POSTPONED),
    waitingBeforeSignIn: () => local.get(UNCONFIRMED).waitingBefore,
    renew: singleFlight(renew),
    forget,
  };
}

function endsSession(error: unknown): boolean {
  return error instanceof RefusedError && !isTemporary(error) && !isAccountDeleted(error);
}
