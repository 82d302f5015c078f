import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

export interface Clock {
  now(): number;
  /** The phone's current IANA zone, such as "Europe/London". */
  timeZone(): string;
  /** Calls back when the time or the zone may have jumped. Returns how to stop listening. */
  onChange(listener: () => void): () => void;
}

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that it started in, so the system is asked instead.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });

    return () => subscription.remove();
  },
};
