import type { SecureStore } from '@predictions/mobile/src/device/secure-store';

export interface StandInSecureStore extends SecureStore {
  /** While locked, every call rejects, as on an iPhone between a restart and its first unlock. */
  setLocked(locked: boolean): void;
}

export function createStandInSecureStore(backing = new Map<string, string>()): StandInSecureStore {
  let isLocked = false;

  function items(): Promise<Map<string, string>> {
    return isLocked
      ? Promise.reject(new Error('The keychain is locked.'))
      : Promise.resolve(backing);
  }

  return {
    setLocked(locked) {
      isLocked = locked;
    },
    get: async (name) => (await items()).get(name) ?? null,
    async set(name, value) {
      (await items()).set(name, value);
    },
    async remove(name) {
      (await items()).delete(name);
    },
  };
}
