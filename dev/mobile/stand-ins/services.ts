import type { Services } from '@predictions/mobile/src/shell/services';

import { EXAMPLE_SETTINGS } from '../example-settings';
import { createStandInAuth } from './auth';
import { createStandInBiometrics } from './biometrics';
import { createStandInClipboard } from './clipboard';
import { createStandInClock } from './clock';
import { createStandInCloudKeychain } from './cloud-keychain';
import { createStandInCryptography } from './cryptography';
import { createStandInDialogs } from './dialogs';
import { createStandInFiles } from './files';
import { createStandInHaptics } from './haptics';
import { createStandInKeepAwake } from './keep-awake';
import { createStandInLifecycle } from './lifecycle';
import { createStandInLinks } from './links';
import { createStandInMonitoring } from './monitoring';
import { createStandInNetwork } from './network';
import { createStandInNotifications } from './notifications';
import { createStandInScreenPrivacy } from './screen-privacy';
import { createStandInPrinter } from './printer';
import { createStandInRegion } from './region';
import { createStandInSecureStore } from './secure-store';
import { createStandInShareSheet } from './share-sheet';
import { createStandInStorage } from './storage';
import { createStandInViewCapture } from './view-capture';
import { createStandInWidgets } from './widgets';
import { createStandInStore } from './store';

/** A whole phone in memory, which talks to a real server. */
export function createStandInServices(serverUrl: string): Services {
  const clock = createStandInClock({ now: Date.now(), timeZone: 'UTC' });
  const network = createStandInNetwork((input, init) => fetch(input, init));

  return {
    config: { termsUrl: EXAMPLE_SETTINGS.TERMS_URL, privacyUrl: EXAMPLE_SETTINGS.PRIVACY_URL },
    serverUrl,
    auth: createStandInAuth(),
    biometrics: createStandInBiometrics(),
    clipboard: createStandInClipboard(),
    clock,
    cloudKeychain: createStandInCloudKeychain(),
    cryptography: createStandInCryptography(),
    dialogs: createStandInDialogs(),
    files: createStandInFiles(),
    haptics: createStandInHaptics(),
    keepAwake: createStandInKeepAwake(),
    installReferrer: { read: () => Promise.resolve('') },
    lifecycle: createStandInLifecycle(),
    links: createStandInLinks(),
    monitoring: createStandInMonitoring(),
    network,
    notifications: createStandInNotifications(),
    screenPrivacy: createStandInScreenPrivacy(),
    printer: createStandInPrinter(),
    region: createStandInRegion(),
    secureStore: createStandInSecureStore(),
    shareSheet: createStandInShareSheet(),
    splashScreen: { hide: () => undefined },
    storage: createStandInStorage(),
    viewCapture: createStandInViewCapture(),
    widgets: createStandInWidgets(),
    store: createStandInStore({ clock, network }),
  };
}
