import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import { BUTTON_HEIGHT, useScheme } from '../ui/theme';

const FILLS = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

/** App Review turns down imitations of this button. */
export function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={FILLS[useScheme()]}
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={{ height: BUTTON_HEIGHT }}
    />
  );
}
