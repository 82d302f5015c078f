import type { Exercise } from '../exercise';

export const GROUNDING: Exercise = {
  id: 'grounding',
  kind: 'grounding',
  minutes: 2,
  purpose: 'Come back to the room',
  introduction:
    'Worry is about some other time. Your senses only know about now. Go through them one by one, as slowly as you like. There is nothing to type.',
  steps: [
    {
      kind: 'count',
      key: 'see',
      count: 5,
      title: 'Five things you can see',
      guidance:
        'Name each one to yourself. Small things are good: a shadow, a crease, a line of light.',
    },
    {
      kind: 'count',
      key: 'touch',
      count: 4,
      title: 'Four things you can touch',
      guidance:
        'Your sleeve, the floor, the edge of this phone. Is it warm or cool, rough or smooth?',
    },
    {
      kind: 'count',
      key: 'hear',
      count: 3,
      title: 'Three things you can hear',
      guidance: 'Start with the nearest sound, then listen for the farthest.',
    },
    {
      kind: 'count',
      key: 'smell',
      count: 2,
      title: 'Two things you can smell',
      guidance:
        'Try your hands, a pillow or the air. If there is nothing, recall a smell you like.',
    },
    {
      kind: 'count',
      key: 'taste',
      count: 1,
      title: 'One thing you can taste',
      guidance: 'Whatever is there already, or a sip of water.',
    },
  ],
  closing: 'You are here, in this place, at this moment. Take one more look around before you go.',
};
