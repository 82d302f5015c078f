import { SECOND } from '@predictions/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../ui/text';
import { type ColorName, GUTTER, radius, themedStyles, useColors } from '../../../ui/theme';
import type { Stopwatch } from '../timing/use-stopwatch';
import { SCENE_SIZE } from './discs';
import { useSceneTime } from './use-scene-time';

const LEAF = 'M0 24L10 24C22 -4 72 -4 100 25C72 54 22 54 10 26.5L0 27Z';
const RIPPLES = [
  'M20 30q15 -7 30 0t30 0t30 0',
  'M215 62q15 -7 30 0t30 0t30 0',
  'M5 150q15 -7 30 0t30 0',
  'M150 192q15 -7 30 0t30 0t30 0',
  'M280 140q15 -7 30 0t30 0',
].join('');

interface Drift {
  width: number;
  top: number;
  color: ColorName;
  /** How long it takes to cross. */
  crossing: number;
  /** How far across it starts, from 0 to 1. */
  headStart: number;
}

const SMALL_LEAVES: Drift[] = [
  { width: 52, top: 18, color: 'ready', crossing: 19 * SECOND, headStart: 0.72 },
  { width: 44, top: 178, color: 'outline', crossing: 23 * SECOND, headStart: 0.25 },
  { width: 60, top: 166, color: 'ready', crossing: 27 * SECOND, headStart: 0.8 },
];
const LARGE_LEAF: Drift = {
  width: 220,
  top: 54,
  color: 'accent',
  crossing: 30 * SECOND,
  headStart: 0.46,
};

interface Props {
  thought: string | undefined;
  stopwatch: Stopwatch;
}

export function StreamScene({ thought, stopwatch }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const time = useSceneTime(stopwatch);

  return (
    <View accessible role="img" aria-label="Your thought drifts by on a leaf" style={styles.stream}>
      <Svg width="100%" height="100%" viewBox="0 0 350 220" preserveAspectRatio="xMidYMid slice">
        <Path
          d={RIPPLES}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.3}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      {SMALL_LEAVES.map((drift) => (
        <Leaf key={drift.top} drift={drift} time={time} />
      ))}
      <Leaf drift={LARGE_LEAF} time={time}>
        <Text
          variant="caption"
          color="onAccent"
          centered
          numberOfLines={3}
          allowFontScaling={false}
          style={styles.thought}
        >
          {thought}
        </Text>
      </Leaf>
    </View>
  );
}

interface LeafProps {
  drift: Drift;
  time: SharedValue<number>;
  children?: ReactNode;
}

function Leaf({ drift, time, children }: LeafProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { width, top, color, crossing, headStart } = drift;
  const distance = useWindowDimensions().width - 2 * GUTTER + width;

  const float = useAnimatedStyle(() => {
    const across = (headStart + time.get() / crossing) % 1;
    const sway = Math.sin(across * 4 * Math.PI);

    return {
      transform: [
        { translateX: across * distance - width },
        { translateY: 5 * sway },
        { rotate: `${4 * sway}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.leaf, { top }, float]}>
      <Svg width={width} height={width / 2} viewBox="0 0 100 50">
        <Path d={LEAF} fill={colors[color]} />
      </Svg>
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  stream: {
    height: SCENE_SIZE,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
  leaf: { position: 'absolute', left: 0, alignItems: 'center', justifyContent: 'center' },
  thought: { position: 'absolute', left: '22%', right: '20%' },
}));
