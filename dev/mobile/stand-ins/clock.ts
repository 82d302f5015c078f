import type { Clock } from '@predictions/mobile/src/device/clock';
import { Duration, type DurationLike } from 'luxon';
import { createStore } from 'zustand/vanilla';

export interface StandInClock extends Clock {
  advance(duration: DurationLike): void;
  travelTo(timeZone: string): void;
}

/** A clock that stands still until it is moved. */
export function createStandInClock(start: { now: number; timeZone: string }): StandInClock {
  const store = createStore(() => start);

  return {
    now: () => store.getState().now,
    timeZone: () => store.getState().timeZone,
    onChange: (listener) => store.subscribe(() => listener()),
    advance(duration) {
      store.setState(({ now }) => ({ now: now + Duration.fromDurationLike(duration).toMillis() }));
    },
    travelTo: (timeZone) => store.setState({ timeZone }),
  };
}
