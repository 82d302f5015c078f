import type { WeeklyEmail } from '@predictions/core';
import { useEffect, useState } from 'react';

import { createScheduler } from '../../data/sync/scheduler';
import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { KNOWN_WEEKLY_EMAIL, refresh } from './weekly-email';

/** Gives what was last known, and keeps asking the server until it answers. */
export function useWeeklyEmail(): { weeklyEmail: WeeklyEmail | null; hasFailed: boolean } {
  const services = useServices();
  const account = useAccount();
  const weeklyEmail = useLocalValue(account.local, KNOWN_WEEKLY_EMAIL);
  const [hasFailed, setHasFailed] = useState(!services.network.isOnline());

  useEffect(() => {
    const scheduler = createScheduler(services, () =>
      refresh(account).catch((error: unknown) => {
        setHasFailed(true);
        throw error;
      }),
    );
    scheduler.start();

    return scheduler.stop;
  }, [services, account]);

  return { weeklyEmail, hasFailed };
}
