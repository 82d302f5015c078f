import {
  EXERCISE_NAMES,
  findExercise,
  formatRating,
  labelledAnswers,
  predictionDraft,
  type ToolSession,
} from '@predictions/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useWorry } from '../../../shell/account';
import { goBack } from '../../../shell/go-back';
import { useDateFormat } from '../../../shell/use-date-format';
import { Answers } from '../../../ui/answers';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Intro } from '../../../ui/intro';
import { Screen } from '../../../ui/screen';
import { LogPredictionButton } from '../player/log-prediction-button';
import { WorryInView } from '../player/worry-in-view';
import { DeleteSessionButton } from './delete-session-button';
import { useToolSessions } from './use-tool-sessions';

export function SessionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useToolSessions().find((each) => each.id === id);
  if (session) return <Session session={session} />;

  return (
    <Screen footer={<Button label="Go back" onPress={goBack} />}>
      <EmptyState
        icon="albums-outline"
        title="This session isn't here"
        message="It was deleted, here or on another phone."
      />
    </Screen>
  );
}

function Session({ session }: { session: ToolSession }): ReactNode {
  const worry = useWorry(session.worryId);
  const formatDate = useDateFormat('date');
  const exercise = findExercise(session.techniqueId);
  const prediction = predictionDraft(session);

  return (
    <Screen title="Session" footer={prediction && <LogPredictionButton draft={prediction} />}>
      <Intro
        title={EXERCISE_NAMES[session.techniqueId]}
        message={`${session.completed ? 'Done' : 'Partly done'} on ${formatDate(session.startedAt)}`}
      />
      <WorryInView text={worry?.words?.text} />
      {exercise && <Answers answers={labelledAnswers(exercise, session.answers)} />}
      <Answers
        answers={[
          { label: 'Willingness', text: formatRating(session.willingness) },
          { label: 'Note', text: session.answers.note ?? '' },
          { label: 'Distress before', text: formatRating(session.distressBefore) },
          { label: 'Distress after', text: formatRating(session.distressAfter) },
        ]}
      />
      <DeleteSessionButton session={session} />
    </Screen>
  );
}
