import { getLocales } from 'expo-localization';

export interface Region {
  /** The ISO 3166 code of the region in the phone's settings, such as "GB". */
  countryCode(): string | null;
}

export const region: Region = {
  countryCode: () => getLocales()[0].regionCode,
};
