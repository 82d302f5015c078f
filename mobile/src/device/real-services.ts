import type { Services } from '../shell/services';
import { createAuth } from './auth';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { cloudKeychain } from './cloud-keychain';
import type { Config } from './config';
import { cryptography } from './cryptography';
import { dialogs } from './dialogs';
import { createFiles } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { installReferrer } from './install-referrer';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { startMonitoring } from './monitoring';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { screenPrivacy } from './screen-privacy';
import { printer } from './printer';
import { region } from './region';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';
import { holdSplashScreen } from './splash-screen';
import { createStorage } from './storage';
import { viewCapture } from './view-capture';
import { createWidgets } from './widgets/create-widgets';
import { store } from './store';

export function createRealServices(config: Config): Services {
  const monitoring = startMonitoring(config.sentryDsn);

  return {
    config,
    serverUrl: config.serverUrl,
    monitoring,
    auth: createAuth(config.google),
    biometrics,
    clipboard,
    clock,
    cloudKeychain,
    cryptography,
    dialogs,
    files: createFiles(),
    haptics,
    keepAwake,
    installReferrer,
    lifecycle,
    links,
    network: createNetwork(config.serverUrl),
    notifications: createNotifications(),
    screenPrivacy,
    printer,
    region,
    secureStore,
    shareSheet,
    splashScreen: holdSplashScreen(),
    storage: createStorage(monitoring),
    viewCapture,
    widgets: createWidgets(clock),
    store,
  };
}
