import { type Exercise, WORRY_STEP } from '../exercise';

const SOLVE = { key: 'kind', answer: 'Yes, there is something I can do' };
const SHELVE = { key: 'kind', answer: 'No, not right now' };

export const SOLVE_OR_SHELVE: Exercise = {
  id: 'solve-or-shelve',
  kind: 'cbt',
  minutes: 3,
  purpose: 'Leave with one next step, or a set time to worry.',
  introduction:
    'Some worries need an action. Others only need somewhere to wait. Here you find out which kind you have, and give it what it needs.',
  steps: [
    {
      kind: 'write',
      key: WORRY_STEP,
      label: 'The worry',
      title: 'What keeps going around?',
      guidance: 'If there are several, take the loudest.',
      required: true,
    },
    {
      kind: 'choose',
      key: 'kind',
      label: 'Can I act on it?',
      title: 'Can you do anything about it in the next day or two?',
      guidance: 'Checking again, searching again and asking again do not count.',
      recalls: [WORRY_STEP],
      required: true,
      options: [
        { answer: SOLVE.answer, detail: 'It is a problem that exists today' },
        { answer: SHELVE.answer, detail: 'It is a “what if”, or out of my hands' },
      ],
    },
    {
      kind: 'write',
      key: 'step',
      label: 'My next step',
      title: 'What is one next step?',
      guidance: 'Only the first one. Make it small enough to do in ten minutes.',
      recalls: [WORRY_STEP],
      onlyAfter: SOLVE,
    },
    {
      kind: 'choose',
      key: 'when',
      label: 'When I will do it',
      title: 'When will you do it?',
      guidance: 'If it is the middle of the night, morning is a good answer.',
      recalls: ['step'],
      onlyAfter: SOLVE,
      options: [
        { answer: 'Right after this' },
        { answer: 'Later today' },
        { answer: 'In the morning' },
        { answer: 'Within two days' },
      ],
    },
    {
      kind: 'choose',
      key: 'worryTime',
      label: 'My worry time',
      title: 'When will you give it fifteen minutes?',
      guidance:
        'Choose a time well before bed. If the worry comes early, remind it of its appointment. If it has faded by then, skip it.',
      recalls: [WORRY_STEP],
      onlyAfter: SHELVE,
      options: [
        { answer: 'At 10 in the morning' },
        { answer: 'At 1 in the afternoon' },
        { answer: 'At 4 in the afternoon' },
        { answer: 'At 6 in the evening' },
      ],
    },
    {
      kind: 'write',
      key: 'meanwhile',
      label: 'Until then',
      title: 'What will you turn to now?',
      guidance: 'Something ordinary that uses your hands or your senses. Resting counts.',
      recalls: ['worryTime'],
      onlyAfter: SHELVE,
    },
  ],
  examples: {
    general: {
      worry: 'What if the rent goes up?',
      step: 'Find the renewal date on the lease.',
      meanwhile: 'Make tea and hang up the laundry.',
    },
    health: {
      worry: 'What if the results are bad?',
      step: 'Write down two questions for the doctor.',
      meanwhile: 'Close the search tabs and go for a walk.',
    },
    social: {
      worry: 'What if I have nothing to say on Saturday?',
      step: 'Reply to say that I am coming.',
      meanwhile: 'Cook, with the radio on.',
    },
    work: {
      worry: "I won't finish the project in time.",
      step: 'Ask which part is needed first.',
      meanwhile: 'Shut the laptop and have a shower.',
    },
    intrusive: {
      worry: 'What if these thoughts never stop?',
      step: 'Ask about an appointment with a therapist.',
      meanwhile: 'Go back to my film, with the thought along.',
    },
    rumination: {
      worry: 'I handled that argument badly.',
      step: 'Send one short apology.',
      meanwhile: 'Water the plants.',
    },
  },
  closing:
    'This worry has a time now. When it turns up before then, you can tell it so, as often as you need to.',
};
