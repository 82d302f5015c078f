import type { Storage } from '@predictions/mobile/src/device/storage';

export interface StandInStorage extends Storage {
  /** While the disk is full, every `set` throws. */
  setFull(full: boolean): void;
}

/** Keeps each value in `backing`, unencrypted, under "<file name>/<key>". */
export function createStandInStorage(backing = new Map<string, string>()): StandInStorage {
  let isFull = false;

  return {
    setFull(full) {
      isFull = full;
    },
    open(name) {
      const prefix = `${name}/`;
      const paths = (): string[] => [...backing.keys()].filter((path) => path.startsWith(prefix));

      return {
        keys: () => paths().map((path) => path.slice(prefix.length)),
        get: (key) => backing.get(prefix + key),
        set(key, value) {
          if (isFull) throw new Error('The disk is full.');
          backing.set(prefix + key, value);
        },
        remove: (key) => backing.delete(prefix + key),
        erase: () => paths().forEach((path) => backing.delete(path)),
      };
    },
  };
}
