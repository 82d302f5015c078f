import type { Feature } from '@predictions/core';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { CheckingSubscription, useIsLockInDoubt } from './checking';
import { useAllows } from './use-allows';

interface Props {
  feature: Feature;
  children: ReactNode;
}

/** Goes around a whole screen. */
export function RequiresSubscription({ feature, children }: Props): ReactNode {
  const isAllowed = useAllows(feature);
  const isLockInDoubt = useIsLockInDoubt();

  if (isAllowed) return children;
  if (isLockInDoubt) return <CheckingSubscription />;

  switch (feature) {
    case 'journal':
    case 'newWorry':
      return <Redirect href="/paywall" />;
    case 'chat':
      return <LockedFeature title="The companion needs a subscription" />;
    case 'program':
      return <LockedFeature title="The program needs a subscription" />;
  }
}

function LockedFeature({ title }: { title: string }): ReactNode {
  return (
    <Screen footer={<Button label="See plans" onPress={() => router.navigate('/paywall')} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={title}
        message="Everything you wrote is kept. Breathing, grounding and crisis help are always open."
      />
    </Screen>
  );
}
