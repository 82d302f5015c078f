import { SECOND } from '@predictions/core';
import { useEffect, useState } from 'react';

import { useServices } from './services';

const TICK = 10 * SECOND;

/** The time, kept fresh while the component is on screen. */
export function useNow(): number {
  return useClockReading(useServices().clock.now);
}

export function useTimeZone(): string {
  return useClockReading(useServices().clock.timeZone);
}

function useClockReading<T>(read: () => T): T {
  const { clock } = useServices();
  const [reading, setReading] = useState(read);

  useEffect(() => {
    const refresh = (): void => setReading(read());
    const timer = setInterval(refresh, TICK);
    const stopListening = clock.onChange(refresh);

    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [clock, read]);

  return reading;
}
