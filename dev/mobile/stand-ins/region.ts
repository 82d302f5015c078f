import type { Region } from '@predictions/mobile/src/device/region';

export function createStandInRegion(countryCode: string | null = 'US'): Region {
  return { countryCode: () => countryCode };
}
