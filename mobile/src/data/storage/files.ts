import base64 from 'base64-js';

import { fingerprintOf } from '../fingerprint';
import type { DataServices } from '../services';
import { joinTwins, type TwinFile } from './twin-file';

const DEVICE_KEY = 'device-key';
// MMKV takes its key as text of at most 32 characters, which is 24 bytes in base64.
const DEVICE_KEY_BYTES = 24;

export interface Files {
  open(name: string): TwinFile;
}

/** Rejects, having written nothing, when the device key cannot be read. */
export async function unlockFiles(services: DataServices): Promise<Files> {
  const { storage, secureStore, monitoring } = services;
  const key = (await secureStore.get(DEVICE_KEY)) ?? (await makeDeviceKey(services));

  // Writing with a wrong key destroys a file, so each key has file names of its own.
  const fingerprint = fingerprintOf(key);

  return {
    open: (name) =>
      joinTwins(
        storage.open(`${name}.${fingerprint}.a`, key),
        storage.open(`${name}.${fingerprint}.b`, key),
        monitoring.report,
      ),
  };
}

async function makeDeviceKey({ cryptography, secureStore }: DataServices): Promise<string> {
  const key = base64.fromByteArray(cryptography.randomBytes(DEVICE_KEY_BYTES));
  await secureStore.set(DEVICE_KEY, key);

  return key;
}
