import { type AnimatedStep, BREATH_WITHOUT_HOLDS, type PacedStep } from '@predictions/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../ui/card';
import { ProgressBar } from '../../../ui/progress-bar';
import { Ring } from '../../../ui/ring';
import { Text } from '../../../ui/text';
import { timeLeft } from '../timing/time-left';
import type { Stopwatch } from '../timing/use-stopwatch';
import { BreathScene } from './breath-scene';
import { RING_SIZE } from './discs';
import { RoomScene } from './room-scene';
import { StreamScene } from './stream-scene';

interface Props<Kind extends PacedStep> {
  step: Kind;
  stopwatch: Stopwatch;
  thought: string | undefined;
}

/** What there is to look at while a step's time passes. */
export function Scene({ step, stopwatch, thought }: Props<PacedStep>): ReactNode {
  const fraction = stopwatch.elapsed / stopwatch.duration;
  const left = timeLeft(stopwatch);

  if (step.kind === 'animated') {
    return (
      <>
        <Animation step={step} stopwatch={stopwatch} thought={thought} />
        <Text variant="caption" color="muted">
          {left} left
        </Text>
      </>
    );
  }

  if (step.leadIn !== undefined) {
    return (
      <Card style={styles.wide}>
        <Text variant="statement" color="accent">
          {step.leadIn}
        </Text>
        <Text variant="statement">“{thought}”</Text>
        <ProgressBar label={`${left} left`} fraction={fraction} />
      </Card>
    );
  }

  return (
    <Ring label={`${left} left`} fraction={fraction} size={RING_SIZE}>
      <Text variant="figure">{left}</Text>
    </Ring>
  );
}

function Animation({ step, stopwatch, thought }: Props<AnimatedStep>): ReactNode {
  switch (step.scene) {
    case 'stream':
      return <StreamScene thought={thought} stopwatch={stopwatch} />;
    case 'room':
      return <RoomScene stopwatch={stopwatch} />;
    case 'breath':
      return <BreathScene pattern={BREATH_WITHOUT_HOLDS} stopwatch={stopwatch} />;
  }
}

const styles = StyleSheet.create({ wide: { alignSelf: 'stretch' } });
