import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export interface Network {
  /** True until the phone is known to be offline. */
  isOnline(): boolean;
  /** Returns how to stop listening. */
  onChange(listener: (online: boolean) => void): () => void;
  fetch: typeof fetch;
}

export function createNetwork(serverUrl: string): Network {
  // Left to its defaults, NetInfo asks Google whether the phone is online.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  const online = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    online.setState(isConnected !== false && isInternetReachable !== false);
  });

  return {
    isOnline: online.getState,
    onChange: (listener) => online.subscribe((isOnline) => listener(isOnline)),
    fetch: (input, init) => fetch(input, init),
  };
}
