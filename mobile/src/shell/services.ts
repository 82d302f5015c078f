import { createContext } from 'react';

import type { DataServices } from '../data/services';
import type { Biometrics } from '../device/biometrics';
import type { Clipboard } from '../device/clipboard';
import type { Config } from '../device/config';
import type { Dialogs } from '../device/dialogs';
import type { Files } from '../device/files';
import type { Haptics } from '../device/haptics';
import type { KeepAwake } from '../device/keep-awake';
import type { InstallReferrer } from '../device/install-referrer';
import type { Links } from '../device/links';
import type { Monitoring } from '../device/monitoring';
import type { Notifications } from '../device/notifications';
import type { ScreenPrivacy } from '../device/screen-privacy';
import type { Printer } from '../device/printer';
import type { ShareSheet } from '../device/share-sheet';
import type { Region } from '../device/region';
import type { SplashScreen } from '../device/splash-screen';
import type { ViewCapture } from '../device/view-capture';
import type { Store } from '../device/store';
import type { Widgets } from '../device/widgets/widgets';
import { useProvided } from './use-provided';

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Services extends DataServices {
  config: Pick<Config, 'termsUrl' | 'privacyUrl'>;
  biometrics: Biometrics;
  clipboard: Clipboard;
  dialogs: Dialogs;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  installReferrer: InstallReferrer;
  links: Links;
  monitoring: Monitoring;
  notifications: Notifications;
  screenPrivacy: ScreenPrivacy;
  printer: Printer;
  shareSheet: ShareSheet;
  region: Region;
  splashScreen: SplashScreen;
  viewCapture: ViewCapture;
  widgets: Widgets;
  store: Store;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext, 'services');
}
