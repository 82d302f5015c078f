import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STROKE = 8;
const RADIUS = 50 - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
const FILL_DURATION = 900;

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  size: number;
  /** Drawn in the middle. */
  children: ReactNode;
}

/** A ring that eases to each new value. Reanimated skips the easing under Reduce Motion. */
export function Ring({ label, fraction, size, children }: Props): ReactNode {
  const colors = useColors();
  const shown = useSharedValue(fraction);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - shown.get()) }));

  useEffect(() => {
    shown.set(withTiming(fraction, { duration: FILL_DURATION }));
  }, [fraction, shown]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.fromTheTop}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.accentSoft} />
          {fraction > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arc}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
