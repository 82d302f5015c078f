import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { space } from './theme';

/** Enough to show the field that an error speaks of. */
const ROOM_ABOVE = 140;

/** Tells the screen that an error has appeared. Returns how to tell it that the error is gone. */
type RevealError = (error: View) => () => void;

export const RevealErrorContext = createContext<RevealError | null>(null);

interface ErrorScrolling {
  revealError: RevealError;
  showFirstError: () => void;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
}

/** Scrolls to the first error that appears, if it is out of sight or behind the keyboard. */
export function useErrorScrolling(
  scrollView: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): ErrorScrolling {
  const viewport = useRef({ top: 0, height: Infinity });
  const errors = useRef(new Set<View>());

  const showFirstError = useCallback(() => {
    const [first] = errors.current;
    if (!first || !content.current) return;

    first.measureLayout(content.current, (_left, top, _width, height) => {
      const y = offsetToShow({ top, height }, viewport.current);
      if (y !== null) scrollView.current?.scrollTo({ y, animated: false });
    });
  }, [content, scrollView]);

  const revealError = useCallback<RevealError>(
    (error) => {
      errors.current.add(error);
      if (errors.current.size === 1) showFirstError();

      return () => errors.current.delete(error);
    },
    [showFirstError],
  );

  return {
    revealError,
    showFirstError,
    scrollProps: {
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
    },
  };
}

interface Span {
  top: number;
  height: number;
}

/** Null when the error can already be seen. */
function offsetToShow(error: Span, viewport: Span): number | null {
  if (error.top < viewport.top) return Math.max(0, error.top - ROOM_ABOVE);

  const covered = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
  const offset = error.top + error.height + space.md - (viewport.height - covered);

  return offset > viewport.top ? Math.min(offset, error.top) : null;
}
