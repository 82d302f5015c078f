import { countOf } from '@predictions/core';

import type { KeysState } from '../../data/keys/current-key';
import type { SessionState } from '../../data/session/session';
import type { SyncState } from '../../data/sync/sync';
import type { IconName } from '../../ui/icon';

export interface SyncFacts extends SyncState {
  isOnline: boolean;
  session: SessionState['status'];
  key: KeysState['status'];
}

export interface SyncStatus {
  icon: IconName;
  title: string;
  detail: string;
}

export function syncStatusOf(facts: SyncFacts, formatTime: (time: number) => string): SyncStatus {
  const { waiting, remaining, refused, lastSyncedAt, session } = facts;
  const unfinished = (title: string): SyncStatus => ({
    icon: facts.isOnline ? 'sync-outline' : 'cloud-offline-outline',
    title,
    detail: whatHappensNext(facts),
  });

  if (waiting > 0) return unfinished(`${countOf(waiting, 'change')} waiting`);
  if (remaining > 0) return unfinished(`${countOf(remaining, 'record')} still to fetch`);
  if (lastSyncedAt === null) return unfinished('Not synced yet');
  if (session === 'needsSignIn') return unfinished('Sync is paused');

  if (refused.length > 0) {
    return {
      icon: 'alert-circle-outline',
      title: `${countOf(refused.length, 'record is', 'records are')} only on this phone`,
      detail: 'Everything else is synced.',
    };
  }

  return {
    icon: 'cloud-done-outline',
    title: 'Everything is synced',
    detail: `Last checked ${formatTime(lastSyncedAt)}`,
  };
}

function whatHappensNext({ isOnline, session, key, running, remaining }: SyncFacts): string {
  if (session === 'needsSignIn') return 'Nothing is lost. Sign in again to carry on.';
  if (!isOnline) return "Nothing is lost. Sync carries on when you're back online.";
  if (running) return 'Syncing now.';
  if (key === 'missing' && remaining === 0) return 'New words wait for your recovery code.';

  return "Nothing is lost. We'll keep trying to reach the server.";
}
