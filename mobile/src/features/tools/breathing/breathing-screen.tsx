import {
  BOX_BREATH,
  BREATH_WITHOUT_HOLDS,
  EXERCISE_NAMES,
  type ExerciseSession,
  newSession,
} from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { goBack } from '../../../shell/go-back';
import { usePhone } from '../../../shell/phone';
import { useServices } from '../../../shell/services';
import { useDraft } from '../../../shell/use-local-value';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { Screen } from '../../../ui/screen';
import { useAnnouncement } from '../../../ui/use-announcement';
import { DistressField } from '../distress-field';
import { useLogSession } from '../sessions/use-log-session';
import { BREATHING_CHOICES, BreathingSetup } from './breathing-setup';
import { BreathingUnderway } from './breathing-underway';

const CLOSING = 'Let your breath find its own pace';

export function BreathingScreen(): ReactNode {
  const { clock, cryptography } = useServices();
  const logSession = useLogSession();
  const [choices, setChoices] = useDraft(usePhone().local, BREATHING_CHOICES);
  const [session, setSession] = useState<ExerciseSession | null>(null);

  useAnnouncement(session?.completed ? CLOSING : undefined);

  function update(next: ExerciseSession): void {
    setSession(next);
    logSession(next);
  }

  function start(distressBefore: number | null): void {
    update(
      newSession({
        id: cryptography.randomId(),
        techniqueId: 'breathing',
        kind: 'breathing',
        startedAt: clock.now(),
        distressBefore,
      }),
    );
  }

  if (session === null) {
    return <BreathingSetup choices={choices} onChange={setChoices} onStart={start} />;
  }

  if (!session.completed) {
    return (
      <BreathingUnderway
        pattern={choices.withoutHolds ? BREATH_WITHOUT_HOLDS : BOX_BREATH}
        minutes={choices.minutes}
        onFinish={() => update({ ...session, completed: true })}
      />
    );
  }

  return (
    <Screen title={EXERCISE_NAMES.breathing} footer={<Button label="Done" onPress={goBack} />}>
      <Intro
        title={CLOSING}
        message="You may feel calmer, or much the same. Either way, you stopped for a moment."
      />
      <DistressField
        value={session.distressAfter}
        onChange={(distressAfter) => update({ ...session, distressAfter })}
      />
    </Screen>
  );
}
