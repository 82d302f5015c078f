import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.line },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));
