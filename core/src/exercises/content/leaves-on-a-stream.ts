import { type Exercise, WORRY_STEP } from '../exercise';
import { THOUGHT_EXAMPLES } from './thought-examples';

export const LEAVES_ON_A_STREAM: Exercise = {
  id: 'leaves-on-a-stream',
  kind: 'act',
  minutes: 3,
  purpose: 'Watch thoughts come and go without answering them.',
  introduction:
    'You sit beside a stream and put each thought on a passing leaf. The aim is to watch from the bank. The thoughts do not have to leave, and your mind does not have to go quiet.',
  steps: [
    {
      kind: 'write',
      key: WORRY_STEP,
      label: 'The thought',
      title: 'Which thought has hold of you?',
      guidance: 'A few words will do. If you would rather not write it, give it a nickname.',
      required: true,
    },
    {
      kind: 'animated',
      key: 'stream',
      title: 'Sit by the stream',
      guidance: 'Get comfortable, and let your eyes rest on the water.',
      scene: 'stream',
      seconds: 120,
      cues: [
        'Set your thought on a leaf, and let the water take it.',
        'When another thought comes, give it a leaf too. Pleasant ones as well.',
        'Let the stream go at its own speed. There is no need to push.',
        'If the same thought comes back, it gets another leaf.',
        '“This is not working” is a thought. On a leaf it goes.',
        'If you were carried off, you have just noticed. Climb back on the bank.',
        'A leaf may get stuck for a while. Let it.',
        'Feel where you are sitting. You have been here the whole time.',
      ],
    },
    {
      kind: 'choose',
      key: 'noticed',
      label: 'What I noticed',
      title: 'What was that like?',
      guidance: 'Each of these means that you were watching, which is the exercise.',
      options: [
        { answer: 'Thoughts came and went' },
        { answer: 'One thought kept coming back' },
        { answer: 'I got carried off, then noticed' },
        { answer: 'I kept trying to push them away' },
      ],
    },
    {
      kind: 'write',
      key: 'next',
      label: 'What I will do next',
      title: 'What will you do next?',
      guidance: 'Choose something that you can do whether or not the thought comes along.',
      recalls: [WORRY_STEP],
    },
  ],
  examples: THOUGHT_EXAMPLES,
  closing:
    'Everyone falls in the stream, many times a day. Noticing it and climbing out is the skill, and you just used it.',
};
