import { CHECK_THE_FACTS } from './content/check-the-facts';
import { DECATASTROPHIZING } from './content/decatastrophizing';
import { DEFUSION } from './content/defusion';
import { GROUNDING } from './content/grounding';
import { LEAVES_ON_A_STREAM } from './content/leaves-on-a-stream';
import { MAKING_ROOM } from './content/making-room';
import { RADICAL_ACCEPTANCE } from './content/radical-acceptance';
import { SOLVE_OR_SHELVE } from './content/solve-or-shelve';
import { TEST_THE_FEAR } from './content/test-the-fear';
import { TIPP } from './content/tipp';
import { TOWARD_A_VALUE } from './content/toward-a-value';
import { WEIGH_THE_EVIDENCE } from './content/weigh-the-evidence';
import type { Exercise, GuidedId } from './exercise';

export const EXERCISES: Record<GuidedId, Exercise> = {
  defusion: DEFUSION,
  grounding: GROUNDING,
  decatastrophizing: DECATASTROPHIZING,
  'weigh-the-evidence': WEIGH_THE_EVIDENCE,
  'solve-or-shelve': SOLVE_OR_SHELVE,
  'test-the-fear': TEST_THE_FEAR,
  'leaves-on-a-stream': LEAVES_ON_A_STREAM,
  'making-room': MAKING_ROOM,
  'toward-a-value': TOWARD_A_VALUE,
  tipp: TIPP,
  'radical-acceptance': RADICAL_ACCEPTANCE,
  'check-the-facts': CHECK_THE_FACTS,
};

export function findExercise(id: string): Exercise | undefined {
  return Object.values(EXERCISES).find((exercise) => exercise.id === id);
}
