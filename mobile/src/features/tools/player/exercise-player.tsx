import {
  type AnxietyType,
  exampleTheme,
  type Exercise,
  newSession,
  sessionToLog,
  stepsToPlay,
  type Worry,
} from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { useAccountIfSignedIn } from '../../../shell/phone';
import { useServices } from '../../../shell/services';
import { useLogSession } from '../sessions/use-log-session';
import { type Bookmark, waitingBookmark } from './bookmark';
import { IntroductionPage } from './introduction-page';
import { StepPage } from './step-page';
import { SummaryPage } from './summary-page';
import { usePlay } from './use-play';

interface Props {
  exercise: Exercise;
  anxietyTypes?: readonly AnxietyType[];
  worries?: readonly Worry[];
  /** The one among `worries` to work on. */
  worryId?: string;
}

/** Plays any exercise: its introduction, one step at a time, and a summary. It needs no account. */
export function ExercisePlayer({
  exercise,
  anxietyTypes = [],
  worries = [],
  worryId,
}: Props): ReactNode {
  const { clock, cryptography } = useServices();
  const account = useAccountIfSignedIn();
  const logSession = useLogSession();
  const [waiting] = useState(() => account && waitingBookmark(account, exercise.id));
  const [from, setFrom] = useState<Bookmark | null>(null);

  const shownWorryId = from ? from.session.worryId : worryId;
  const worry = worries.find(({ id }) => id === shownWorryId);

  function begin(distressBefore: number | null): void {
    // An app that was killed has its last words only in the bookmark, which is about to be replaced.
    if (waiting) logSession(sessionToLog(exercise, waiting.session));

    const session = newSession({
      id: cryptography.randomId(),
      techniqueId: exercise.id,
      kind: exercise.kind,
      startedAt: clock.now(),
      distressBefore,
      worryId: worry?.id,
    });
    logSession(session);
    setFrom({ session, stepKey: stepsToPlay(exercise, {}, Boolean(worry?.words))[0]?.key ?? null });
  }

  if (from)
    return <Playing exercise={exercise} from={from} anxietyTypes={anxietyTypes} worry={worry} />;

  const canResume = waiting !== null && (!worry || worry.id === waiting.session.worryId);

  return (
    <IntroductionPage
      exercise={exercise}
      anxietyTypes={anxietyTypes}
      worryText={worry?.words?.text}
      onBegin={begin}
      onResume={canResume ? () => setFrom(waiting) : undefined}
    />
  );
}

interface PlayingProps {
  exercise: Exercise;
  from: Bookmark;
  anxietyTypes: readonly AnxietyType[];
  worry: Worry | undefined;
}

function Playing({ exercise, from, anxietyTypes, worry }: PlayingProps): ReactNode {
  const worryText = worry?.words?.text;
  const play = usePlay(exercise, from, worryText !== undefined);
  const step = play.steps[play.position];
  if (!step) return <SummaryPage exercise={exercise} play={play} worryText={worryText} />;

  const examples = exercise.examples?.[exampleTheme(anxietyTypes, worry?.category)];

  return (
    <StepPage
      // Each step starts at the top of the page, with a stopwatch of its own.
      key={step.key}
      exercise={exercise}
      play={play}
      step={step}
      worryText={worryText}
      example={examples?.[step.key]}
    />
  );
}
