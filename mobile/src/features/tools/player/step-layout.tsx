import {
  type Exercise,
  EXERCISE_NAMES,
  labelledAnswers,
  type Step,
  writtenAnswers,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { Answers } from '../../../ui/answers';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ProgressBar } from '../../../ui/progress-bar';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { HelpOffer } from '../../help/help-offer';
import { PlayerButtons } from './player-buttons';
import type { Play } from './use-play';
import { WorryInView } from './worry-in-view';

export interface StepProps<Kind extends Step = Step> {
  exercise: Exercise;
  play: Play;
  step: Kind;
  worryText: string | undefined;
}

interface Props extends StepProps {
  mainButton: ReactNode;
  onSkip?: () => void;
  /** Comes before the guidance, so that it is read first at any text size. */
  caution?: string;
  /** Leaves the whole screen to a scene. */
  hidesPrompt?: boolean;
  children: ReactNode;
}

/** What every step has: progress, the question, earlier answers, and the way on and back. */
export function StepLayout({
  exercise,
  play,
  step,
  worryText,
  mainButton,
  onSkip,
  caution,
  hidesPrompt,
  children,
}: Props): ReactNode {
  const { position, steps, session, back } = play;
  const progress = `Step ${position + 1} of ${steps.length}`;
  const recalled = labelledAnswers(exercise, session.answers).filter(({ key }) =>
    step.recalls?.includes(key),
  );

  useAnnouncement(`${progress}. ${step.title}`);

  return (
    <Screen
      title={progress}
      footer={
        <PlayerButtons onBack={position > 0 ? back : undefined} onSkip={onSkip}>
          {mainButton}
        </PlayerButtons>
      }
    >
      <Column gap="sm">
        <ProgressBar label={progress} fraction={(position + 1) / steps.length} />
        <Text variant="tag" color="muted">
          {EXERCISE_NAMES[exercise.id]}
        </Text>
      </Column>
      <WorryInView text={worryText} />
      {!hidesPrompt && (
        <Column gap="sm">
          <Text variant="title">{step.title}</Text>
          {caution !== undefined && (
            <Notice
              tone="attention"
              icon="warning-outline"
              title="Not for everyone"
              message={caution}
            />
          )}
          <Text color="muted">{step.guidance}</Text>
        </Column>
      )}
      <Answers answers={recalled} />
      {children}
      <HelpOffer texts={writtenAnswers(exercise, session.answers)} />
    </Screen>
  );
}
