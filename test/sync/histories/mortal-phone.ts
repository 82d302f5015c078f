import { openPhone } from '@predictions/mobile/src/data/phone';
import type { DataServices } from '@predictions/mobile/src/data/services';
import { accountOf, aDevice, type Device } from '@predictions/mobile/test/data/support/test-phone';

import { createWire } from '../support/wire';
import type { Kill } from './steps';

export class KilledError extends Error {}

/** A signed-in phone whose app can be killed between any two storage writes. */
export async function aMortalPhone(serverUrl: string, user: string, iCloud: Map<string, string>) {
  const wire = createWire();
  const device = aDevice({ serverUrl, send: wire.send, iCloud });
  device.auth.chooseUser(user);
  device.network.setOnline(false);

  const kills: Kill[] = [];
  let process = aProcess(device, kills);
  let app = await openPhone(process.services);
  await app.signIn('apple');

  return {
    device,
    wire,
    get app() {
      return app;
    },
    get account() {
      return accountOf(app);
    },
    planKill: (kill: Kill) => void kills.push({ ...kill }),
    cancelKills: () => void kills.splice(0),
    async relaunchIfKilled() {
      while (process.isDead()) {
        app.close();
        process = aProcess(device, kills);
        app = await openPhone(process.services);
      }
    },
  };
}

export type MortalPhone = Awaited<ReturnType<typeof aMortalPhone>>;

/** One run of the app. Once it is dead, nothing that it does reaches storage or the network. */
function aProcess(device: Device, kills: Kill[]) {
  let isDead = false;

  function mortal<Arguments extends unknown[], Result>(
    write: (...args: Arguments) => Result,
    emptyFile?: () => void,
  ) {
    return (...args: Arguments) => {
      const [kill] = kills;
      if (!isDead && kill && kill.afterWrites-- === 0) {
        isDead = true;
        kills.shift();
        if (kill.emptiesFile) emptyFile?.();
      }

      if (isDead) throw new KilledError();
      return write(...args);
    };
  }

  const { storage, secureStore, cloudKeychain, network } = device;
  const services: DataServices = {
    ...device,
    storage: {
      open(name, key) {
        const file = storage.open(name, key);
        return {
          ...file,
          set: mortal(file.set, file.erase),
          remove: mortal(file.remove, file.erase),
        };
      },
    },
    secureStore: {
      ...secureStore,
      set: mortal(secureStore.set),
      remove: mortal(secureStore.remove),
    },
    cloudKeychain: { ...cloudKeychain, set: mortal(cloudKeychain.set) },
    network: {
      ...network,
      fetch: (input, init) =>
        isDead ? Promise.reject(new KilledError()) : network.fetch(input, init),
    },
  };

  return { services, isDead: () => isDead };
}
