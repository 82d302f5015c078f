import { keyIdSchema } from '@predictions/core';
import { z } from 'zod';

import type { LocalValue, LocalValues } from '../local-values';
import type { DataServices } from '../services';
import type { SealingKey } from './ciphertext';
import { encryptionKeyOf, formatRecoveryCode, keyIdOf, parseRecoveryCode } from './secret';

/** The secure store cannot list its items, so the ids of the stored secrets are kept here. */
const KEY_IDS: LocalValue<string[]> = {
  key: 'keys.ids',
  schema: z.array(keyIdSchema),
  fallback: [],
};

export interface AccountKey extends SealingKey {
  recoveryCode: string;
}

/** Every secret of one account that this phone has. Each is stored under its own key id. */
export interface Keyring {
  get(keyId: string): AccountKey | null;
  /** Oldest first. */
  all(): AccountKey[];
  /** Looks in the keychains too: one outlives a reinstall, and the other reaches a new iPhone. */
  find(keyId: string): Promise<AccountKey | null>;
  add(secret: Uint8Array): Promise<AccountKey>;
  onAdd(listener: () => void): void;
  /** Removes every secret, from iCloud Keychain too. */
  destroy(): Promise<void>;
}

/** Rejects, having written nothing, when a secret cannot be read. */
export async function openKeyring(
  { secureStore, cloudKeychain, cryptography, monitoring }: DataServices,
  owner: string,
  local: LocalValues,
): Promise<Keyring> {
  const keys = new Map<string, AccountKey>();
  const listeners: (() => void)[] = [];
  const nameOf = (keyId: string): string => `secret.${owner}.${keyId}`;

  async function keyOf(secret: Uint8Array): Promise<AccountKey> {
    const cipher = await cryptography.createCipher(encryptionKeyOf(secret));

    return { id: keyIdOf(secret), cipher, recoveryCode: formatRecoveryCode(secret) };
  }

  async function add(secret: Uint8Array): Promise<AccountKey> {
    const key = await keyOf(secret);

    local.set(KEY_IDS, Array.from(new Set(local.get(KEY_IDS)).add(key.id)));
    await secureStore.set(nameOf(key.id), key.recoveryCode);
    // The recovery code still works where iCloud Keychain does not.
    await copyToCloud(key).catch(monitoring.report);

    keys.set(key.id, key);
    listeners.forEach((listener) => listener());
    return key;
  }

  async function copyToCloud({ id, recoveryCode }: AccountKey): Promise<void> {
    // Setting an item deletes it first, and that deletion would reach the other phones.
    if ((await cloudKeychain.get(nameOf(id))) === recoveryCode) return;

    await cloudKeychain.set(nameOf(id), recoveryCode);
  }

  async function findInKeychains(keyId: string): Promise<AccountKey | null> {
    const code =
      (await secureStore.get(nameOf(keyId))) ??
      (await cloudKeychain.get(nameOf(keyId)).catch(monitoring.report));
    const secret = parseRecoveryCode(code ?? '');

    return secret && keyIdOf(secret) === keyId ? add(secret) : null;
  }

  for (const keyId of local.get(KEY_IDS)) {
    const secret = parseRecoveryCode((await secureStore.get(nameOf(keyId))) ?? '');
    if (secret) keys.set(keyIdOf(secret), await keyOf(secret));
  }

  return {
    get: (keyId) => keys.get(keyId) ?? null,
    all: () => Array.from(keys.values()),
    find: async (keyId) => keys.get(keyId) ?? findInKeychains(keyId),
    add,
    onAdd: (listener) => listeners.push(listener),
    async destroy() {
      keys.clear();

      for (const name of local.get(KEY_IDS).map(nameOf)) {
        await secureStore.remove(name).catch(monitoring.report);
        await cloudKeychain.remove(name).catch(monitoring.report);
      }
    },
  };
}
