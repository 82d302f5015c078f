import { type Outcome, type Resolved, type Worry } from '@predictions/core';
import type { ComponentProps, ReactNode } from 'react';

import { useAccount, usePreferences, useScore } from '../../../shell/account';
import { goBack } from '../../../shell/go-back';
import { useSave } from '../../../shell/use-save';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Intro } from '../../../ui/intro';
import { Screen } from '../../../ui/screen';
import { useAnnouncement } from '../../../ui/use-announcement';
import { HelpOffer } from '../../help/help-offer';
import { ScoreSummary } from '../../scores/score-summary';
import { CopingQuestions } from './coping-questions';
import { noteDraft } from './note-draft';

const INTROS: Record<Outcome, ComponentProps<typeof Intro>> = {
  not: {
    icon: 'leaf-outline',
    title: 'A false alarm',
    message: "It felt real, and it didn't happen. Take a moment to notice that.",
  },
  partial: {
    icon: 'heart-outline',
    title: 'Some of it happened',
    message: 'That can still be hard. Thank you for coming back to it.',
  },
  happened: {
    icon: 'heart-outline',
    title: "We're sorry it happened",
    message:
      "Some fears do come true, and it isn't because you worried too little. Go gently today.",
  },
};

export function JustResolved({ worry }: { worry: Resolved<Worry> }): ReactNode {
  const { journal, local } = useAccount();
  const save = useSave();
  const intro = INTROS[worry.outcome];

  useAnnouncement(intro.title);

  function undo(): void {
    save(() => {
      local.set(noteDraft(worry.id), worry.reflection?.note ?? '');
      journal.undoResolve(worry.id);
    });
  }

  const footer = (
    <>
      <Button label="Done" onPress={goBack} />
      <Button kind="quiet" icon="arrow-undo-outline" label="Undo" onPress={undo} />
    </>
  );

  return (
    <Screen title="Resolved" footer={footer}>
      <Intro {...intro} />
      {worry.reflection && <HelpOffer texts={[worry.reflection.note]} />}
      {worry.outcome === 'not' ? <ScoreSoFar /> : <CopingQuestions worry={worry} />}
    </Screen>
  );
}

function ScoreSoFar(): ReactNode {
  const score = useScore();
  const { scoresHidden } = usePreferences();
  if (scoresHidden) return null;

  return (
    <Card>
      <ScoreSummary score={score} />
    </Card>
  );
}
