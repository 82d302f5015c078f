import { type Invitations, invitationsSchema, type SentInvitations } from '@predictions/core';
import { useEffect, useMemo, useState } from 'react';

import type { Account } from '../../data/account';
import { createScheduler } from '../../data/sync/scheduler';
import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { INVITATIONS, UNCOUNTED_SHARES } from './remembered';

interface LiveInvitations {
  /** Null until the server has answered once. */
  invitations: Invitations | null;
  hasFailed: boolean;
  countShare(): void;
}

/** Keeps asking the server, with growing pauses, until it answers. */
export function useInvitations(): LiveInvitations {
  const services = useServices();
  const account = useAccount();
  const invitations = useLocalValue(account.local, INVITATIONS);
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
    [services, account],
  );

  useEffect(() => {
    scheduler.start();
    return scheduler.stop;
  }, [scheduler]);

  function countShare(): void {
    const { local } = account;

    local.set(UNCOUNTED_SHARES, [...local.get(UNCOUNTED_SHARES), services.cryptography.randomId()]);
    scheduler.nudge();
  }

  return { invitations, hasFailed, countShare };
}

async function refresh({ api, local }: Account): Promise<void> {
  const body: SentInvitations = { ids: local.get(UNCOUNTED_SHARES) };

  if (body.ids.length > 0) {
    await api.request({ method: 'POST', path: '/invitations/sent', body });
    local.set(UNCOUNTED_SHARES, local.get(UNCOUNTED_SHARES).slice(body.ids.length));
  }

  const request = { method: 'GET', path: '/invitations', response: invitationsSchema } as const;
  local.set(INVITATIONS, await api.request(request));
}
