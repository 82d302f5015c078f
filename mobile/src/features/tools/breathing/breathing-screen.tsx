import { EXERCISE_NAMES, type ExerciseSession, newSession } from '@predictions/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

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
  const startsAtOnce = useLocalSearchParams().start === 'now';
  const logSession = useEffectEvent(useLogSession());
  const [choices, setChoices] = useDraft(usePhone().local, BREATHING_CHOICES);

  function sessionFromNow(distressBefore: number | null): ExerciseSession {
    return newSession({
      id: cryptography.randomId(),
      techniqueId: 'breathing',
      kind: 'breathing',
      startedAt: clock.now(),
      distressBefore,
    });
  }

  const [session, setSession] = useState(() => (startsAtOnce ? sessionFromNow(null) : null));

  useAnnouncement(session?.completed ? CLOSING : undefined);

  useEffect(() => {
    if (session !== null) logSession(session);
  }, [session]);

  if (session === null) {
    return (
      <BreathingSetup
        choices={choices}
        onChange={setChoices}
        onStart={(distress) => setSession(sessionFromNow(distress))}
      />
    );
  }

  if (!session.completed) {
    return (
      <BreathingUnderway
        // Another pattern starts again from its first breath.
        key={String(choices.withoutHolds)}
        choices={choices}
        onChange={setChoices}
        onFinish={() => setSession({ ...session, completed: true })}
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
        onChange={(distressAfter) => setSession({ ...session, distressAfter })}
      />
    </Screen>
  );
}
