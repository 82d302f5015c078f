import { type Exercise, WORRY_STEP } from '../exercise';
import { THOUGHT_EXAMPLES } from './thought-examples';

export const DEFUSION: Exercise = {
  id: 'defusion',
  kind: 'act',
  minutes: 2,
  purpose: 'Step back from a thought',
  introduction:
    'Up close, a thought looks like the world. From a step back, it looks like a sentence. You will not argue with it here, or decide whether it is true.',
  steps: [
    {
      kind: 'write',
      key: WORRY_STEP,
      label: 'The thought',
      title: 'What is your mind telling you?',
      guidance: 'Use its own words, as briefly as you can.',
      required: true,
    },
    {
      kind: 'timed',
      key: 'having',
      title: 'Take one step back',
      guidance: 'Say this slowly, aloud or in your head.',
      leadIn: "I'm having the thought…",
      seconds: 15,
      cues: ['Once is enough. Then stay with it for a breath or two.'],
    },
    {
      kind: 'timed',
      key: 'noticing',
      title: 'Take another',
      guidance: 'Now say it this way.',
      leadIn: "I notice that I'm having the thought…",
      seconds: 15,
      cues: ['There is the thought, and there is you, noticing it.'],
    },
    {
      kind: 'timed',
      key: 'thanking',
      title: 'Thank your mind',
      guidance: 'It is trying to protect you, in its clumsy way.',
      leadIn: 'Thank you, mind, for the thought…',
      seconds: 15,
      cues: ['You have heard it. It does not need a reply.'],
    },
    {
      kind: 'write',
      key: 'next',
      label: 'What I will do next',
      title: 'Where would you like your attention to go?',
      guidance: 'The thought can come too.',
    },
  ],
  examples: THOUGHT_EXAMPLES,
  closing: "The words “I notice that I'm having the thought” work anywhere, with no phone needed.",
};
