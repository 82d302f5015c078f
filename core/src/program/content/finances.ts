import type { Track } from '../day-content';

export const FINANCES_TRACK: Track = {
  days: {
    4: {
      title: 'The bill and the fog',
      lesson: [
        'Money worry often has two parts. One is a real sum with a real date. The other is a fog around it: never having enough, losing everything. The sum may be hard, but it has edges. The fog has none.',
        'No exercise makes money appear, and being short of it is not a flaw in your thinking. Separating the sum from the fog saves your energy for the part where it can do something.',
      ],
      practice: {
        id: 'solve-or-shelve',
        hint: 'Use one bill or cost, and leave the rest for now.',
      },
      question: 'Which part of your money worry has a number and a date?',
    },
    5: {
      title: 'Looking once',
      lesson: [
        'Some people cannot open the envelope. Others check their balance ten times a day. Both are ways to get away from the same dread, and both leave it in charge.',
        'The middle way is to look on purpose: at a set time, for a few minutes, and then to stop. Dread or shame may come along. You can let them sit beside you while you read the number.',
      ],
      practice: {
        id: 'making-room',
        hint: 'Work with the feeling that comes just before you look.',
      },
      question: 'When would be a good time each week to look at your money?',
    },
    6: {
      title: 'Past the worst moment',
      lesson: [
        'Worry stops the film at its worst frame: the card declined, the letter opened. Life would carry on to the next scene, in which you make a call, ask for time, or tell someone.',
        'Thinking about that next scene makes the fear more specific, and specific things can be planned for. If debts are piling up, a free, nonprofit debt adviser can plan with you.',
      ],
      practice: { id: 'decatastrophizing', hint: 'Spend the longest on how you would cope.' },
      question: 'What got you through the last time money was tight?',
    },
    7: {
      title: 'What money is for',
      lesson: [
        'A balance tells you what is in an account. It is easy to read it as a mark out of ten for your life. Under the worry there is usually something you care about, such as safety, freedom or looking after someone.',
        'Some of that can be lived today, at no cost. An unexpected bill will shake you again one day, and that takes nothing away from this week. Find the sum, find the date, and take one step.',
      ],
      practice: { id: 'toward-a-value', hint: 'Choose a step that costs nothing.' },
      question: 'What is your money worry trying to protect?',
    },
  },
  keepDoing: [
    'Look at your money at one set time each week.',
    'Turn a foggy fear into a sum and a date, and write it down.',
    'Ask early: the company, a free debt adviser, or someone you trust.',
  ],
};
