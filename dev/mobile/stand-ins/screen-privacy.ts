import type { ScreenPrivacy } from '@predictions/mobile/src/device/screen-privacy';

export interface StandInScreenPrivacy extends ScreenPrivacy {
  isProtecting(): boolean;
}

export function createStandInScreenPrivacy(): StandInScreenPrivacy {
  let isProtecting = false;

  function setProtecting(protecting: boolean): Promise<void> {
    isProtecting = protecting;
    return Promise.resolve();
  }

  return {
    isProtecting: () => isProtecting,
    protect: () => setProtecting(true),
    release: () => setProtecting(false),
  };
}
