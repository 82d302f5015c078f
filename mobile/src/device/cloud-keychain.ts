import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureStore } from './secure-store';

/** Secrets that may reach the person's other phones. Nothing tells the app whether they did. */
export type CloudKeychain = SecureStore;

const iCloudKeychain: CloudKeychain = {
  async get(name) {
    const item = await getGenericPassword({ service: name, cloudSync: true });

    return item ? item.password : null;
  },
  async set(name, value) {
    await setGenericPassword(name, value, {
      service: name,
      cloudSync: true,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
  async remove(name) {
    await resetGenericPassword({ service: name, cloudSync: true });
  },
};

/** Android has no such keychain. There, the recovery code carries the key to a new phone. */
const noCloudKeychain: CloudKeychain = {
  get: () => Promise.resolve(null),
  set: () => Promise.resolve(),
  remove: () => Promise.resolve(),
};

export const cloudKeychain: CloudKeychain =
  Platform.OS === 'ios' ? iCloudKeychain : noCloudKeychain;
