import {
  allowedOutcomes,
  countdown,
  MAX_NOTE_LENGTH,
  noteProblem,
  type Outcome,
  OUTCOME_LABELS,
  statusOf,
  type Worry,
} from '@predictions/core';
import { type ReactNode, useRef } from 'react';

import { useAccount, usePreferences } from '../../../shell/account';
import { useServices } from '../../../shell/services';
import { useDraft } from '../../../shell/use-local-value';
import { useSave } from '../../../shell/use-save';
import { useNow } from '../../../shell/use-time';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { TextField } from '../../../ui/text-field';
import { HelpOffer } from '../../help/help-offer';
import { TrackRecord } from '../../insights/track-record';
import { PredictionCard } from '../prediction-card';
import { DeleteWorryButton } from './delete-worry-button';
import { noteDraft } from './note-draft';
import { ScenarioAnswers } from './scenario-answers';

interface Props {
  worry: Worry;
  onResolved: () => void;
}

export function OpenWorry({ worry, onResolved }: Props): ReactNode {
  const { haptics } = useServices();
  const { journal, local } = useAccount();
  const now = useNow();
  const save = useSave();
  const [note, setNote] = useDraft(local, noteDraft(worry.id));
  const isResolved = useRef(false);
  const problem = noteProblem(note);

  function resolve(outcome: Outcome): void {
    if (isResolved.current) return;

    isResolved.current = save(() => journal.resolveWorry(worry.id, outcome, note));
    if (!isResolved.current) return;

    save(() => local.remove(noteDraft(worry.id)));
    haptics.tap();
    onResolved();
  }

  if (statusOf(worry, now) === 'pending') {
    return (
      <Screen
        title="Worry"
        footer={
          <Button
            kind="secondary"
            label="It already happened"
            onPress={() => resolve('happened')}
          />
        }
      >
        <PredictionCard worry={worry} />
        <Countdown deadline={worry.deadline} now={now} />
        <TrackRecord worry={worry} />
        <ScenarioAnswers worry={worry} />
        <DeleteWorryButton worry={worry} />
      </Screen>
    );
  }

  return (
    <Screen title="Worry">
      <PredictionCard worry={worry} />
      <Section title="Did what you feared happen?">
        <Column gap="sm">
          {allowedOutcomes(worry, now).map((outcome) => (
            <Button
              key={outcome}
              kind="secondary"
              label={OUTCOME_LABELS[outcome]}
              disabled={problem !== undefined}
              onPress={() => resolve(outcome)}
            />
          ))}
        </Column>
      </Section>
      <TextField
        multiline
        label="Note (optional)"
        hint="It is saved with your answer, so write it first."
        placeholder="What actually happened?"
        value={note}
        limit={MAX_NOTE_LENGTH}
        error={problem}
        onChangeText={setNote}
      />
      <HelpOffer texts={[note]} />
      <ScenarioAnswers worry={worry} />
      <DeleteWorryButton worry={worry} />
    </Screen>
  );
}

function Countdown({ deadline, now }: { deadline: number; now: number }): ReactNode {
  const { scoresHidden } = usePreferences();

  return (
    <Notice
      icon="hourglass-outline"
      title={scoresHidden ? 'Not time to check yet' : `${countdown(deadline, now)} to go`}
      message="There is nothing to do until then. You can leave it here."
    />
  );
}
