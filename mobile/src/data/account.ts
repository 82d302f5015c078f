import type { StoreApi } from 'zustand/vanilla';

import type { Api } from './api/api';
import type { Journal } from './journal/journal';
import type { Keys } from './keys/keys';
import type { LocalValues } from './local-values';
import type { AccountPreferences } from './preferences';
import type { SessionState } from './session/session';
import type { Sync } from './sync/sync';

/** Everything that belongs to the person who is signed in. */
export interface Account {
  journal: Journal;
  sync: Sync;
  keys: Keys;
  api: Api;
  /** This person's values on this phone, such as drafts. They outlast a sign-out. */
  local: LocalValues;
  preferences: AccountPreferences;
  session: { state: StoreApi<SessionState> };
}
