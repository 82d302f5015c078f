import { isSameSitting, labelledAnswers, predictionDraft, writtenAnswers } from '@predictions/core';
import type { ReactNode } from 'react';

import { goBack } from '../../../shell/go-back';
import { useNow } from '../../../shell/use-time';
import { Answers } from '../../../ui/answers';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { Screen } from '../../../ui/screen';
import { useAnnouncement } from '../../../ui/use-announcement';
import { HelpOffer } from '../../help/help-offer';
import { DistressField } from '../distress-field';
import { LogPredictionButton } from './log-prediction-button';
import { PlayerButtons } from './player-buttons';
import type { StepProps } from './step-layout';
import { WorryInView } from './worry-in-view';

const TITLE = 'To take with you';

export function SummaryPage({ exercise, play, worryText }: Omit<StepProps, 'step'>): ReactNode {
  const now = useNow();
  const { session } = play;
  const answers = labelledAnswers(exercise, session.answers);
  const prediction = predictionDraft(session);

  useAnnouncement(TITLE);

  const footer = (
    <>
      {prediction && <LogPredictionButton draft={prediction} />}
      <PlayerButtons onBack={play.back}>
        <Button
          kind={prediction ? 'secondary' : 'primary'}
          label="Done"
          onPress={() => play.log() && goBack()}
        />
      </PlayerButtons>
    </>
  );

  return (
    <Screen title="Summary" footer={footer}>
      <Intro title={TITLE} message={exercise.closing} />
      <HelpOffer texts={writtenAnswers(exercise, session.answers)} />
      <WorryInView text={worryText} />
      <Answers answers={answers} />
      {isSameSitting(session, now) && (
        <DistressField value={session.distressAfter} onChange={play.rateDistress} />
      )}
    </Screen>
  );
}
