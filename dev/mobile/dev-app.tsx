import { Routes } from '@predictions/mobile/src/shell/app';
import { AppProviders } from '@predictions/mobile/src/shell/app-providers';
import { type ReactNode, use } from 'react';

import type { DevSetup } from './dev-setup';
import { DevMenu } from './menu/dev-menu';

export function DevApp({ setup }: { setup: Promise<DevSetup> }): ReactNode {
  const loaded = use(setup);

  return (
    <AppProviders services={loaded.services}>
      <Routes />
      <DevMenu setup={loaded} />
    </AppProviders>
  );
}
