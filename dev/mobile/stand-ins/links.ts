import type { Links } from '@predictions/mobile/src/device/links';

export const SYSTEM_SETTINGS = 'app-settings:';

export interface StandInLinks extends Links {
  opened: string[];
}

export function createStandInLinks(): StandInLinks {
  const opened: string[] = [];

  function open(url: string): Promise<void> {
    opened.push(url);
    return Promise.resolve();
  }

  return { opened, open, openSystemSettings: () => open(SYSTEM_SETTINGS) };
}
