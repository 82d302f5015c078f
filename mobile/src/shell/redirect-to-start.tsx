import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccountIfSignedIn } from './phone';

/** Opens the app as its icon would. While nobody is signed in, "/" leads nowhere. */
export function RedirectToStart(): ReactNode {
  return <Redirect href={useAccountIfSignedIn() ? '/' : '/onboarding'} />;
}
