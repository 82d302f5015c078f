import { z } from 'zod';

/** In the order of their names. */
export const HELP_REGIONS = [
  'AU',
  'BR',
  'CA',
  'FR',
  'DE',
  'IN',
  'IE',
  'MX',
  'NL',
  'NZ',
  'SG',
  'ZA',
  'ES',
  'GB',
  'US',
  'elsewhere',
] as const;
export const helpRegionSchema = z.enum(HELP_REGIONS);
export type HelpRegion = z.infer<typeof helpRegionSchema>;

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export interface CrisisLine {
  name: string;
  number: string;
  takesTexts?: boolean;
}

export interface RegionalHelp {
  name: string;
  /** Reaches an ambulance from a mobile phone. */
  emergency?: string;
  line?: CrisisLine;
}

/** Sources are in docs/crisis-help.md. Check each number with its operator before a release. */
export const REGIONAL_HELP: Record<HelpRegion, RegionalHelp> = {
  AU: { name: 'Australia', emergency: '000', line: { name: 'Lifeline', number: '13 11 14' } },
  BR: { name: 'Brazil', emergency: '192', line: { name: 'CVV', number: '188' } },
  CA: {
    name: 'Canada',
    emergency: '911',
    line: { name: '9-8-8 Suicide Crisis Helpline', number: '988', takesTexts: true },
  },
  FR: {
    name: 'France',
    emergency: '112',
    line: { name: 'Numéro national de prévention du suicide', number: '3114' },
  },
  DE: {
    name: 'Germany',
    emergency: '112',
    line: { name: 'TelefonSeelsorge', number: '0800 111 0 111' },
  },
  IN: { name: 'India', emergency: '112', line: { name: 'Tele MANAS', number: '14416' } },
  IE: { name: 'Ireland', emergency: '112', line: { name: 'Samaritans', number: '116 123' } },
  MX: {
    name: 'Mexico',
    emergency: '911',
    line: { name: 'Línea de la Vida', number: '800 911 2000' },
  },
  NL: {
    name: 'Netherlands',
    emergency: '112',
    line: { name: '113 Zelfmoordpreventie', number: '113' },
  },
  NZ: {
    name: 'New Zealand',
    emergency: '111',
    line: { name: '1737, Need to talk?', number: '1737', takesTexts: true },
  },
  SG: {
    name: 'Singapore',
    emergency: '995',
    line: { name: 'Samaritans of Singapore', number: '1767' },
  },
  ZA: { name: 'South Africa', emergency: '112', line: { name: 'SADAG', number: '0800 567 567' } },
  ES: { name: 'Spain', emergency: '112', line: { name: 'Línea 024', number: '024' } },
  GB: { name: 'United Kingdom', emergency: '999', line: { name: 'Samaritans', number: '116 123' } },
  US: {
    name: 'United States',
    emergency: '911',
    line: { name: '988 Suicide & Crisis Lifeline', number: '988', takesTexts: true },
  },
  // No number is right everywhere, and a wrong one would cost someone time.
  elsewhere: { name: 'Another country' },
};

/** The region for an ISO 3166 country code, such as a phone's. */
export function helpRegionFor(countryCode: string | null): HelpRegion {
  return HELP_REGIONS.find((region) => region === countryCode?.toUpperCase()) ?? 'elsewhere';
}

export function phoneUrl(scheme: 'tel' | 'sms', number: string): string {
  return `${scheme}:${number.replace(/[^\d+]/g, '')}`;
}
