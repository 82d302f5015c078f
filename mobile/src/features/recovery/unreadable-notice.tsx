import { countOf } from '@predictions/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../shell/account';
import { useLocalValue } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { UNREADABLE_SEEN } from './remembered';

export function UnreadableNotice({ children }: { children?: ReactNode }): ReactNode {
  const unreadable = useUnreadableCount();
  if (unreadable === 0) return null;

  return (
    <Notice
      icon="document-outline"
      title={`This phone can't read ${countOf(unreadable, 'record')}`}
      message="Nothing was deleted, and the rest of your journal is fine. Updating the app may help."
    >
      {children}
    </Notice>
  );
}

/** Can be put away, since nothing can be done about it. It returns if the count grows. */
export function NewlyUnreadableNotice(): ReactNode {
  const { local } = useAccount();
  const unreadable = useUnreadableCount();
  const seen = useLocalValue(local, UNREADABLE_SEEN);
  const save = useSave();
  if (unreadable <= seen) return null;

  return (
    <UnreadableNotice>
      <Button
        kind="quiet"
        label="Got it"
        onPress={() => save(() => local.set(UNREADABLE_SEEN, unreadable))}
      />
    </UnreadableNotice>
  );
}

function useUnreadableCount(): number {
  return useStore(useAccount().journal.state, (state) => state.unreadable);
}
