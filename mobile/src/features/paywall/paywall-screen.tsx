import { router, Stack, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { goBack } from '../../shell/go-back';
import { IconButton } from '../../ui/button';
import { Paywall } from './paywall';
import { useAllows } from './use-allows';

const HEADER = {
  title: 'Full access',
  headerLeft: () => <IconButton label="Close" icon="close" onPress={goBack} />,
};

export function PaywallScreen(): ReactNode {
  const isSubscribed = useAllows('newWorry');

  // Watching the entitlement also covers a purchase that is approved later, or made elsewhere.
  useFocusEffect(
    useCallback(() => {
      if (isSubscribed) router.dismissTo('/');
    }, [isSubscribed]),
  );

  return (
    <>
      <Stack.Screen options={HEADER} />
      <Paywall />
    </>
  );
}
