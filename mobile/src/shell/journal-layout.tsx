import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useInviteResult } from '../features/invite/use-invite-result';
import { useOnboardingHandover } from '../features/onboarding/use-onboarding-handover';
import { BillingProvider } from '../features/paywall/billing-provider';
import { useNotificationTaps } from '../features/reminders/use-notification-taps';
import { AccountContext } from './account';
import { containCrash } from './crash-boundary';
import { STACK_OPTIONS } from './navigation-look';
import { useAccountIfSignedIn } from './phone';

export function JournalLayout(): ReactNode {
  const account = useAccountIfSignedIn();
  if (account === null) return null;

  return (
    <AccountContext value={account}>
      <BillingProvider>
        <JournalStack />
      </BillingProvider>
    </AccountContext>
  );
}

function JournalStack(): ReactNode {
  useOnboardingHandover();
  useInviteResult();
  useNotificationTaps();

  return (
    <Stack screenOptions={STACK_OPTIONS} screenLayout={containCrash}>
      <Stack.Screen name="(tabs)" options={{ title: 'Home', headerShown: false }} />
      <Stack.Screen name="milestone" options={{ animation: 'fade', headerBackVisible: false }} />
    </Stack>
  );
}
