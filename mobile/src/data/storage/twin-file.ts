import type { StorageFile } from '../../device/storage';

/** A file that lacks this key is new, was emptied, or was only partly refilled. */
const WHOLE = '#whole';

export interface TwinFile extends StorageFile {
  /** Like `erase`, except that the file can still be used. */
  clear(): void;
}

/**
 * Two files that act as one. MMKV compacts a file in place, so a kill at that moment can empty it.
 * Only one twin is ever being written, and the other refills it on the next opening.
 */
export function joinTwins(
  first: StorageFile,
  second: StorageFile,
  onRefillFailed: (error: unknown) => void,
): TwinFile {
  const [main, spare] = isWhole(second) && !isWhole(first) ? [second, first] : [first, second];
  let isErased = false;

  function makeBothWhole(): void {
    try {
      if (!isWhole(main)) markWhole(main);
      if (!isWhole(spare)) refill(spare, main);
    } catch (error) {
      // A full disk must not keep anyone from reading. The next opening tries again.
      onRefillFailed(error);
    }
  }

  makeBothWhole();

  // The spare is written first, so that it holds everything that was ever read from the main file.
  return {
    keys: () => main.keys().filter((key) => key !== WHOLE),
    get: main.get,
    set(key, value) {
      if (isErased) throw new Error('This file has been erased.');

      spare.set(key, value);
      main.set(key, value);
    },
    remove(key) {
      spare.remove(key);
      main.remove(key);
    },
    clear() {
      spare.erase();
      main.erase();
      makeBothWhole();
    },
    erase() {
      isErased = true;
      spare.erase();
      main.erase();
    },
  };
}

function refill(file: StorageFile, source: StorageFile): void {
  for (const key of source.keys()) {
    const value = source.get(key);
    if (key !== WHOLE && value !== undefined) file.set(key, value);
  }

  markWhole(file);
}

function isWhole(file: StorageFile): boolean {
  return file.get(WHOLE) !== undefined;
}

function markWhole(file: StorageFile): void {
  file.set(WHOLE, 'true');
}
