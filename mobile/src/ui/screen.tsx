import { Stack } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Footer, useBottomInset } from './footer';
import { GUTTER, space, themedStyles } from './theme';
import { RevealErrorContext, useErrorScrolling } from './use-error-scrolling';

interface FrameProps {
  /** The stack header's title. A tab's title is set with the tabs. */
  title?: string;
  children: ReactNode;
}

/** A bare screen, for one that does its own scrolling. */
export function ScreenFrame({ title, children }: FrameProps): ReactNode {
  const styles = useStyles();
  // New options redraw the whole stack, which a form would otherwise cause at every keystroke.
  const options = useMemo(() => ({ title }), [title]);

  return (
    <View style={styles.frame}>
      {title !== undefined && <Stack.Screen options={options} />}
      {children}
    </View>
  );
}

interface Props extends FrameProps {
  /** The main action. */
  footer?: ReactNode;
}

/** A scrolling screen that keeps the focused field clear of the keyboard and the footer. */
export function Screen({ title, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const { revealError, showFirstError, scrollProps } = useErrorScrolling(scrollView, content);

  return (
    <ScreenFrame title={title}>
      <KeyboardAwareScrollView
        ref={scrollView}
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.grow}
        {...scrollProps}
      >
        <View
          ref={content}
          style={[styles.content, !footer && { paddingBottom: space.xl + bottomInset }]}
        >
          <RevealErrorContext value={revealError}>{children}</RevealErrorContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <Footer
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          // Trying again adds no new error, so this goes back to the one that is left.
          onTouchEnd={showFirstError}
        >
          {footer}
        </Footer>
      )}
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: GUTTER,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
}));
