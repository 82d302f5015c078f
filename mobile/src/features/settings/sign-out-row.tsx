import { countOf, SECOND } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import type { Sync } from '../../data/sync/sync';
import { useAccount } from '../../shell/account';
import { usePhone } from '../../shell/phone';
import { useServices } from '../../shell/services';
import { ListRow } from '../../ui/list';
import { showToast } from '../../ui/toast';

const MAX_WAIT_FOR_SYNC = 10 * SECOND;

export function SignOutRow(): ReactNode {
  const { dialogs, monitoring } = useServices();
  const phone = usePhone();
  const { sync } = useAccount();
  const [isBusy, setIsBusy] = useState(false);

  async function signOut(): Promise<void> {
    setIsBusy(true);
    await syncBriefly(sync);

    const { waiting, refused } = sync.state.getState();
    const message = consequenceOf(waiting + refused.length);
    try {
      const question = { title: 'Sign out?', message, confirmLabel: 'Sign out' };
      if (await dialogs.confirm(question)) await phone.signOut();
    } catch (error) {
      monitoring.report(error);
      showToast("This phone couldn't sign out just now. Nothing was lost. Please try again.");
    }
    setIsBusy(false);
  }

  if (isBusy) return <ListRow icon="sync-outline" title="Syncing before you sign out…" />;

  return <ListRow icon="log-out-outline" title="Sign out" onPress={() => void signOut()} />;
}

function syncBriefly(sync: Sync): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_FOR_SYNC);

    void sync.run().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function consequenceOf(unsynced: number): string {
  if (unsynced === 0)
    return 'Everything is synced. Your journal comes back when you sign in again.';

  return `${countOf(unsynced, "change hasn't", "changes haven't")} synced yet. Your journal stays on this phone, closed, until you sign in here again.`;
}
