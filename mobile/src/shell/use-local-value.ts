import { useState, useSyncExternalStore } from 'react';

import type { LocalValue, LocalValues } from '../data/local-values';
import { useServices } from './services';

/** Reads a value that is kept on this phone only, and draws again when it changes. */
export function useLocalValue<T>(local: LocalValues, value: LocalValue<T>): T {
  return useSyncExternalStore(local.subscribe, () => local.get(value));
}

/** Form state that outlives its screen and the app. */
export function useDraft<T>(local: LocalValues, value: LocalValue<T>): [T, (next: T) => void] {
  const { monitoring } = useServices();
  const [draft, setDraft] = useState(() => local.get(value));

  function keep(next: T): void {
    setDraft(next);

    try {
      local.set(value, next);
    } catch (error) {
      // A full disk must not stop the typing. Saving will say what is wrong.
      monitoring.report(error);
    }
  }

  return [draft, keep];
}
