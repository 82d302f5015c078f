import type { Track } from '../day-content';

export const RELATIONSHIPS_TRACK: Track = {
  days: {
    4: {
      title: 'Filling the silence',
      lesson: [
        'When someone matters to you, a late reply or a flat voice leaves a gap, and worry is quick to fill it. Its story is nearly always about you, and nearly always bad.',
        'The silence is a fact. The reason for it is a guess, until they tell you. They have a whole day that you cannot see, with tiredness and troubles of its own.',
      ],
      caution:
        'If someone frightens or controls you, that is a different matter from worry, and you deserve help with it.',
      practice: { id: 'check-the-facts', hint: 'Use a recent moment when someone seemed distant.' },
      question: 'Which story do you usually tell yourself about a silence?',
    },
    5: {
      title: 'The urge to ask again',
      lesson: [
        '“Are we okay?” is a fair question. Asked for the fifth time, it has a different job: making a feeling stop. The answer soothes for a while, and then you begin to wonder whether they meant it.',
        'An urge rises, peaks and changes, even when you do nothing about it. If you stay with it for a few minutes first, you can choose what to say. “I feel wobbly today” often brings someone closer than another question would.',
      ],
      practice: {
        id: 'making-room',
        hint: 'Work with the feeling that comes just before you ask.',
      },
      question: 'What do you most want to hear when you ask?',
    },
    6: {
      title: 'Your half',
      lesson: [
        'You can be honest, kind and willing to repair things. That is your half of a relationship. What the other person feels and chooses is theirs, and no amount of watching puts it in your hands.',
        'Caring about someone always carries that risk. Accepting it can ache. It can also free the attention that went on keeping watch, for the person who is in front of you.',
      ],
      practice: {
        id: 'radical-acceptance',
        hint: 'Try it with something that is not yours to decide.',
      },
      question: 'What have you been carrying that belongs to their half?',
    },
    7: {
      title: 'The person you want to be',
      lesson: [
        'Worry keeps asking, “How do they feel about me?” There is another question, which you can always answer: “How do I want to treat them, and myself?”',
        'A silence will catch you off guard again one day. That takes nothing away from this week. Notice the story, give the feeling a minute, and come back to the second question.',
      ],
      practice: { id: 'toward-a-value', hint: 'Choose one caring act that needs no reply.' },
      question: 'How do you want the people close to you to find you?',
    },
  },
  keepDoing: [
    'When a silence worries you, write down your guess. Check it when you hear back.',
    'Wait ten minutes before you ask for reassurance a second time.',
    'Say what you feel or need once, in plain words.',
  ],
};
