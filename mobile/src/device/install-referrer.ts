import { getInstallReferrerAsync } from 'expo-application';
import { Platform } from 'react-native';

export interface InstallReferrer {
  /** The `referrer` of the store link that led to this install. The App Store passes none on. */
  read(): Promise<string>;
}

export const installReferrer: InstallReferrer = {
  read: () => (Platform.OS === 'android' ? getInstallReferrerAsync() : Promise.resolve('')),
};
