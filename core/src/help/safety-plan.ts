import type { ExerciseSession } from '../exercises/exercise-session';

const TECHNIQUE_ID = 'safety-plan';

export const MAX_PEOPLE_TO_CALL = 3;

export interface PersonToCall {
  name: string;
  phone: string;
}

export interface SafetyPlan {
  warningSigns: string;
  whatHelps: string;
  people: PersonToCall[];
}

export function isSafetyPlan(session: ExerciseSession): boolean {
  return session.techniqueId === TECHNIQUE_ID;
}
