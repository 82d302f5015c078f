import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, useContext } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './layout';
import { GUTTER, space, themedStyles } from './theme';

/** The room that a screen leaves for the home bar. Under the tabs, the tab bar leaves it. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();

  return tabBarHeight === undefined ? insets.bottom : 0;
}

type Props = Pick<ViewProps, 'children' | 'onLayout' | 'onTouchEnd'>;

/** Holds a screen's main action within reach of the thumb, and rides on top of the keyboard. */
export function Footer(props: Props): ReactNode {
  const styles = useStyles();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight + bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <Column gap="sm" style={styles.content} {...props} />
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { backgroundColor: colors.background },
  content: { paddingHorizontal: GUTTER, paddingVertical: space.md },
}));
