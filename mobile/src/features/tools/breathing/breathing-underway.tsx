import {
  BOX_BREATH,
  BREATH_WITHOUT_HOLDS,
  breathingDuration,
  EXERCISE_NAMES,
} from '@predictions/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { BreathScene } from '../scenes/breath-scene';
import { StopwatchButton } from '../timing/stopwatch-button';
import { timeLeft } from '../timing/time-left';
import { useStopwatch } from '../timing/use-stopwatch';
import type { BreathingChoices } from './breathing-setup';

interface Props {
  choices: BreathingChoices;
  onChange: (choices: BreathingChoices) => void;
  onFinish: () => void;
}

export function BreathingUnderway({ choices, onChange, onFinish }: Props): ReactNode {
  const { minutes, withoutHolds } = choices;
  const pattern = withoutHolds ? BREATH_WITHOUT_HOLDS : BOX_BREATH;
  const duration = breathingDuration(pattern, minutes);
  const stopwatch = useStopwatch({ duration, startsAtOnce: true, onFinish });

  const footer = (
    <>
      <StopwatchButton stopwatch={stopwatch} />
      <Button
        kind="quiet"
        label={withoutHolds ? 'Add the holds' : 'Leave out the holds'}
        onPress={() => onChange({ minutes, withoutHolds: !withoutHolds })}
      />
    </>
  );

  return (
    <Screen title={EXERCISE_NAMES.breathing} footer={footer}>
      <Column align="center" style={styles.centered}>
        <BreathScene pattern={pattern} stopwatch={stopwatch} />
        <Column gap="xs" align="center">
          <Text color="muted">{timeLeft(stopwatch)} left</Text>
          <Text variant="caption" color="muted" centered>
            Keep it gentle, and stop if you get dizzy.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
