import { breathingDuration, type BreathPattern, EXERCISE_NAMES } from '@predictions/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { BreathScene } from '../scenes/breath-scene';
import { StopwatchButton } from '../timing/stopwatch-button';
import { timeLeft } from '../timing/time-left';
import { useStopwatch } from '../timing/use-stopwatch';

interface Props {
  pattern: BreathPattern;
  minutes: number;
  onFinish: () => void;
}

export function BreathingUnderway({ pattern, minutes, onFinish }: Props): ReactNode {
  const duration = breathingDuration(pattern, minutes);
  const stopwatch = useStopwatch({ duration, startsAtOnce: true, onFinish });

  return (
    <Screen title={EXERCISE_NAMES.breathing} footer={<StopwatchButton stopwatch={stopwatch} />}>
      <Column align="center" style={styles.centered}>
        <BreathScene pattern={pattern} stopwatch={stopwatch} />
        <Text color="muted">{timeLeft(stopwatch)} left</Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
