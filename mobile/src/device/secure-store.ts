import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Short secrets, kept by the system. A name is made of letters, digits, dots and dashes. */
export interface SecureStore {
  /** Null only when there is no such item. Rejects when the item cannot be read right now. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

// A sync may still be running when the screen locks. These items also move with an encrypted
// backup, so the files restored beside them still open.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStore: SecureStore = {
  get: (name) => getItemAsync(name, OPTIONS),
  set: (name, value) => setItemAsync(name, value, OPTIONS),
  remove: (name) => deleteItemAsync(name, OPTIONS),
};
