import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from './account';
import { isAccountDeleted } from './api/errors';
import type { ClearableValues, LocalValue } from './local-values';
import { type OpenAccount, openAccount } from './open-account';
import type { DataServices } from './services';
import type { SignInAttempt } from './session/sign-in-attempt';
import { singleFlight } from './single-flight';
import type { Files } from './storage/files';

const SIGNED_IN_OWNER: LocalValue<string | null> = {
  key: 'signed-in-owner',
  schema: z.string(),
  fallback: null,
};

export interface PhoneState {
  account: Account | null;
}

/** Holds the one account that is open, and moves from one to the next. */
export interface ActiveAccount {
  state: StoreApi<PhoneState>;
  /** Throws when the server refuses the sign-in. */
  enter(attempt: SignInAttempt): Promise<void>;
  leave(): Promise<void>;
  wipe(): Promise<void>;
  close(): void;
}

export async function reopenActiveAccount(
  services: DataServices,
  files: Files,
  local: ClearableValues,
): Promise<ActiveAccount> {
  const state = createStore<PhoneState>(() => ({ account: null }));
  const onAccountDeleted = singleFlight(learnOfDeletion);
  let active: OpenAccount | null = null;

  function open(owner: string): Promise<OpenAccount> {
    return openAccount(services, files, owner, onAccountDeleted);
  }

  function activate(opened: OpenAccount): void {
    if (local.get(SIGNED_IN_OWNER) !== opened.owner) local.set(SIGNED_IN_OWNER, opened.owner);
    active = opened;
    opened.start();
    state.setState({ account: opened.account });
  }

  function deactivate(): void {
    local.remove(SIGNED_IN_OWNER);
    active = null;
    state.setState({ account: null });
  }

  async function enter(attempt: SignInAttempt): Promise<void> {
    let opened = active?.owner === attempt.owner ? active : await open(attempt.owner);

    try {
      await opened.session.begin(attempt);
    } catch (error) {
      if (!isAccountDeleted(error)) throw error;

      opened = await startAfresh(opened);
      await opened.session.begin(attempt);
    }

    if (opened === active) {
      void opened.account.sync.run();
      return;
    }

    await leave();
    activate(opened);
  }

  async function leave(): Promise<void> {
    const leaving = active;
    await leaving?.revokeSession();
    // That request may have found the account deleted, and wiped it.
    if (!leaving || leaving !== active) return;

    leaving.close();
    deactivate();
    await leaving.putAway();
  }

  async function wipe(deleted: OpenAccount | null): Promise<void> {
    deleted?.close();
    await deleted?.wipe();
    if (deleted !== active) return;

    local.clear();
    deactivate();
  }

  /** Someone who signed in offline meant to start a new account, and keeps what they wrote since. */
  async function startAfresh(deleted: OpenAccount): Promise<OpenAccount> {
    deleted.close();
    await deleted.wipeForNewAccount();
    if (deleted === active) deactivate();

    return open(deleted.owner);
  }

  async function learnOfDeletion(deleted: OpenAccount): Promise<void> {
    const attempt = deleted.session.postponed();
    if (!attempt) return wipe(deleted);

    const fresh = await startAfresh(deleted);
    await fresh.session.postpone(attempt);
    activate(fresh);
  }

  const owner = local.get(SIGNED_IN_OWNER);
  if (owner !== null) activate(await open(owner));

  return { state, enter, leave, wipe: () => wipe(active), close: () => active?.close() };
}
