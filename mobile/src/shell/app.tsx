import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './app-providers';
import type { Services } from './services';

const routes = require.context('../app');

export function Routes(): ReactNode {
  return <ExpoRoot context={routes} />;
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <Routes />
    </AppProviders>
  );
}
