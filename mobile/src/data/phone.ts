import type { IdentityProvider } from '@predictions/core';
import type { StoreApi } from 'zustand/vanilla';

import { type PhoneState, reopenActiveAccount } from './active-account';
import { isAccountDeleted, isOrdinary } from './api/errors';
import { createLocalValues, type LocalValues } from './local-values';
import type { DataServices } from './services';
import { signInWithPlatform } from './session/sign-in-attempt';
import { singleFlight } from './single-flight';
import { unlockFiles } from './storage/files';

export type SignInResult = 'signedIn' | 'cancelled' | 'failed';

/** The way into the data layer. */
export interface Phone {
  state: StoreApi<PhoneState>;
  /** Values that need no account, such as the onboarding draft. Deleting an account clears them. */
  local: LocalValues;
  /** Values that say nothing of any person, and so outlast the deletion of an account. */
  installation: LocalValues;
  /**
   * When the server cannot be reached the person is still signed in, and its half is retried.
   * This is also how to sign in again once the session is gone.
   */
  signIn(provider: IdentityProvider, options?: { inviteCode?: string }): Promise<SignInResult>;
  /** Changes that the server lacks stay on the phone, closed, until that person returns. */
  signOut(): Promise<void>;
  /** Throws, deleting nothing, when the server cannot be reached or the session is gone. */
  deleteAccount(): Promise<void>;
  /** Stops timers, listeners and requests. */
  close(): void;
}

/** Needs no network. Rejects, having written nothing, when a key cannot be read. */
export async function openPhone(services: DataServices): Promise<Phone> {
  const files = await unlockFiles(services);
  const local = createLocalValues(files.open('phone'), services.monitoring);
  const installation = createLocalValues(files.open('installation'), services.monitoring);
  const active = await reopenActiveAccount(services, files, local);

  async function signIn(
    provider: IdentityProvider,
    options?: { inviteCode?: string },
  ): Promise<SignInResult> {
    try {
      const attempt = await signInWithPlatform(services, provider, options?.inviteCode);
      if (!attempt) return 'cancelled';

      await active.enter(attempt);
      return 'signedIn';
    } catch (error) {
      if (!isOrdinary(error)) services.monitoring.report(error);
      return 'failed';
    }
  }

  async function deleteAccount(): Promise<void> {
    const { account } = active.state.getState();

    try {
      await account?.api.request({ method: 'DELETE', path: '/account' });
    } catch (error) {
      // Another phone got there first, or the answer to an earlier try was lost.
      if (!isAccountDeleted(error)) throw error;
    }

    await active.wipe();
  }

  return {
    state: active.state,
    local,
    installation,
    signIn: singleFlight(signIn),
    signOut: singleFlight(active.leave),
    deleteAccount: singleFlight(deleteAccount),
    close: active.close,
  };
}
