import { DEFAULT_PREFERENCES } from '@predictions/core';
import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { useAccountIfSignedIn } from '../../shell/phone';
import { Hideable } from '../../ui/hideable';
import { LockScreen } from './lock-screen';
import { PrivacyCover } from './privacy-cover';
import { AppLockContext, useWatchingLock } from './use-app-lock';

const SIGNED_OUT_PREFERENCES = createStore(() => DEFAULT_PREFERENCES);

/**
 * Puts the lock and the blur over every route. The routes stay mounted, so a link or a reminder
 * opens its screen under the lock, and half-written text is still there afterwards.
 */
export function PrivacyGuard({ children }: { children: ReactNode }): ReactNode {
  const lock = useWatchingLock();
  const { isEnabled, isLocked } = useStore(lock.state);
  const preferences = useAccountIfSignedIn()?.preferences.state ?? SIGNED_OUT_PREFERENCES;
  const blurEnabled = useStore(preferences, (state) => state.blurEnabled);

  return (
    <AppLockContext value={lock}>
      <Hideable hidden={isLocked}>{children}</Hideable>
      {isLocked && <LockScreen onUnlock={() => void lock.unlock()} />}
      {(blurEnabled || isEnabled) && <PrivacyCover />}
    </AppLockContext>
  );
}
