import type { KeepAwake } from '@predictions/mobile/src/device/keep-awake';

export interface StandInKeepAwake extends KeepAwake {
  isHeld(): boolean;
}

export function createStandInKeepAwake(): StandInKeepAwake {
  const tags = new Set<string>();

  return {
    isHeld: () => tags.size > 0,
    hold(tag) {
      tags.add(tag);
      return Promise.resolve();
    },
    release(tag) {
      tags.delete(tag);
      return Promise.resolve();
    },
  };
}
