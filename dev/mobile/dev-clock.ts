import type { Clock } from '@predictions/mobile/src/device/clock';
import type { Services } from '@predictions/mobile/src/shell/services';
import ky from 'ky';
import type { StoreApi } from 'zustand/vanilla';

import type { DevSettings } from './dev-settings';

/** A running clock that the dev menu moves forward, taking the dev server's along. */
export function createDevClock(
  { clock, serverUrl }: Services,
  settings: StoreApi<DevSettings>,
): Clock {
  function moveServerClock({ clockOffset }: DevSettings): void {
    ky.put(`${serverUrl}/dev/clock`, { json: { offset: clockOffset } }).catch(() =>
      console.warn(`The dev server at ${serverUrl} did not answer.`),
    );
  }
  moveServerClock(settings.getState());
  settings.subscribe(moveServerClock);

  return {
    now: () => clock.now() + settings.getState().clockOffset,
    timeZone: clock.timeZone,
    onChange(listener) {
      const stops = [clock.onChange(listener), settings.subscribe(() => listener())];

      return () => stops.forEach((stop) => stop());
    },
  };
}
