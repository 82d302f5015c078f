import type { Exercise } from '../exercise';

export const RADICAL_ACCEPTANCE: Exercise = {
  id: 'radical-acceptance',
  kind: 'dbt',
  minutes: 4,
  purpose: 'Put down the fight with something you cannot change.',
  introduction:
    'A hard fact hurts once. Fighting it hurts again each day. To accept it is to admit that it is so. You do not have to approve of it, and it never means putting up with being harmed.',
  steps: [
    {
      kind: 'write',
      key: 'fact',
      label: 'The fact',
      title: 'What is true that you wish were not?',
      guidance:
        'Keep to what has happened, or what cannot be known. A thing that you fear is not yet a fact.',
      required: true,
    },
    {
      kind: 'choose',
      key: 'fight',
      label: 'How I fight it',
      title: 'How do you fight it?',
      guidance: 'These are all natural. Choose the one that you know best.',
      recalls: ['fact'],
      options: [
        { answer: 'I try to make certain', detail: '“One more check.”' },
        { answer: 'I rewrite the past', detail: '“If only I had…”' },
        { answer: 'I protest', detail: '“It should not be this way.”' },
        { answer: 'I look away', detail: '“I will not think about it.”' },
      ],
    },
    {
      kind: 'write',
      key: 'cost',
      label: 'What the fight costs',
      title: 'What does the fight cost you?',
      guidance: 'Think of time, sleep and people. This is a tally, with no blame in it.',
      recalls: ['fight'],
    },
    {
      kind: 'timed',
      key: 'hands',
      title: 'Let your body go first',
      guidance: 'It can loosen its grip before your mind is ready to.',
      recalls: ['fact'],
      seconds: 60,
      cues: [
        'Rest your hands on your lap, open, with the palms up.',
        'Soften your forehead and your jaw.',
        'Say the fact to yourself, and then: “This is how it is right now.”',
        'Sadness may come. Let it.',
        'When your mind turns back to the fight, gently turn it again.',
      ],
    },
    {
      kind: 'write',
      key: 'next',
      label: 'What I can do from here',
      title: 'If you had accepted it, what would you do next?',
      guidance: 'You can do that now, before the acceptance has caught up.',
      recalls: ['fact'],
    },
  ],
  examples: {
    general: {
      fact: 'I cannot know how next year will go.',
      cost: 'I lie awake planning for everything.',
      next: 'Plan this week, and go to bed.',
    },
    health: {
      fact: 'I cannot be completely sure about my health.',
      cost: 'An hour of searching every night.',
      next: 'Keep my appointment, and leave it until then.',
    },
    social: {
      fact: 'I cannot control what people think of me.',
      cost: 'I say no to things that I would enjoy.',
      next: 'Say yes to Friday.',
    },
    work: {
      fact: 'The decision is not mine to make.',
      cost: 'I argue with my boss in my head all weekend.',
      next: 'Give my view once, then take the weekend off.',
    },
    intrusive: {
      fact: 'I cannot choose which thoughts turn up.',
      cost: 'I am on guard all day, and worn out.',
      next: 'Go where I was going, thoughts and all.',
    },
    rumination: {
      fact: 'I said it, and I cannot unsay it.',
      cost: 'I miss what is happening in front of me.',
      next: 'Be warm the next time we meet.',
    },
  },
  closing:
    'Acceptance rarely stays put. You may have to choose it again in an hour, and that is how it works for everyone.',
};
