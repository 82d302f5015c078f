import { Linking } from 'react-native';

export interface Links {
  /** Opens a web, tel: or sms: address. Rejects when nothing on the phone can. */
  open(url: string): Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSystemSettings(): Promise<void>;
}

export const links: Links = {
  async open(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
