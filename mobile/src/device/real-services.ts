import type { Services } from '../shell/services';
import { createAuth } from './auth';
import { clock } from './clock';
import { cloudKeychain } from './cloud-keychain';
import type { Config } from './config';
import { cryptography } from './cryptography';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNetwork } from './network';
import { secureStore } from './secure-store';
import { holdSplashScreen } from './splash-screen';
import { storage } from './storage';

export function createRealServices(config: Config): Services {
  return {
    config,
    serverUrl: config.serverUrl,
    auth: createAuth(config.google),
    clock,
    cloudKeychain,
    cryptography,
    dialogs,
    haptics,
    lifecycle,
    links,
    network: createNetwork(config.serverUrl),
    secureStore,
    splashScreen: holdSplashScreen(),
    storage,
  };
}
