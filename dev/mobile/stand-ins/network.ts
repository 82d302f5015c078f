import type { Network } from '@predictions/mobile/src/device/network';
import { createStore } from 'zustand/vanilla';

export interface StandInNetwork extends Network {
  setOnline(online: boolean): void;
}

/** Passes requests to `send`, with an airplane mode. */
export function createStandInNetwork(send: typeof fetch): StandInNetwork {
  const online = createStore<boolean>(() => true);

  return {
    isOnline: online.getState,
    onChange: (listener) => online.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => online.setState(isOnline),
    fetch: (input, init) =>
      online.getState() ? send(input, init) : Promise.reject(new Error('fetch failed: offline')),
  };
}
