import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../shell/services';
import { SwitchRow } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { useAppLock } from './use-app-lock';

export function AppLockRow(): ReactNode {
  const { monitoring } = useServices();
  const lock = useAppLock();
  const { isEnabled } = useStore(lock.state);

  function change(enabled: boolean): void {
    lock.setEnabled(enabled).catch((error: unknown) => {
      monitoring.report(error);
      showToast("The app lock couldn't be changed just now. Please try again.");
    });
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="App lock"
      detail="Asks for your face, fingerprint or passcode each time you come back."
      value={isEnabled}
      onChange={change}
    />
  );
}
