import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TroublePage } from './trouble-page';

export function CannotOpenPage({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <TroublePage
        title="Your journal didn't open"
        message="This phone couldn't unlock it just now. Nothing was lost or changed. Try again, and restart the phone if it keeps happening."
        onRetry={onRetry}
      />
    </SafeAreaProvider>
  );
}
