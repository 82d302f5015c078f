import type { Track } from '../day-content';

export const WORK_TRACK: Track = {
  days: {
    4: {
      title: 'The first link in the chain',
      lesson: [
        'Work worry moves in a chain. A short reply means they are annoyed, annoyed means a bad review, and a bad review means the end. It runs so fast that you feel only the last link.',
        'For the ending to come true, every link has to hold. Slow down and look at the first one. What did you see or hear, and what did your mind add?',
      ],
      practice: { id: 'weigh-the-evidence', hint: 'Use the first link of a recent work worry.' },
      question: 'What usually starts the chain for you?',
    },
    5: {
      title: 'Good enough, on purpose',
      lesson: [
        'Rereading, overpreparing and answering at midnight can look like dedication. When fear is behind them, they keep you from a discovery: whether less would have been fine.',
        'Some tasks deserve your best, and many only need doing. Pick one where little is at stake, give it an ordinary effort, and watch what comes back.',
      ],
      practice: { id: 'test-the-fear', hint: 'Send one routine thing after a single read.' },
      question: 'Which of your tasks get more than they need?',
    },
    6: {
      title: 'Leaving work at work',
      lesson: [
        'Unfinished tasks keep tapping you on the shoulder, as if you might forget them. Work is never finished, so the tapping can go on all evening.',
        'A task often settles once it has a next step and a time. And if there is more work than fits in the day, that is a fact about the job. The next step may be to say so to someone.',
      ],
      practice: { id: 'solve-or-shelve', hint: 'Use the task that follows you home.' },
      question: 'What could mark the end of your working day?',
    },
    7: {
      title: 'More than your job',
      lesson: [
        'When work is the only place you measure yourself, every comment feels like a verdict. It weighs less when other parts of your life are holding you up too.',
        'A busy stretch will come, and the old habits with it. That takes nothing away from this week. Notice the first sign, and go back to one thing that helped.',
      ],
      practice: {
        id: 'toward-a-value',
        hint: 'Choose something that has nothing to do with work.',
      },
      question: 'What is your first sign that work is taking over?',
    },
  },
  keepDoing: [
    'Before a meeting you dread, write down what you expect. Check it afterward.',
    'End each working day by writing the first step for the next one.',
    'Let one low-stakes task a week be good enough.',
  ],
};
