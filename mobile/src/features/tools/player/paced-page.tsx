import { cueAt, type PacedStep, SECOND, WORRY_STEP } from '@predictions/core';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { Scene } from '../scenes/scene';
import { StopwatchButton } from '../timing/stopwatch-button';
import { useStopwatch } from '../timing/use-stopwatch';
import { StepLayout, type StepProps } from './step-layout';

/** A step that takes a set time. It can always be skipped. */
export function PacedPage(props: StepProps<PacedStep>): ReactNode {
  const { step, play, worryText } = props;
  const stopwatch = useStopwatch({
    duration: step.seconds * SECOND,
    // Saying a sentence needs no getting ready.
    startsAtOnce: step.kind === 'timed' && step.leadIn !== undefined,
  });
  const isReady = stopwatch.status === 'ready';
  const isFinished = stopwatch.status === 'finished';
  const thought = worryText ?? play.session.answers[WORRY_STEP];
  const cue = cueAt(step, stopwatch.elapsed) ?? 'Go on when you are ready.';

  useAnnouncement(isReady ? undefined : cue);

  return (
    <StepLayout
      mainButton={
        isFinished ? (
          <Button label="Next" onPress={play.next} />
        ) : (
          <StopwatchButton stopwatch={stopwatch} />
        )
      }
      onSkip={isFinished ? undefined : play.next}
      caution={step.kind === 'timed' && isReady ? step.caution : undefined}
      hidesPrompt={step.kind === 'animated' && !isReady}
      {...props}
    >
      <Scene step={step} stopwatch={stopwatch} thought={thought}>
        {!isReady && (
          <Text variant="statement" centered>
            {cue}
          </Text>
        )}
      </Scene>
    </StepLayout>
  );
}
