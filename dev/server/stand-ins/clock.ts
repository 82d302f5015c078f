import type { Clock } from '@predictions/server/src/clock';

export interface MovableClock extends Clock {
  /** How many milliseconds it runs ahead of real time. */
  offset: number;
  /** It keeps running from there. */
  moveTo(time: number): void;
}

export function createMovableClock(): MovableClock {
  const clock: MovableClock = {
    offset: 0,
    now: () => Date.now() + clock.offset,
    moveTo(time) {
      clock.offset = time - Date.now();
    },
  };

  return clock;
}
