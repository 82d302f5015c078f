import type { Track } from '../day-content';

export const HEALTH_TRACK: Track = {
  days: {
    4: {
      title: 'A body under watch',
      lesson: [
        'Pay attention to your left foot for a moment, and it fills with small sensations. Attention turns up the volume. When you are afraid for your health you listen harder, hear more, and find more to fear.',
        'What you feel is real, and nobody is saying that it is all in your head. These days are for the fear that stays after you have done what is sensible.',
      ],
      caution:
        'An app cannot tell you what a symptom means. Take anything new, severe or getting worse to a doctor.',
      practice: { id: 'making-room', hint: 'Work with the fear itself, and leave the symptom be.' },
      question: 'At what times of day do you watch your body most closely?',
    },
    5: {
      title: 'The checking loop',
      lesson: [
        'Searching, pressing, measuring and asking all work, for a little while. Then the doubt returns, and since checking helped last time, you check again. The relief tends to get shorter as the habit grows.',
        'It is the extra checks that feed the loop. You need not stop them all at once: putting one off for an hour shows you what the urge does when it is left alone.',
      ],
      caution: 'Keep every check, medicine and appointment that your doctor asked for.',
      practice: {
        id: 'test-the-fear',
        hint: 'Put off one extra check, and predict what the urge will do.',
      },
      question: 'How long does the relief last after you check?',
    },
    6: {
      title: 'No final all-clear',
      lesson: [
        'Health worry asks for a guarantee, and nobody with a body gets one. Even a clear result speaks only of one test on one day, which is why its comfort wears off.',
        'That is a hard fact, and it is fine to dislike it. Accepting it still leaves room for looking after yourself. It means that once you have done the sensible things, you are allowed to stop for the day.',
      ],
      practice: {
        id: 'radical-acceptance',
        hint: 'Try it with “I cannot be completely sure about my health.”',
      },
      question: 'What would “enough” look like in caring for your health?',
    },
    7: {
      title: 'What your health is for',
      lesson: [
        'You fear for your health because there are things you want to be here for. Health worry has a way of taking the very hours that it says it is protecting.',
        'You can have some of those hours back without being sure first. A new sensation will set off the alarm again one day. That takes nothing away from this week: do what is sensible, once, and then turn back to what you love.',
      ],
      practice: { id: 'toward-a-value', hint: 'Choose something that you want to be well for.' },
      question: 'What would you do with the time that checking takes?',
    },
  },
  keepDoing: [
    'Agree with your doctor on what needs a visit, and follow that plan.',
    'When you want an extra check or search, wait an hour first.',
    'Give a few minutes each day to something you want to be well for.',
  ],
};
