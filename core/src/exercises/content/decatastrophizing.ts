import { type Exercise, WORRY_STEP } from '../exercise';

export const DECATASTROPHIZING: Exercise = {
  id: 'decatastrophizing',
  kind: 'cbt',
  minutes: 4,
  purpose: 'Put the worst case beside the other ways it could go.',
  introduction:
    'Worry shows you one ending and stops at its worst moment. Here you look at the other endings too, and at what you would do next. Therapists call it decatastrophizing.',
  argues: true,
  steps: [
    {
      kind: 'write',
      key: WORRY_STEP,
      label: 'The worry',
      title: 'What are you worried about?',
      guidance: 'One situation, in one sentence.',
      required: true,
    },
    {
      kind: 'write',
      key: 'worst',
      label: 'The worst case',
      title: 'What is the worst that could happen?',
      guidance: 'Say it plainly. A fear in words has edges, and a vague one has none.',
      recalls: [WORRY_STEP],
    },
    {
      kind: 'write',
      key: 'best',
      label: 'The best case',
      title: 'What is the best that could happen?',
      guidance: "Go as far this way as you just went the other. You don't have to believe it.",
      recalls: [WORRY_STEP],
    },
    {
      kind: 'write',
      key: 'likely',
      label: 'Most likely',
      title: 'What is most likely?',
      guidance: 'If a friend had to bet on it, what would they pick? It is often a little dull.',
      recalls: ['worst', 'best'],
    },
    {
      kind: 'write',
      key: 'cope',
      label: 'How I would cope',
      title: 'If the worst did happen, how would you cope?',
      guidance: 'What would you do first? Who would you tell? What has got you through before?',
      recalls: ['worst'],
    },
  ],
  examples: {
    general: {
      worry: 'The car is making a new noise.',
      worst: "It breaks down and I can't afford to fix it.",
      best: 'It is a loose cover, fixed for free.',
      likely: 'It needs a repair that is annoying to pay for.',
      cope: 'Take the bus, and ask the garage about paying in parts.',
    },
    health: {
      worry: 'I have an appointment on Thursday.',
      worst: 'I panic in the waiting room and walk out.',
      best: 'I am seen on time and feel listened to.',
      likely: 'I am tense, and I get through it.',
      cope: 'Step outside, breathe, and ask the desk to call me in.',
    },
    social: {
      worry: 'I will hardly know anyone at the party.',
      worst: 'I stand alone all night and everyone notices.',
      best: 'I make a real friend.',
      likely: 'One awkward chat and one nice one.',
      cope: 'Go home early, feel sore for a day, and call my sister.',
    },
    work: {
      worry: 'I present to the team on Monday.',
      worst: 'I go blank and they stop trusting me.',
      best: 'They love it and say so.',
      likely: 'A shaky start, two questions, then lunch.',
      cope: 'Look at my notes, and send a clear summary afterward.',
    },
    intrusive: {
      worry: 'The thought will turn up during dinner.',
      worst: "I am so distracted that I can't join in.",
      best: 'I get caught up in the conversation.',
      likely: 'It comes and goes, and I stay.',
      cope: 'Let it be there, and ask someone about their week.',
    },
    rumination: {
      worry: 'I see my friend tomorrow, after what I said.',
      worst: 'She says she needs some distance.',
      best: "She doesn't even remember it.",
      likely: 'It is a bit stiff, and then normal.',
      cope: 'Apologize once, and give her time.',
    },
  },
  closing:
    'The worst case is one ending among several, and you have a first move even for that one.',
};
