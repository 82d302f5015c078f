import { useEffect, useMemo, useState } from 'react';

import type { Account } from '../../data/account';
import { createScheduler } from '../../data/sync/scheduler';
import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';

interface ServerRefresh {
  hasFailed: boolean;
  refreshAgain: () => void;
}

/** For a page that the server fills. Keeps asking, with growing pauses, until it answers. */
export function useServerRefresh(refresh: (account: Account) => Promise<void>): ServerRefresh {
  const services = useServices();
  const account = useAccount();
  const [hasFailed, setHasFailed] = useState(!services.network.isOnline());

  const scheduler = useMemo(
    () =>
      createScheduler(services, async () => {
        try {
          await refresh(account);
          setHasFailed(false);
        } catch (error) {
          setHasFailed(true);
          throw error;
        }
      }),
    [services, account, refresh],
  );

  useEffect(() => {
    scheduler.start();
    return scheduler.stop;
  }, [scheduler]);

  return { hasFailed, refreshAgain: scheduler.nudge };
}
