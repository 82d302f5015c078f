import {
  type Exercise,
  type ExerciseSession,
  ratingOf,
  sessionToLog,
  type Step,
  stepsToPlay,
} from '@predictions/core';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAccountIfSignedIn } from '../../../shell/phone';
import { useServices } from '../../../shell/services';
import { useSave } from '../../../shell/use-save';
import { type Bookmark, storedBookmark } from './bookmark';

export interface Play {
  session: ExerciseSession;
  steps: Step[];
  /** One past the last step is the summary. */
  position: number;
  answer: (key: string, text: string) => void;
  rateDistress: (rating: number | null) => void;
  next: () => void;
  back: () => void;
  /** Says whether the session, as it stands, could be logged. */
  log: () => boolean;
}

/** Moves through an exercise, and keeps whatever is answered on the way. */
export function usePlay(exercise: Exercise, from: Bookmark, hasWorry: boolean): Play {
  const { monitoring } = useServices();
  const account = useAccountIfSignedIn();
  const navigation = useNavigation();
  const save = useSave();
  const [bookmark, setBookmark] = useState(from);
  const { session, stepKey } = bookmark;

  const steps = stepsToPlay(exercise, session.answers, hasWorry);
  const position =
    stepKey === null
      ? steps.length
      : Math.max(
          0,
          steps.findIndex(({ key }) => key === stepKey),
        );

  function keep(next: Bookmark): void {
    setBookmark(next);

    try {
      account?.local.set(storedBookmark(exercise.id), next);
    } catch (error) {
      // A full disk must not stop the exercise. Logging the step will say what is wrong.
      monitoring.report(error);
    }
  }

  function log(current: ExerciseSession): boolean {
    return save(() => {
      account?.journal.saveRecord('exerciseSession', sessionToLog(exercise, current));
      if (current.completed) account?.local.remove(storedBookmark(exercise.id));
    });
  }

  function moveTo(target: number, changed: ExerciseSession): void {
    const step = steps[target];
    const moved = { ...changed, completed: changed.completed || step === undefined };

    keep({ session: moved, stepKey: step?.key ?? null });
    log(moved);
  }

  function withAnswer(key: string, text: string): ExerciseSession {
    return { ...session, answers: { ...session.answers, [key]: text } };
  }

  function next(): void {
    const step = steps[position];
    if (step?.kind !== 'rate') return moveTo(position + 1, session);

    moveTo(position + 1, withAnswer(step.key, String(ratingOf(step, session.answers[step.key]))));
  }

  // Not on unmounting, which also happens when the account is signed out or deleted.
  const onLeave = useEffectEvent(() => log(session));
  useEffect(() => navigation.addListener('beforeRemove', () => onLeave()), [navigation]);

  return {
    session,
    steps,
    position,
    answer: (key, text) => keep({ session: withAnswer(key, text), stepKey }),
    rateDistress: (distressAfter) => moveTo(position, { ...session, distressAfter }),
    next,
    back: () => moveTo(position - 1, session),
    log: () => log(session),
  };
}
