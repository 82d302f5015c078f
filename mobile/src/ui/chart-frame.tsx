import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** Says what the chart shows. A screen reader hears this in place of its parts. */
  label: string;
  /** Keeps the chart's place while its width is measured. */
  minHeight: number;
  children: (width: number) => ReactNode;
}

/** Gives a chart its width in points, which the chart library cannot take from the layout. */
export function ChartFrame({ label, minHeight, children }: Props): ReactNode {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight }}
    >
      <View aria-hidden style={styles.picture}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none', overflow: 'hidden' } });
