export const TECHNIQUE_IDS = [
  'decatastrophizing',
  'weigh-the-evidence',
  'solve-or-shelve',
  'test-the-fear',
  'leaves-on-a-stream',
  'making-room',
  'toward-a-value',
  'tipp',
  'radical-acceptance',
  'check-the-facts',
] as const;
export type TechniqueId = (typeof TECHNIQUE_IDS)[number];

export const QUICK_TOOL_IDS = ['breathing', 'defusion', 'grounding', 'willingness'] as const;
export type QuickToolId = (typeof QUICK_TOOL_IDS)[number];

export const EXERCISE_IDS = [...QUICK_TOOL_IDS, ...TECHNIQUE_IDS] as const;
export type ExerciseId = (typeof EXERCISE_IDS)[number];

export const EXERCISE_NAMES: Record<ExerciseId, string> = {
  breathing: 'Box breathing',
  defusion: 'Defusion',
  grounding: '5-4-3-2-1 grounding',
  willingness: 'Willingness',
  decatastrophizing: 'Worst, best, most likely',
  'weigh-the-evidence': 'Weigh the evidence',
  'solve-or-shelve': 'Solve it or shelve it',
  'test-the-fear': 'Test the fear',
  'leaves-on-a-stream': 'Leaves on a stream',
  'making-room': 'Make room for a feeling',
  'toward-a-value': 'One step toward a value',
  tipp: 'TIPP',
  'radical-acceptance': 'Radical acceptance',
  'check-the-facts': 'Check the facts',
};

export function isExerciseId(id: string): id is ExerciseId {
  return Object.hasOwn(EXERCISE_NAMES, id);
}
