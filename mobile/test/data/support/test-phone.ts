import { createStandInAuth } from '@predictions/dev-mobile/stand-ins/auth';
import { createStandInClock } from '@predictions/dev-mobile/stand-ins/clock';
import { createStandInCloudKeychain } from '@predictions/dev-mobile/stand-ins/cloud-keychain';
import { createStandInCryptography } from '@predictions/dev-mobile/stand-ins/cryptography';
import { createStandInLifecycle } from '@predictions/dev-mobile/stand-ins/lifecycle';
import { createStandInNetwork } from '@predictions/dev-mobile/stand-ins/network';
import { createStandInSecureStore } from '@predictions/dev-mobile/stand-ins/secure-store';
import { createStandInStorage } from '@predictions/dev-mobile/stand-ins/storage';
import { onTestFinished } from 'vitest';

import { openPhone, type Phone } from '../../../src/data/phone';
import { NOW } from './records';

const noServer: typeof fetch = () => Promise.reject(new Error('fetch failed: no server'));

/** A phone's services, with what they store laid open. */
export function aDevice({
  serverUrl = 'http://127.0.0.1',
  send = noServer,
  clock = createStandInClock({ now: NOW, timeZone: 'Europe/London' }),
  iCloud = new Map<string, string>(),
  disk = new Map<string, string>(),
  keychain = new Map<string, string>(),
} = {}) {
  const reports: unknown[] = [];

  return {
    serverUrl,
    clock,
    lifecycle: createStandInLifecycle(),
    network: createStandInNetwork(send),
    storage: createStandInStorage(disk),
    secureStore: createStandInSecureStore(keychain),
    cloudKeychain: createStandInCloudKeychain(iCloud),
    cryptography: createStandInCryptography(),
    auth: createStandInAuth(),
    monitoring: { report: (error: unknown) => void reports.push(error) },
    disk,
    keychain,
    iCloud,
    reports,
  };
}

export type Device = ReturnType<typeof aDevice>;

export function accountOf(app: Phone) {
  const { account } = app.state.getState();
  if (!account) throw new Error('Nobody is signed in.');

  return account;
}

/** The app running on a device. Its getters follow it through restarts and sign-ins. */
export async function launch(device = aDevice()) {
  let app = await openPhone(device);
  onTestFinished(() => app.close());

  return {
    device,
    get app() {
      return app;
    },
    get account() {
      return accountOf(app);
    },
    get journal() {
      return accountOf(app).journal;
    },
    get keys() {
      return accountOf(app).keys;
    },
    isSignedIn: () => app.state.getState().account !== null,
    syncState: () => accountOf(app).sync.state.getState(),
    sessionState: () => accountOf(app).session.state.getState(),
    async restart() {
      app.close();
      app = await openPhone(device);
    },
  };
}

/** Signed in with the platform, and in airplane mode. */
export async function anOfflinePhone() {
  const phone = await launch();
  phone.device.network.setOnline(false);
  await phone.app.signIn('apple');

  return phone;
}
