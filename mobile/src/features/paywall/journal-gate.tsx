import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { HelpAndSettingsButtons } from '../../shell/header-buttons';
import { CheckingSubscription, useIsLockInDoubt } from './checking';
import { LockedView } from './locked-view';
import { useAllows } from './use-allows';

// The tabs draw their own headers.
const OPEN_HEADER = { headerShown: false };
const LOCKED_HEADER = {
  headerShown: true,
  headerTitle: '',
  headerRight: () => <HelpAndSettingsButtons />,
};

/** Goes around the tabs, and stands in their place for someone who has never subscribed. */
export function JournalGate({ children }: { children: ReactNode }): ReactNode {
  const isOpen = useAllows('journal');
  const Closed = useIsLockInDoubt() ? CheckingSubscription : LockedView;

  return (
    <>
      <Stack.Screen options={isOpen ? OPEN_HEADER : LOCKED_HEADER} />
      {isOpen ? children : <Closed />}
    </>
  );
}
