import type { ReactNode } from 'react';
import {
  type FlexAlignType,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';

import { type Space, space } from './theme';

interface ColumnProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, fill, style, ...props }: ColumnProps): ReactNode {
  return (
    <View style={[{ gap: space[gap], alignItems: align }, fill && styles.fill, style]} {...props} />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ align = 'center', wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const ROOMY_WIDTH = 300;

/** True when the text is so large for this phone that things side by side should be stacked. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < ROOMY_WIDTH;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
