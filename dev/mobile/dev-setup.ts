import { readConfig } from '@predictions/mobile/src/device/config';
import type { Services } from '@predictions/mobile/src/shell/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import { createDevClock } from './dev-clock';
import { type DevSettings, loadDevSettings } from './dev-settings';
import { createStandInAuth } from './stand-ins/auth';
import { createStandInNetwork } from './stand-ins/network';
import { createStandInStore } from './stand-ins/store';

export interface DevSetup {
  services: Services;
  settings: StoreApi<DevSettings>;
}

export async function loadDevSetup(): Promise<DevSetup> {
  const platformServices = await loadPlatformServices();
  const settings = await loadDevSettings(platformServices.secureStore);
  const auth = createStandInAuth();
  const network = createStandInNetwork((input, init) => fetch(input, init));
  const clock = createDevClock(platformServices, settings);
  const store = createStandInStore({ clock, network });

  function follow({ user, isOffline, paymentAnswer }: DevSettings): void {
    auth.chooseUser(user);
    network.setOnline(!isOffline);
    store.answerWith(paymentAnswer);
  }
  follow(settings.getState());
  settings.subscribe(follow);

  return { services: { ...platformServices, auth, network, clock, store }, settings };
}

/** Imported late, because each side's files fail as they load on the other. */
async function loadPlatformServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/browser-services');

    return createBrowserServices(devServerUrl('127.0.0.1'));
  }

  const { createRealServices } = await import('@predictions/mobile/src/device/real-services');
  // The dev server runs on the computer that serves the bundle.
  const computer = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;

  return createRealServices({ ...readConfig(), serverUrl: devServerUrl(computer) });
}

function devServerUrl(host: string): string {
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 3000}`;
}
