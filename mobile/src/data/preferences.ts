import { DEFAULT_PREFERENCES, type Preferences, preferencesSchema } from '@predictions/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LocalValue, LocalValues } from './local-values';

type Patch = Partial<Preferences>;

const patchSchema = preferencesSchema.partial();

/** What the server last said, and what was changed on this phone since. */
const STORED: LocalValue<{ synced: Patch; changed: Patch }> = {
  key: 'preferences',
  schema: z.object({ synced: patchSchema, changed: patchSchema }),
  fallback: { synced: {}, changed: {} },
};

export interface AccountPreferences {
  state: StoreApi<Preferences>;
  /** Throws, changing nothing, when storage fails. */
  update(patch: Patch): void;
}

export interface SyncedPreferences extends AccountPreferences {
  /** Only these are sent, so that two phones can each change a different preference. */
  changes(): Patch | undefined;
  onUpdate(listener: () => void): void;
  /** Takes the server's preferences, apart from those that changed again since `sent`. */
  settle(sent: Patch | undefined, fromServer: Preferences): void;
  markAllChanged(): void;
}

export function createPreferences(local: LocalValues): SyncedPreferences {
  const state = createStore(current);
  const listeners: (() => void)[] = [];

  function current(): Preferences {
    const { synced, changed } = local.get(STORED);

    return { ...DEFAULT_PREFERENCES, ...synced, ...changed };
  }

  function save(synced: Patch, changed: Patch): void {
    local.set(STORED, { synced, changed });

    const news = difference(current(), state.getState());
    if (!isEmpty(news)) state.setState(news);
  }

  return {
    state,
    update(patch) {
      const { synced, changed } = local.get(STORED);
      save(synced, { ...changed, ...patchSchema.parse(patch) });
      listeners.forEach((listener) => listener());
    },
    changes() {
      const { changed } = local.get(STORED);
      return isEmpty(changed) ? undefined : changed;
    },
    onUpdate: (listener) => listeners.push(listener),
    settle(sent, fromServer) {
      save(fromServer, difference(local.get(STORED).changed, sent ?? {}));
    },
    markAllChanged() {
      const { synced, changed } = local.get(STORED);
      save({}, { ...synced, ...changed });
    },
  };
}

/** The fields of `patch` that have another value in `base`. */
function difference(patch: Patch, base: Record<string, unknown>): Patch {
  return Object.fromEntries(
    Object.entries(patch).filter(([name, value]) => !shallow<unknown>(value, base[name])),
  );
}

function isEmpty(patch: Patch): boolean {
  return Object.keys(patch).length === 0;
}
