import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../../../ui/theme';
import type { Stopwatch } from '../timing/use-stopwatch';
import { useDiscStyles } from './discs';
import { useSceneTime } from './use-scene-time';

const TIGHT_SCALE = 0.48;

/** A feeling that keeps its size while the space around it widens. */
export function RoomScene({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const styles = useDiscStyles();
  const colors = useColors();
  const time = useSceneTime(stopwatch);
  const { duration } = stopwatch;

  const widen = useAnimatedStyle(() => ({
    transform: [{ scale: TIGHT_SCALE + (1 - TIGHT_SCALE) * (time.get() / duration) }],
  }));

  return (
    <View aria-hidden style={styles.rim}>
      <Animated.View style={[styles.swelling, widen]} />
      <View style={[styles.center, { backgroundColor: colors.ready }]} />
    </View>
  );
}
