import { type SessionTokens, sessionTokensSchema } from '@predictions/core';

import type { SecureStore } from '../../device/secure-store';
import { parseJson } from '../parse-json';

export interface TokenStore {
  get(): SessionTokens | null;
  /** Tokens are used only once they are stored, since using them retires the ones before. */
  save(tokens: SessionTokens): Promise<void>;
  clear(): Promise<void>;
}

export async function openTokenStore(secureStore: SecureStore, owner: string): Promise<TokenStore> {
  const name = `session.${owner}`;
  const stored = await secureStore.get(name);
  let current = sessionTokensSchema.safeParse(parseJson(stored ?? '')).data ?? null;

  return {
    get: () => current,
    async save(tokens) {
      await secureStore.set(name, JSON.stringify(tokens));
      current = tokens;
    },
    async clear() {
      current = null;
      await secureStore.remove(name);
    },
  };
}
