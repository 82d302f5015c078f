import { wholePercent } from '@predictions/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, radius, themedStyles, useColors } from '../../ui/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

/** A level bar. It is decoration, so the text beside it must give the figure. */
export function Measure({ fraction, color }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${wholePercent(fraction)}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.background },
  bar: { height: 8, borderRadius: radius.pill },
}));
