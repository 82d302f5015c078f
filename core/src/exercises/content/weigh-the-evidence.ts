import { type Exercise, WORRY_STEP } from '../exercise';

const BELIEF = {
  kind: 'rate',
  scale: 'percent',
  lowLabel: 'Not at all',
  highLabel: 'Completely',
} as const;

export const WEIGH_THE_EVIDENCE: Exercise = {
  id: 'weigh-the-evidence',
  kind: 'cbt',
  minutes: 5,
  purpose: 'Give a harsh thought a fair hearing, and name its trap.',
  introduction:
    'An anxious mind collects evidence for one side only. Here you hear both sides, then write something fairer. It does not have to be cheerful, only accurate.',
  argues: true,
  steps: [
    {
      kind: 'write',
      key: WORRY_STEP,
      label: 'The thought',
      title: 'What is the thought?',
      guidance: 'Write it as a statement. “What if I fail?” becomes “I will fail.”',
      required: true,
    },
    {
      ...BELIEF,
      key: 'beliefBefore',
      label: 'How much I believed it',
      title: 'How much do you believe it?',
      guidance: 'Go by your gut.',
      recalls: [WORRY_STEP],
    },
    {
      kind: 'write',
      key: 'for',
      label: 'Evidence for',
      title: 'What supports it?',
      guidance: 'Only things that you saw, heard or know. A strong feeling is not one of them.',
      recalls: [WORRY_STEP],
    },
    {
      kind: 'write',
      key: 'against',
      label: 'Evidence against',
      title: "What doesn't fit it?",
      guidance: 'What happened last time? What would someone who knows you point out?',
      recalls: [WORRY_STEP],
    },
    {
      kind: 'choose',
      key: 'trap',
      label: 'The thinking trap',
      title: 'Is there a thinking trap in it?',
      guidance: 'Everyone falls into these. Choose the closest.',
      recalls: [WORRY_STEP],
      options: [
        { answer: 'Fortune telling', detail: 'Treating a guess about the future as known' },
        { answer: 'Catastrophizing', detail: 'Jumping to the worst ending' },
        { answer: 'Mind reading', detail: 'Being sure of what someone thinks' },
        { answer: 'All or nothing', detail: 'Anything short of perfect is a failure' },
        { answer: 'Overgeneralizing', detail: 'Once becomes always' },
        { answer: 'Feelings as facts', detail: 'It feels true, so it must be' },
        { answer: 'Taking all the blame', detail: 'Leaving out every cause but you' },
        { answer: 'None of these', detail: 'Some hard thoughts are fair' },
      ],
    },
    {
      kind: 'write',
      key: 'balanced',
      label: 'A fairer thought',
      title: 'What would be fairer to say?',
      guidance: 'Write one sentence with room for both sides.',
      recalls: ['for', 'against'],
    },
    {
      ...BELIEF,
      key: 'beliefAfter',
      label: 'How much I believe it now',
      title: 'How much do you believe the first thought now?',
      guidance: 'Any answer is fine, including the same one.',
      recalls: [WORRY_STEP, 'balanced'],
    },
  ],
  examples: {
    general: {
      worry: "I won't cope with the move.",
      for: 'I have not started packing.',
      against: 'I have moved twice before, and I have three weeks.',
      balanced: 'It will be tiring, and I have done it before.',
    },
    health: {
      worry: 'The doctor will think I am wasting her time.',
      for: 'She seemed rushed last time.',
      against: 'She told me to come back if it carried on.',
      balanced: 'She is busy, and it is still fine to ask.',
    },
    social: {
      worry: 'Everyone found me boring.',
      for: 'One person looked at their phone.',
      against: 'Two people asked me questions.',
      balanced: "One person drifted off. I don't know why.",
    },
    work: {
      worry: 'My manager regrets hiring me.',
      for: 'She sent my report back with changes.',
      against: "She edits everyone's, and gave me a new project.",
      balanced: 'One report needed work. She still relies on me.',
    },
    intrusive: {
      worry: "I can't get anything done on a day with these thoughts.",
      for: 'I lost an hour to them this morning.',
      against: 'I had them yesterday, and still cooked and worked.',
      balanced: 'They slow me down, and I still do things.',
    },
    rumination: {
      worry: 'I always make the wrong choice.',
      for: 'I regret leaving that course.',
      against: 'I chose this town and my friends.',
      balanced: 'I regret one choice, made with what I knew then.',
    },
  },
  closing:
    'The first thought may come back, since it has had more practice. You need not hear the case again. The fairer sentence is here when you want it.',
};
