import type { Exercise } from '../exercise';

export const MAKING_ROOM: Exercise = {
  id: 'making-room',
  kind: 'act',
  minutes: 4,
  purpose: 'Stop wrestling with a feeling, and let it be there.',
  introduction:
    'Fighting a feeling is like holding a ball under water: it takes both hands. Here you let it float beside you for a while. If it gets to be too much, stop and look around the room.',
  steps: [
    {
      kind: 'choose',
      key: 'feeling',
      label: 'The feeling',
      title: 'Which feeling is here?',
      guidance: 'The nearest name is good enough.',
      options: [
        { answer: 'Fear' },
        { answer: 'Dread' },
        { answer: 'Doubt' },
        { answer: 'Shame or guilt' },
        { answer: 'Sadness' },
        { answer: 'Anger' },
        { answer: 'An urge to check or fix' },
      ],
    },
    {
      kind: 'write',
      key: 'shape',
      label: 'What it is like',
      title: 'Where is it, and what is it like?',
      guidance:
        'If it were an object, what size and weight would it be? Describe it, and leave aside what it means.',
      recalls: ['feeling'],
    },
    {
      kind: 'animated',
      key: 'room',
      title: 'Give it some room',
      guidance: 'The feeling can stay the size it is. The space around it grows.',
      scene: 'room',
      seconds: 90,
      cues: [
        'Rest your attention on the feeling, with some curiosity.',
        'Find its edges. Where does it stop?',
        'Imagine your breath flowing around it.',
        'Let the muscles nearby soften. Put a hand there, if you like.',
        "You don't have to like it. Only let it be here.",
        'Now notice your feet, the sounds and the room. There is space for all of it.',
      ],
    },
    {
      kind: 'rate',
      key: 'allowing',
      label: 'Room I can give it',
      title: 'How much room can you give it now?',
      guidance: 'It may be as strong as before. This asks only how much you can let it be.',
      recalls: ['shape'],
      scale: 'outOfTen',
      lowLabel: 'None',
      highLabel: 'All it needs',
    },
    {
      kind: 'write',
      key: 'next',
      label: 'What I will take it along to',
      title: 'What could you do with the feeling along?',
      guidance: 'Something small that you were waiting to feel better for.',
    },
  ],
  examples: {
    general: { shape: 'A buzzing ball under my ribs.', next: 'Go out for groceries.' },
    health: { shape: 'The fear is a cold, heavy coat.', next: 'Play a game with the kids.' },
    social: { shape: 'Heat in my face, like a lamp.', next: 'Return that phone call.' },
    work: { shape: 'A plank across my shoulders.', next: 'Eat lunch away from my desk.' },
    intrusive: { shape: 'An itch in my mind, small and sharp.', next: 'Get on with my morning.' },
    rumination: { shape: 'A wet stone in my stomach.', next: 'Get dressed and go outside.' },
  },
  closing:
    'The feeling may ease, or stay a while. Either way, your hands are free for something else.',
};
