import type { StoreApi } from 'zustand/vanilla';

import type { EntryStore } from '../journal/entry-store';
import { singleFlight } from '../single-flight';
import type { Sync } from '../sync/sync';
import type { CurrentKey, KeysState } from './current-key';
import { type EntryOpener, keyIdsIn } from './entry-opener';
import type { Keyring } from './keyring';
import { keyIdOf, parseRecoveryCode } from './secret';

/** What a person can do about the key that seals their words. */
export interface Keys {
  state: StoreApi<KeysState>;
  /** Null unless the status is "ready". */
  recoveryCode(): string | null;
  /** Codes for words sealed before someone continued without them. Usually there are none. */
  olderRecoveryCodes(): string[];
  /** False, keeping nothing, when the text is not a code of this account. */
  enterRecoveryCode(text: string): Promise<boolean>;
  /** Claims a new key and deletes nothing. Throws when the server cannot be reached. */
  continueWithoutOldWords(): Promise<void>;
}

interface KeysParts {
  currentKey: CurrentKey;
  keyring: Keyring;
  entries: EntryStore;
  opener: EntryOpener;
  sync: Sync;
}

export function createKeys({ currentKey, keyring, entries, opener, sync }: KeysParts): Keys {
  function belongsToAccount(keyId: string): boolean {
    return (
      keyId === currentKey.id() ||
      keyring.get(keyId) !== null ||
      keyIdsIn(entries.withCiphertext).has(keyId)
    );
  }

  return {
    state: currentKey.state,
    recoveryCode: () => currentKey.get()?.recoveryCode ?? null,
    olderRecoveryCodes: () => currentKey.older().map((key) => key.recoveryCode),

    async enterRecoveryCode(text) {
      const secret = parseRecoveryCode(text);
      if (!secret || !belongsToAccount(keyIdOf(secret))) return false;

      await keyring.add(secret);
      await opener.openStored();

      void sync.run();
      return true;
    },

    continueWithoutOldWords: singleFlight(async () => {
      if (currentKey.state.getState().status !== 'missing') return;

      await currentKey.replace();
      void sync.run();
    }),
  };
}
