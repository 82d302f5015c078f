import { type AnimatedStep, BREATH_WITHOUT_HOLDS, type PacedStep } from '@predictions/core';
import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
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

/** What there is to look at while a step's time passes. Its child is the current cue. */
export function Scene({
  step,
  stopwatch,
  thought,
  children,
}: PropsWithChildren<Props<PacedStep>>): ReactNode {
  const fraction = stopwatch.elapsed / stopwatch.duration;
  const left = timeLeft(stopwatch);

  if (step.kind === 'animated') {
    return (
      <Column align="center">
        <Animation step={step} stopwatch={stopwatch} thought={thought} />
        {children}
        <Text variant="caption" color="muted">
          {left} left
        </Text>
      </Column>
    );
  }

  if (step.leadIn !== undefined) {
    return (
      <Column gap="xl">
        <Card>
          <Text variant="statement" color="accent">
            {step.leadIn}
          </Text>
          <Text variant="statement">“{thought?.trim()}”</Text>
          <ProgressBar label={`${left} left`} fraction={fraction} />
        </Card>
        {children}
      </Column>
    );
  }

  return (
    <Column gap="lg" align="center">
      {children}
      <Ring label={`${left} left`} fraction={fraction} size={RING_SIZE}>
        <Text variant="figure">{left}</Text>
      </Ring>
    </Column>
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
