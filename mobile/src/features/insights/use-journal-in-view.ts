import { MINUTE, type Worry } from '@predictions/core';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useWorries } from '../../shell/account';
import { useNow, useTimeZone } from '../../shell/use-time';

// Midnight falls on a quarter of an hour in every zone, so a new day or week is never seen late.
const TIME_STEP = 15 * MINUTE;

/**
 * What a screen of figures is worked out from. Such a screen stays mounted behind others, so these
 * hold still until it is in view again, and a save elsewhere does not wait for its sums.
 */
export function useJournalInView(): { worries: Worry[]; now: number; zone: string } {
  return {
    worries: useLastSeen(useWorries()),
    now: useLastSeen(Math.floor(useNow() / TIME_STEP) * TIME_STEP),
    zone: useTimeZone(),
  };
}

function useLastSeen<T>(value: T): T {
  const isFocused = useIsFocused();
  const [lastSeen, setLastSeen] = useState(value);
  if (isFocused && lastSeen !== value) setLastSeen(value);

  return lastSeen;
}
