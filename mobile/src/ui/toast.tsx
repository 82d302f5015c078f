import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Text } from './text';
import { GUTTER, radius, space, themedStyles } from './theme';

const VISIBLE_DURATION = 6000;
// A toast sits below the header, so that it never covers crisis help.
const TALLEST_HEADER = 64;

const config: ToastConfig = {
  message: ({ text1, isVisible }) => <Bubble message={text1} isVisible={isVisible} />,
};

export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Where toasts appear. It is mounted once, above the screens. */
export function Toasts(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="message"
      config={config}
      topOffset={insets.top + TALLEST_HEADER}
      visibilityTime={VISIBLE_DURATION}
    />
  );
}

function Bubble({ message, isVisible }: { message?: string; isVisible: boolean }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden={!isVisible} style={styles.bubble}>
      <Text variant="caption" color="background">
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    marginHorizontal: GUTTER,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
}));
