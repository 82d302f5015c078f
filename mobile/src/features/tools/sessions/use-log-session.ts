import type { ExerciseSession } from '@predictions/core';

import { useAccountIfSignedIn } from '../../../shell/phone';
import { useSave } from '../../../shell/use-save';

/** Gives a function that logs a session and says whether to go on. Signed out, it logs nothing. */
export function useLogSession(): (session: ExerciseSession) => boolean {
  const account = useAccountIfSignedIn();
  const save = useSave();

  return (session) => save(() => account?.journal.saveRecord('exerciseSession', session));
}
