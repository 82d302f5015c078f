import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense } from 'react';

import { DevApp } from './dev-app';
import { loadDevSetup } from './dev-setup';

const setup = loadDevSetup();

registerRootComponent(() => (
  <Suspense>
    <DevApp setup={setup} />
  </Suspense>
));
