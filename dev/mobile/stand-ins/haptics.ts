import type { Haptics } from '@predictions/mobile/src/device/haptics';

export interface StandInHaptics extends Haptics {
  taps(): number;
}

export function createStandInHaptics(): StandInHaptics {
  let taps = 0;

  return {
    taps: () => taps,
    tap() {
      taps += 1;
    },
  };
}
