import { type Invitations, invitationsSchema, type SentInvitations } from '@predictions/core';

import type { Account } from '../../data/account';
import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useLocalValue } from '../../shell/use-local-value';
import { useServerRefresh } from '../settings/use-server-refresh';
import { INVITATIONS, UNCOUNTED_SHARES } from './remembered';

interface LiveInvitations {
  /** Null until the server has answered once. */
  invitations: Invitations | null;
  hasFailed: boolean;
  countShare(): void;
}

export function useInvitations(): LiveInvitations {
  const { cryptography } = useServices();
  const { local } = useAccount();
  const invitations = useLocalValue(local, INVITATIONS);
  const { hasFailed, refreshAgain } = useServerRefresh(refresh);

  function countShare(): void {
    local.set(UNCOUNTED_SHARES, [...local.get(UNCOUNTED_SHARES), cryptography.randomId()]);
    refreshAgain();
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
