import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** On Android both calls reject once the app's activity is gone. */
export interface KeepAwake {
  /** Stops the screen from sleeping until every tag has been released. */
  hold(tag: string): Promise<void>;
  release(tag: string): Promise<void>;
}

export const keepAwake: KeepAwake = { hold: activateKeepAwakeAsync, release: deactivateKeepAwake };
