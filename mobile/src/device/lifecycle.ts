import { AppState, type AppStateStatus } from 'react-native';

/** iOS is "inactive" in the app switcher and under system sheets such as Face ID. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence(): Presence;
  /** Returns how to stop listening. */
  onChange(listener: (presence: Presence) => void): () => void;
}

export const lifecycle: Lifecycle = {
  presence: () => presenceOf(AppState.currentState),
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(presenceOf(state)),
    );

    return () => subscription.remove();
  },
};

function presenceOf(state: AppStateStatus): Presence {
  return state === 'active' || state === 'background' ? state : 'inactive';
}
