import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** The system's own cover for the app switcher, which is in place before JavaScript can draw. */
export interface ScreenPrivacy {
  protect(): Promise<void>;
  release(): Promise<void>;
}

const blurOnResigning: ScreenPrivacy = {
  protect: () => enableAppSwitcherProtectionAsync(FULL_BLUR),
  release: () => disableAppSwitcherProtectionAsync(),
};

// FLAG_SECURE leaves the preview blank, and blocks screenshots too.
const secureWindow: ScreenPrivacy = {
  protect: () => preventScreenCaptureAsync(),
  release: () => allowScreenCaptureAsync(),
};

export const screenPrivacy = Platform.OS === 'ios' ? blurOnResigning : secureWindow;
