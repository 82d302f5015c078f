import type { SafetyPlanPart } from '@predictions/core';

export const PART_WORDING: Record<SafetyPlanPart, { label: string; hint: string }> = {
  warningSigns: {
    label: 'My warning signs',
    hint: 'Thoughts, feelings or habits that tell you things are getting worse.',
  },
  whatHelps: {
    label: 'What helps me',
    hint: 'Things to do, places to go, and reasons to hold on.',
  },
  saferSpace: {
    label: 'Making my space safer',
    hint: 'Anything to put out of reach, or give to someone to look after.',
  },
};
