import type { Clipboard } from '@predictions/mobile/src/device/clipboard';

export interface StandInClipboard extends Clipboard {
  copied: string[];
}

export function createStandInClipboard(): StandInClipboard {
  const copied: string[] = [];

  return {
    copied,
    copy(text) {
      copied.push(text);
      return Promise.resolve();
    },
  };
}
