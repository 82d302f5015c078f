import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { Monitoring } from './monitoring';

const LARGEST_PAGE_BYTES = 16_384;

/** An encrypted file of named strings. */
export interface StorageFile {
  keys(): string[];
  get(key: string): string | undefined;
  /** Throws when the value could not be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Destroys everything in the file. Open it anew to use it again. */
  erase(): void;
}

export interface Storage {
  /**
   * `encryptionKey` is 32 ASCII characters. With a wrong one the file opens as if it were empty,
   * and the first write destroys it.
   */
  open(name: string, encryptionKey: string): StorageFile;
}

export function createStorage(monitoring: Monitoring): Storage {
  // Not deleteMMKV: it frees the native object, which the library's own AppState listeners go on
  // calling.
  function erase(file: MMKV): void {
    file.clearAll();

    try {
      // Clearing cuts the file to one page, and leaves that page's bytes as they were.
      file.set('blank', ' '.repeat(LARGEST_PAGE_BYTES));
    } catch (error) {
      // A full disk must not stop a deletion.
      monitoring.report(error);
    }

    file.clearAll();
  }

  return {
    open(name, encryptionKey) {
      const file = createMMKV({ id: name, encryptionKey, encryptionType: 'AES-256' });

      return {
        keys: () => file.getAllKeys(),
        get: (key) => file.getString(key),
        set: (key, value) => file.set(key, value),
        remove: (key) => file.remove(key),
        erase: () => erase(file),
      };
    },
  };
}
