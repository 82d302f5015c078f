import type { Services } from '@predictions/mobile/src/shell/services';

import { EXAMPLE_SETTINGS } from '../example-settings';
import { createStandInAuth } from './auth';
import { createStandInClock } from './clock';
import { createStandInCloudKeychain } from './cloud-keychain';
import { createStandInCryptography } from './cryptography';
import { createStandInDialogs } from './dialogs';
import { createStandInHaptics } from './haptics';
import { createStandInLifecycle } from './lifecycle';
import { createStandInLinks } from './links';
import { createStandInNetwork } from './network';
import { createStandInSecureStore } from './secure-store';
import { createStandInStorage } from './storage';

/** A whole phone in memory, which talks to a real server. */
export function createStandInServices(serverUrl: string): Services {
  return {
    config: { termsUrl: EXAMPLE_SETTINGS.TERMS_URL, privacyUrl: EXAMPLE_SETTINGS.PRIVACY_URL },
    serverUrl,
    auth: createStandInAuth(),
    clock: createStandInClock({ now: Date.now(), timeZone: 'UTC' }),
    cloudKeychain: createStandInCloudKeychain(),
    cryptography: createStandInCryptography(),
    dialogs: createStandInDialogs(),
    haptics: createStandInHaptics(),
    lifecycle: createStandInLifecycle(),
    links: createStandInLinks(),
    monitoring: { report: () => undefined },
    network: createStandInNetwork((input, init) => fetch(input, init)),
    secureStore: createStandInSecureStore(),
    splashScreen: { hide: () => undefined },
    storage: createStandInStorage(),
  };
}
