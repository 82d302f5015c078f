import type { Exercise } from '../exercise';

export const TOWARD_A_VALUE: Exercise = {
  id: 'toward-a-value',
  kind: 'act',
  minutes: 3,
  purpose: 'Do one small thing that matters, worried or not.',
  introduction:
    'Worry tells you what to get away from. A value tells you what to move toward. It is a direction, so even a very small step counts.',
  steps: [
    {
      kind: 'choose',
      key: 'value',
      label: 'What matters',
      title: 'What has worry been crowding out?',
      guidance: 'Choose the one that you miss, even if another sounds more worthy.',
      required: true,
      options: [
        { answer: 'Connection', detail: 'Being close to people' },
        { answer: 'Kindness', detail: 'To others, or to myself' },
        { answer: 'Play', detail: 'Doing things for the fun of it' },
        { answer: 'Curiosity', detail: 'Learning and exploring' },
        { answer: 'Making things', detail: 'Work or craft that I care about' },
        { answer: 'Courage', detail: 'Showing up and speaking up' },
        { answer: 'Rest', detail: 'Letting enough be enough' },
      ],
    },
    {
      kind: 'write',
      key: 'picture',
      label: 'What it looks like',
      title: 'If worry had no say, what would you be doing?',
      guidance: 'Describe what someone watching would see.',
      recalls: ['value'],
    },
    {
      kind: 'write',
      key: 'step',
      label: 'My step',
      title: 'What is a five-minute version of that?',
      guidance: 'Something that you could do by this time tomorrow.',
      recalls: ['value', 'picture'],
      required: true,
    },
    {
      kind: 'write',
      key: 'passenger',
      label: 'What may come along',
      title: 'What will your mind say to stop you?',
      guidance: 'Expect it, like a passenger who comments on your driving. You keep the wheel.',
      recalls: ['step'],
    },
    {
      kind: 'rate',
      key: 'willing',
      label: 'How willing I am',
      title: 'How willing are you to take the step anyway?',
      guidance: 'If it is under 7, go back and make the step smaller.',
      recalls: ['step', 'passenger'],
      scale: 'outOfTen',
      lowLabel: 'Not at all',
      highLabel: 'Completely',
    },
  ],
  examples: {
    general: {
      picture: 'Playing the guitar in the evenings.',
      step: 'Tune it and play one song.',
      passenger: '“Sort everything else out first.”',
    },
    health: {
      picture: 'Making plans for the summer.',
      step: 'Suggest a weekend to a friend.',
      passenger: '“Wait until you are sure you are well.”',
    },
    social: {
      picture: 'Seeing a friend every week.',
      step: 'Send one message about coffee.',
      passenger: '“They will only say yes to be polite.”',
    },
    work: {
      picture: 'Really listening at dinner.',
      step: 'Leave my phone in the hall tonight.',
      passenger: '“Something urgent will come in.”',
    },
    intrusive: {
      picture: 'Cooking for people again.',
      step: 'Make someone a sandwich.',
      passenger: '“Not until the thoughts have gone.”',
    },
    rumination: {
      picture: 'Trying something new on weekends.',
      step: 'Look up one class nearby.',
      passenger: '“Remember how the last thing went.”',
    },
  },
  closing: 'You do not need to feel ready. The step counts just as much if you take it anxious.',
};
