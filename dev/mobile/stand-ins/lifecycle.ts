import type { Lifecycle, Presence } from '@predictions/mobile/src/device/lifecycle';
import { createStore } from 'zustand/vanilla';

export interface StandInLifecycle extends Lifecycle {
  become(presence: Presence): void;
}

export function createStandInLifecycle(): StandInLifecycle {
  const store = createStore<Presence>(() => 'active');

  return {
    presence: store.getState,
    onChange: (listener) => store.subscribe((presence) => listener(presence)),
    become: (presence) => store.setState(presence),
  };
}
