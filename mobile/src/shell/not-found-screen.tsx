import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** A link that leads nowhere opens the app as its icon would. */
export function NotFoundScreen(): ReactNode {
  return <Redirect href="/" />;
}
