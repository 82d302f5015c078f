import type { Track } from '../day-content';

/** For someone whose worries show no pattern. */
export const GENERAL_TRACK: Track = {
  days: {
    4: {
      title: 'Two kinds of worry',
      lesson: [
        'Some worries point at a problem that exists today, such as a form that is due. Others are about something that might exist one day. They feel equally urgent, and they need opposite things.',
        'A problem needs one next step. A “what if” has no next step, so more thinking only turns up more “what ifs”. Telling the two apart is most of the skill.',
      ],
      practice: { id: 'solve-or-shelve', hint: 'Use whichever worry is loudest today.' },
      question: 'Which kind takes more of your time?',
    },
    5: {
      title: 'Just in case',
      lesson: [
        'Worry comes with habits: checking again, asking again, leaving very early, staying home. Each brings a moment of relief. Then, when nothing goes wrong, the habit takes the credit.',
        'You can only learn whether you needed it by leaving it out once. Choose something small and safe, that most people would do without a thought. Feeling uneasy is part of it, and does not mean that it is going badly.',
      ],
      practice: { id: 'test-the-fear', hint: 'Leave out one thing that you do just in case.' },
      question: 'What do you do just in case, and what does it cost you?',
    },
    6: {
      title: 'Not knowing yet',
      lesson: [
        'Under many worries is the same wish: to know now how things will turn out. Worrying feels like working toward that answer, but the answer comes on the same day either way.',
        'Not knowing is a feeling, and it has a place in the body like any other. It is uncomfortable. With practice, you can carry it through an ordinary day without stopping to fix it.',
      ],
      practice: { id: 'making-room', hint: 'Bring to mind something you are waiting to find out.' },
      question: 'What do you already do every day without being certain?',
    },
    7: {
      title: 'What the time is for',
      lesson: [
        'It is tempting to wait until the worry is gone before getting on with things. That can be a long wait. The things you care about can be done on anxious days too.',
        'There will be weeks when the worry is loud again. That takes nothing away from this one. You know a few things to try now, and any one of them is a place to start.',
      ],
      practice: {
        id: 'toward-a-value',
        hint: 'Choose something that worry has been crowding out.',
      },
      question: 'What would you like to remember on the next hard day?',
    },
  },
  keepDoing: [
    'When a worry circles, write it down with a number and a date.',
    'Ask whether it has a next step. Take the step, or set a time for the worry.',
    'Once a week, leave out one thing that you do just in case.',
  ],
};
