import { createContext } from 'react';

import type { DataServices } from '../data/services';
import type { Config } from '../device/config';
import type { Dialogs } from '../device/dialogs';
import type { Haptics } from '../device/haptics';
import type { Links } from '../device/links';
import type { SplashScreen } from '../device/splash-screen';
import { useProvided } from './use-provided';

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Services extends DataServices {
  config: Pick<Config, 'termsUrl' | 'privacyUrl'>;
  dialogs: Dialogs;
  haptics: Haptics;
  links: Links;
  splashScreen: SplashScreen;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext, 'services');
}
