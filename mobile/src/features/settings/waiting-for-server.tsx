import type { ReactNode } from 'react';

import { EmptyState, Loading } from '../../ui/empty-state';

export function WaitingForServer({ hasFailed }: { hasFailed: boolean }): ReactNode {
  if (!hasFailed) return <Loading message="One moment…" />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This needs a connection"
      message="We can't reach our server just now. This page will open as soon as we can."
    />
  );
}
