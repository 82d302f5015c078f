import { Share } from 'react-native';

export interface ShareSheet {
  /** Offers a message to other apps. Android never says whether it was sent. */
  open(message: string): Promise<void>;
}

export const shareSheet: ShareSheet = {
  async open(message) {
    await Share.share({ message });
  },
};
