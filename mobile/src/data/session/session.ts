import {
  type InviteResult,
  type SessionTokens,
  sessionTokensSchema,
  type SignInRequest,
  signInResponseSchema,
} from '@predictions/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAccountDeleted, isTemporary, RefusedError } from '../api/errors';
import type { Http } from '../api/http';
import type { LocalValue, LocalValues } from '../local-values';
import { singleFlight } from '../single-flight';
import { type SignInAttempt, signInAttemptSchema } from './sign-in-attempt';
import type { TokenStore } from './token-store';

const POSTPONED: LocalValue<SignInAttempt | null> = {
  key: 'session.postponed',
  schema: signInAttemptSchema.nullable(),
  fallback: null,
};
const LAST_ACCOUNT_ID: LocalValue<string | undefined> = {
  key: 'session.last-account-id',
  schema: z.uuid(),
  fallback: undefined,
};
/** Outlives a postponed sign-in whose identity token expired before the server saw it. */
const UNSENT_INVITE_CODE: LocalValue<string | undefined> = {
  key: 'session.unsent-invite-code',
  schema: z.string(),
  fallback: undefined,
};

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
  /** Gets new tokens, by refreshing or by finishing a postponed sign-in. */
  renew(): Promise<SessionTokens>;
  /** Removes everything that could reach the server as this person. */
  forget(): Promise<void>;
}

export function createSession(http: Http, tokens: TokenStore, local: LocalValues): Session {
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
      inviteCode: request.inviteCode ?? local.get(UNSENT_INVITE_CODE),
      lastAccountId: local.get(LAST_ACCOUNT_ID),
    };
    const answer = await http.send({ method: 'POST', path: '/auth/sign-in', body });
    const { invite, ...issued } = signInResponseSchema.parse(answer);

    local.set(LAST_ACCOUNT_ID, issued.accountId);
    await tokens.save(issued);
    local.remove(POSTPONED);
    local.remove(UNSENT_INVITE_CODE);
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
    await tokens.clear();
    if (attempt.request.inviteCode) local.set(UNSENT_INVITE_CODE, attempt.request.inviteCode);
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
    renew: singleFlight(renew),
    forget,
  };
}

function endsSession(error: unknown): boolean {
  return error instanceof RefusedError && !isTemporary(error) && !isAccountDeleted(error);
}
