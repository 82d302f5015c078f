import { answerProblem, EXERCISE_NAMES, MAX_RATING, newSession } from '@predictions/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import type { LocalValue } from '../../../data/local-values';
import { useAccount } from '../../../shell/account';
import { goBack } from '../../../shell/go-back';
import { useServices } from '../../../shell/services';
import { useDraft } from '../../../shell/use-local-value';
import { useSave } from '../../../shell/use-save';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { HelpOffer } from '../../help/help-offer';
import { AnswerField } from '../answer-field';
import { RatingSlider } from '../rating-slider';
import { WillingnessHistory } from './willingness-history';

const QUESTION = {
  title: 'How willing are you to feel what you feel?',
  scale: 'outOfTen',
  lowLabel: 'Fighting it',
  highLabel: 'Letting it be',
} as const;

const draftSchema = z.object({ willingness: z.int().min(0).max(MAX_RATING), note: z.string() });

const DRAFT: LocalValue<z.infer<typeof draftSchema>> = {
  key: 'willingnessDraft',
  schema: draftSchema,
  fallback: { willingness: MAX_RATING / 2, note: '' },
};

export function WillingnessScreen(): ReactNode {
  const { clock, cryptography, haptics } = useServices();
  const { journal, local } = useAccount();
  const save = useSave();
  const [id] = useState(cryptography.randomId);
  const [draft, setDraft] = useDraft(local, DRAFT);
  const [isSaved, setIsSaved] = useState(false);
  const { willingness, note } = draft;

  function checkIn(): void {
    const session = newSession({
      id,
      techniqueId: 'willingness',
      kind: 'act',
      startedAt: clock.now(),
      completed: true,
      willingness,
      answers: { note },
    });

    const isWritten = save(() => {
      journal.saveRecord('exerciseSession', session);
      local.remove(DRAFT);
    });
    if (!isWritten) return;

    haptics.tap();
    setIsSaved(true);
  }

  if (isSaved) {
    return (
      <Screen
        key="saved"
        title={EXERCISE_NAMES.willingness}
        footer={<Button label="Done" onPress={goBack} />}
      >
        <Intro
          title="Noted"
          message="Willingness rises and falls. A low number is as useful to know as a high one."
        />
        <HelpOffer texts={[note]} />
        <WillingnessHistory />
      </Screen>
    );
  }

  return (
    <Screen
      title={EXERCISE_NAMES.willingness}
      footer={
        <Button label="Save" disabled={answerProblem(note) !== undefined} onPress={checkIn} />
      }
    >
      <Section
        title={QUESTION.title}
        detail="You can't set how anxious you feel. You have more say in how hard you fight it. Being willing is not the same as liking it."
      >
        <RatingSlider
          question={QUESTION}
          value={willingness}
          onChange={(next) => setDraft({ willingness: next, note })}
        />
      </Section>
      <AnswerField
        label="Note (optional)"
        hint="What is the feeling? What could you do if you let it come along?"
        value={note}
        onChange={(next) => setDraft({ willingness, note: next })}
      />
      <HelpOffer texts={[note]} />
      <WillingnessHistory />
    </Screen>
  );
}
