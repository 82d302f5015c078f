import { countOf } from '@predictions/core';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { MissingKeyCard } from './missing-key-card';
import { SignInAgainNotice } from './sign-in-again-notice';
import { NewlyUnreadableNotice } from './unreadable-notice';

/** What Home has to say about the journal's safety. Most days that is nothing. */
export function JournalNotices(): ReactNode {
  const remaining = useStore(useAccount().sync.state, (state) => state.remaining);

  return (
    <>
      <SignInAgainNotice />
      {remaining > 0 ? <FetchingNotice remaining={remaining} /> : <NotSyncedYetNotice />}
      <MissingKeyCard />
      <NewlyUnreadableNotice />
    </>
  );
}

/** Without it, someone who has just signed in would take an empty Home for a lost journal. */
function NotSyncedYetNotice(): ReactNode {
  const hasSynced = useStore(useAccount().sync.state, (state) => state.lastSyncedAt !== null);
  if (hasSynced) return null;

  return (
    <Notice
      icon="cloud-download-outline"
      title="This phone hasn't synced yet"
      message="Anything you wrote before will appear when it does. You can keep writing meanwhile."
    />
  );
}

function FetchingNotice({ remaining }: { remaining: number }): ReactNode {
  const [atFirst] = useState(remaining);

  return (
    <Notice
      icon="cloud-download-outline"
      title="Fetching your journal"
      message={`${countOf(remaining, 'record')} to go. Your scores will settle when they are all here.`}
    >
      <ProgressBar label="Fetching your journal" fraction={Math.max(0, 1 - remaining / atFirst)} />
    </Notice>
  );
}
