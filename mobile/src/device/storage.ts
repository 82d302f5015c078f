import { createMMKV } from 'react-native-mmkv';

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

export const storage: Storage = {
  open(name, encryptionKey) {
    const file = createMMKV({ id: name, encryptionKey, encryptionType: 'AES-256' });

    return {
      keys: () => file.getAllKeys(),
      get: (key) => file.getString(key),
      set: (key, value) => file.set(key, value),
      remove: (key) => file.remove(key),
      // Not deleteMMKV: it frees the native object, which the library's own AppState listeners
      // go on calling.
      erase: () => file.clearAll(),
    };
  },
};
