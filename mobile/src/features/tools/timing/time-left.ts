import { SECOND } from '@predictions/core';
import { Duration } from 'luxon';

import type { Stopwatch } from './use-stopwatch';

/** "1:05" */
export function timeLeft({ duration, elapsed }: Stopwatch): string {
  return Duration.fromObject({ seconds: Math.ceil((duration - elapsed) / SECOND) }).toFormat(
    'm:ss',
  );
}
