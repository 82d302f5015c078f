import type { ExampleTheme } from '../exercise';

/** Sticky thoughts, for the exercises that step back from one. */
export const THOUGHT_EXAMPLES: Record<ExampleTheme, { worry: string; next: string }> = {
  general: { worry: 'Something is going to go wrong.', next: 'Finish making dinner.' },
  health: { worry: 'They have missed something.', next: 'Put the phone down and read a chapter.' },
  social: { worry: 'They all think I am odd.', next: 'Answer the group chat.' },
  work: { worry: 'I am about to be found out.', next: 'Write the first paragraph.' },
  intrusive: { worry: 'What if I lose control?', next: 'Carry on with the dishes.' },
  rumination: { worry: 'I should have known better.', next: 'Walk around the block.' },
};
