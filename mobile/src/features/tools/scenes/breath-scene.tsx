import { breathAt, type BreathPattern } from '@predictions/core';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from '../../../shell/services';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import type { Stopwatch } from '../timing/use-stopwatch';
import { useDiscStyles } from './discs';
import { useSceneTime } from './use-scene-time';

const EMPTY_SCALE = 0.5;
const AT_REST = { ready: 'Ready', paused: 'Paused', finished: 'Breathe freely' };

interface Props {
  pattern: BreathPattern;
  stopwatch: Stopwatch;
}

/** Each phase is shown, tapped and spoken, so that it can be followed with the eyes closed. */
export function BreathScene({ pattern, stopwatch }: Props): ReactNode {
  const { haptics } = useServices();
  const styles = useDiscStyles();
  const time = useSceneTime(stopwatch);
  const { status, elapsed } = stopwatch;
  const { phase, secondsLeft } = breathAt(pattern, elapsed);
  const isRunning = status === 'running';

  useAnnouncement(isRunning ? phase.instruction : undefined);
  useEffect(() => {
    if (isRunning) haptics.tap();
  }, [isRunning, phase, haptics]);

  const swell = useAnimatedStyle(() => {
    const fullness = interpolate(
      time.get() % pattern.round,
      [0, ...pattern.phases.map((each) => each.endsAt)],
      [0, ...pattern.phases.map((each) => each.fullness)],
    );
    const eased = (1 - Math.cos(Math.PI * fullness)) / 2;

    return { transform: [{ scale: EMPTY_SCALE + (1 - EMPTY_SCALE) * eased }] };
  });

  return (
    <Column gap="lg" align="center">
      <View aria-hidden style={styles.rim}>
        <Animated.View style={[styles.swelling, swell]} />
        <View style={styles.center}>
          {isRunning && (
            <Text variant="figure" color="onAccent">
              {secondsLeft}
            </Text>
          )}
        </View>
      </View>
      <Text variant="title" centered>
        {isRunning ? phase.instruction : AT_REST[status]}
      </Text>
    </Column>
  );
}
