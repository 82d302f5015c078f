import type { DayContent } from '../day-content';

export const FIRST_DAYS: Record<1 | 2 | 3, DayContent> = {
  1: {
    title: 'Meet your alarm',
    lesson: [
      'A smoke alarm makes the same noise for toast as for fire. Your body has an alarm like that. A fast heart, a tight chest and racing thoughts tell you that it has gone off. They cannot tell you what set it off.',
      "Nobody thinks clearly under a ringing alarm, so this week starts with the body. You don't have to feel calm. It is enough to slow down a little, so that you can choose what to do next.",
    ],
    caution: 'For chest pain or breathlessness that is new or severe, get medical help first.',
    practice: {
      id: 'breathing',
      hint: 'Try it even if you feel fine. It is easier to find later if you have been there before.',
    },
    question: 'Where in your body do you first notice your alarm?',
  },
  2: {
    title: 'A worry is a prediction',
    lesson: [
      '“What if it all goes wrong?” can circle for hours, because nothing could ever answer it. “My landlord will say no by Friday” is different. Friday comes, and you find out.',
      'Most worries are never checked. The day passes, the relief is brief, and the next one takes its place. Writing one down with a number and a date keeps the result. Some will come true, and those count too: they show you how you cope.',
    ],
    practice: {
      id: 'decatastrophizing',
      hint: 'Pick a middle-sized worry, and save the biggest for another day.',
    },
    question: 'What is one thing your mind predicted this week?',
  },
  3: {
    title: 'Thoughts are not orders',
    lesson: [
      'Try not to think of a lemon, and there it is. To keep a thought out you have to keep watch for it, and so it stays close.',
      'Minds produce thoughts all day: useful ones, dull ones, and some that are strange or horrible. Having one does not make it true, and does not mean you want it. You can notice a thought, leave it unanswered, and carry on with what you were doing.',
    ],
    practice: { id: 'defusion', hint: 'Use a thought that has visited more than once.' },
    question: 'Which thought visits most often? What could you call it?',
  },
};
