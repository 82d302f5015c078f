import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalValue, LocalValues } from '../../data/local-values';
import type { OwnerCheck } from '../../device/biometrics';
import type { Presence } from '../../device/lifecycle';
import type { Services } from '../../shell/services';

/** Kept for each phone, since it rests on that phone's passcode. */
export const APP_LOCK_ENABLED: LocalValue<boolean> = {
  key: 'app-lock.enabled',
  schema: z.boolean(),
  fallback: false,
};

interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
}

export interface AppLock {
  state: StoreApi<AppLockState>;
  /** Locks whenever the app is left, and asks once on each return. Returns how to stop. */
  watch(): () => void;
  unlock(): Promise<void>;
  /** Only the phone's owner can change it. Rejects when storage fails. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

interface Options {
  /** Null while nobody is signed in, when there is nothing to lock. */
  local: LocalValues | null;
  onNoPasscode: () => void;
}

export function createAppLock(
  { biometrics, lifecycle, monitoring }: Pick<Services, 'biometrics' | 'lifecycle' | 'monitoring'>,
  { local, onNoPasscode }: Options,
): AppLock {
  const wasEnabled = local?.get(APP_LOCK_ENABLED) ?? false;
  const state = createStore(() => ({ isEnabled: wasEnabled, isLocked: wasEnabled }));
  let isAsking = false;
  let asksOnReturn = wasEnabled;

  async function checkOwner(reason: string): Promise<OwnerCheck> {
    if (isAsking) return 'declined';

    isAsking = true;
    try {
      return await biometrics.checkOwner(reason);
    } finally {
      isAsking = false;
    }
  }

  function saveEnabled(isEnabled: boolean): void {
    local?.set(APP_LOCK_ENABLED, isEnabled);
    state.setState({ isEnabled });
  }

  /** Without a passcode nobody could ever be let in, and removing one takes knowing it. */
  async function admit(reason: string): Promise<OwnerCheck> {
    const check = await checkOwner(reason);
    if (check !== 'declined') state.setState({ isLocked: false });

    if (check === 'noPasscode') {
      onNoPasscode();
      saveEnabled(false);
    }
    return check;
  }

  async function unlock(): Promise<void> {
    await admit('Unlock your journal').catch(monitoring.report);
  }

  // The prompt itself makes iOS "inactive", and Android's passcode screen sends the app to the
  // background. Neither may lead to another prompt.
  function follow(presence: Presence): void {
    if (presence === 'background' && state.getState().isEnabled) {
      state.setState({ isLocked: true });
      asksOnReturn = !isAsking;
    }

    if (presence === 'active' && asksOnReturn) {
      asksOnReturn = false;
      void unlock();
    }
  }

  return {
    state,
    watch() {
      follow(lifecycle.presence());
      return lifecycle.onChange(follow);
    },
    unlock,
    async setEnabled(isEnabled) {
      const check = await admit(isEnabled ? 'Turn on the app lock' : 'Turn off the app lock');
      if (check === 'confirmed') saveEnabled(isEnabled);
    },
  };
}
