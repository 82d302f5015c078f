import { type ClaimKeyRequest, claimKeyResponseSchema, keyIdSchema } from '@predictions/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '../api/api';
import type { LocalValue, LocalValues } from '../local-values';
import type { DataServices } from '../services';
import type { AccountKey, Keyring } from './keyring';
import { SECRET_BYTES } from './secret';

const CURRENT_KEY_ID: LocalValue<string | null> = {
  key: 'keys.current-id',
  schema: keyIdSchema.nullable(),
  fallback: null,
};
/** A key that this phone made and the server has not taken. The next claim offers it again. */
const UNCLAIMED_KEY_ID: LocalValue<string | null> = { ...CURRENT_KEY_ID, key: 'keys.unclaimed-id' };

export interface KeysState {
  /** It is "unknown" until the first sync, and "missing" when this phone lacks the account's key. */
  status: 'unknown' | 'ready' | 'missing';
}

/** The key that the account seals with. The server decides which one that is. */
export interface CurrentKey {
  state: StoreApi<KeysState>;
  id(): string | null;
  get(): AccountKey | null;
  /** The other keys on this phone that words may have been sealed with. */
  older(): AccountKey[];
  /** Takes the server's word for the key id. Where it has none yet, this phone claims one. */
  follow(keyId: string | null): Promise<void>;
  /** Asks the server to take a new key in place of the current one. */
  replace(): Promise<void>;
}

export function createCurrentKey(
  { cryptography }: DataServices,
  { api, keyring, local }: { api: Api; keyring: Keyring; local: LocalValues },
): CurrentKey {
  const id = (): string | null => local.get(CURRENT_KEY_ID);
  const get = (): AccountKey | null => keyWithId(id());
  const state = createStore<KeysState>(() => ({ status: currentStatus() }));

  function keyWithId(keyId: string | null): AccountKey | null {
    return keyId === null ? null : keyring.get(keyId);
  }

  function currentStatus(): KeysState['status'] {
    if (id() === null) return 'unknown';

    return get() ? 'ready' : 'missing';
  }

  function publishStatus(): void {
    const status = currentStatus();
    if (status !== state.getState().status) state.setState({ status });
  }

  async function adopt(keyId: string | null): Promise<void> {
    if (keyId !== null) await keyring.find(keyId);

    if (keyId !== id()) local.set(CURRENT_KEY_ID, keyId);
    if (keyId === local.get(UNCLAIMED_KEY_ID)) local.remove(UNCLAIMED_KEY_ID);
    publishStatus();
  }

  /** It is stored before it is claimed, so that a lost reply cannot lose the account's key. */
  async function unclaimedKey(): Promise<AccountKey> {
    const key =
      keyWithId(local.get(UNCLAIMED_KEY_ID)) ??
      (await keyring.add(cryptography.randomBytes(SECRET_BYTES)));

    local.set(UNCLAIMED_KEY_ID, key.id);
    return key;
  }

  async function claim(key: AccountKey, replaces: string | null): Promise<void> {
    const body: ClaimKeyRequest = { keyId: key.id, replaces };
    const winner = await api.request({
      method: 'PUT',
      path: '/account/key',
      body,
      response: claimKeyResponseSchema,
    });

    await adopt(winner.keyId);
  }

  keyring.onAdd(publishStatus);

  return {
    state,
    id,
    get,
    older: () =>
      keyring.all().filter((key) => key.id !== id() && key.id !== local.get(UNCLAIMED_KEY_ID)),
    async follow(keyId) {
      if (keyId !== null) return adopt(keyId);

      // A server restored from an early backup is given the key that is already in use.
      return claim(get() ?? (await unclaimedKey()), null);
    },
    async replace() {
      const replaces = id();
      await claim(await unclaimedKey(), replaces);
    },
  };
}
