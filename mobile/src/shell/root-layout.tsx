import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { PrivacyGuard } from '../features/privacy/privacy-guard';
import { useReminders } from '../features/reminders/use-reminders';
import { useWidgets } from '../features/widgets/use-widgets';
import { Toasts } from '../ui/toast';
import { containCrash, CrashBoundary } from './crash-boundary';
import { STACK_OPTIONS, useNavigationTheme } from './navigation-look';
import { useAccountIfSignedIn } from './phone';

export function RootLayout(): ReactNode {
  const theme = useNavigationTheme();

  return (
    <ThemeProvider value={theme}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <PrivacyGuard>
          <CrashBoundary>
            <RootStack />
          </CrashBoundary>
        </PrivacyGuard>
        <Toasts />
      </KeyboardProvider>
    </ThemeProvider>
  );
}

/** Routes that are not named here, such as crisis help, are open to everyone. */
function RootStack(): ReactNode {
  const isSignedIn = useAccountIfSignedIn() !== null;
  useReminders();
  useWidgets();

  return (
    <Stack screenOptions={STACK_OPTIONS} screenLayout={containCrash}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(journal)" options={{ headerShown: false }} />
        <Stack.Screen name="safety-plan" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="onboarding/index" />
        <Stack.Screen name="onboarding/worry" />
        <Stack.Screen name="onboarding/insight" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Screen name="help" options={{ headerRight: undefined }} />
    </Stack>
  );
}
