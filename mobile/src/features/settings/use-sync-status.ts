import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useDateFormat } from '../../shell/use-date-format';
import { type SyncStatus, syncStatusOf } from './sync-status';

export function useSyncStatus(): SyncStatus {
  const { network } = useServices();
  const account = useAccount();
  const sync = useStore(account.sync.state);
  const session = useStore(account.session.state).status;
  const key = useStore(account.keys.state).status;
  const isOnline = useSyncExternalStore(network.onChange, network.isOnline);

  return syncStatusOf({ ...sync, session, key, isOnline }, useDateFormat('dayAndTime'));
}
