import { createContext, useEffect, useMemo } from 'react';

import { useAccountIfSignedIn } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { useProvided } from '../../shell/use-provided';
import { showToast } from '../../ui/toast';
import { type AppLock, createAppLock } from './app-lock';

const NO_PASSCODE =
  "The app lock is off, because this phone has no passcode. Set one in the phone's settings, then turn the lock on.";

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useProvided(AppLockContext, 'app lock');
}

/** Makes the lock of whoever is signed in, and keeps it watching. */
export function useWatchingLock(): AppLock {
  const services = useServices();
  const local = useAccountIfSignedIn()?.local ?? null;
  const lock = useMemo(
    () => createAppLock(services, { local, onNoPasscode: () => showToast(NO_PASSCODE) }),
    [services, local],
  );

  useEffect(() => lock.watch(), [lock]);

  return lock;
}
