import type { Destination, WorryFacts } from '@predictions/core';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';

/** Used where there is a journal to open. A tap from before sign-in waits until then. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { journal } = useAccount();

  useEffect(
    () => notifications.onTap((destination) => open(destination, journal.state.getState().worries)),
    [notifications, journal],
  );
}

function open(destination: Destination, worries: WorryFacts[]): void {
  if (destination.screen === 'weekly') return router.navigate('/weekly');

  if (destination.screen === 'worry' && worries.some(({ id }) => id === destination.worryId)) {
    return router.navigate({ pathname: '/worries/[id]', params: { id: destination.worryId } });
  }

  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
